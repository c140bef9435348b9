import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader speak `text`. VoiceOver first finishes its current speech. */
export function announceText(text) {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
