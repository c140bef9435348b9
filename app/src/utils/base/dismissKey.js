import { BackHandler, Platform } from "react-native";

/** Calls `listener` on Android back. Returns the unsubscribe function, except in a browser. */
export function subscribeToBackButton(listener) {
  if (Platform.OS === "web") return;
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Calls `listener` on Android back or Escape. Returns the unsubscribe function. */
export function subscribeToDismissKey(listener) {
  if (Platform.OS === "web") {
    const handleKeyDown = (event) => {
      if (event.key === "Escape") listener();
    };
    // TextInput stops propagation, so listen in the capture phase.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }
  return subscribeToBackButton(listener);
}
