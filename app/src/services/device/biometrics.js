import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

/** The phone's own unlock: face or fingerprint, with the passcode as fallback. */
export const biometrics = {
  // isEnrolledAsync would exclude a phone that has only a passcode.
  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateUser(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return success;
  },
};
