import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

import { biometrics } from "../../src/services/device/biometrics.js";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("isAvailable at security level %s is %s", async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await biometrics.isAvailable()).toBe(expectedResult);
});

test.each([{ success: true }, { success: false, error: "user_cancel" }])(
  "authenticateUser allows the passcode and returns $success",
  async (result) => {
    authenticateAsync.mockResolvedValue(result);

    expect(await biometrics.authenticateUser("Unlock")).toBe(result.success);
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: "Unlock",
      disableDeviceFallback: false,
    });
  }
);
