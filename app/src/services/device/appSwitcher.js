import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

/** The app's preview in the system's list of recent apps. */
export const appSwitcher = {
  /**
   * Android takes its snapshot before JavaScript can render a cover, so it needs
   * FLAG_SECURE, which also blocks screenshots. iOS reports "inactive" first.
   */
  async setPreviewHidden(isHidden) {
    if (Platform.OS !== "android") return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
