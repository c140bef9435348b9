import * as SecureStore from "expo-secure-store";

import { createMarkerFile } from "./createMarkerFile.js";

const TOKEN_KEY = "session_token";
// The background task reads the token while the screen is locked, and a backup
// must not carry it to another phone.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const signInMarker = createMarkerFile("has-signed-in");

/** The session token, in the iOS keychain or under an Android Keystore key. */
export const tokenStore = {
  /** Rejects between a reboot and the first unlock, and deletes nothing then. */
  async getToken() {
    const token = await SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    if (token === null || signInMarker.isSet()) return token;
    // The keychain survives an uninstall: an earlier installation wrote this.
    await tokenStore.deleteToken();
    return null;
  },

  async setToken(token) {
    signInMarker.setMarker();
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
