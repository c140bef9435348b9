import { tokenStore } from "../../src/services/device/tokenStore.js";
import { deleteAppFiles } from "./support/files.js";
import * as SecureStore from "./support/secureStoreMock.js";

jest.mock("expo-secure-store", () =>
  jest.requireActual("./support/secureStoreMock.js")
);

beforeEach(async () => {
  deleteAppFiles();
  await tokenStore.setToken("token-1");
});

test("stores the token on this device only, readable after the first unlock", async () => {
  expect(await tokenStore.getToken()).toBe("token-1");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    "token-1",
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  );
});

test("returns null after deleteToken and accepts the next token", async () => {
  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();

  await tokenStore.setToken("token-2");
  expect(await tokenStore.getToken()).toBe("token-2");
});

test("deletes a keychain entry that survived a reinstall", async () => {
  deleteAppFiles();

  expect(await tokenStore.getToken()).toBeNull();
  expect(SecureStore.keychain.size).toBe(0);
});

test("rejects while the keychain is locked and keeps the token", async () => {
  const keychainError = new Error("User interaction is not allowed.");
  SecureStore.getItemAsync.mockRejectedValueOnce(keychainError);

  await expect(tokenStore.getToken()).rejects.toBe(keychainError);
  expect(await tokenStore.getToken()).toBe("token-1");
});
