import { AccessibilityInfo, Platform } from "react-native";

// iOS and Android do not expose the screen reader's cursor, so the control that
// was pressed last represents it.
let lastPressedElement = null;

/** Records the host element of a pressed control for getFocusedElement. */
export function recordPressedElement(element) {
  lastPressedElement = element;
}

/** Returns the host element that has keyboard or screen reader focus. */
export function getFocusedElement() {
  return Platform.OS === "web" ? document.activeElement : lastPressedElement;
}

/** Moves keyboard or screen reader focus into the host `element`. */
export function focusElement(element) {
  // React Native logs an error for an accessibility event on a removed view.
  if (!element.isConnected) return;
  if (Platform.OS !== "web") {
    AccessibilityInfo.sendAccessibilityEvent(element, "focus");
  } else if (!element.contains(document.activeElement)) {
    element.focus({ preventScroll: true });
  }
}

/**
 * Gives the host `element` the rank `index` in its parent's Tab and screen reader
 * order. iOS and Android need no rank, because they order views by position.
 */
export function setReadingOrder(element, index) {
  if (Platform.OS !== "web") return;
  element.parentElement.style.readingFlow = "source-order";
  element.style.readingOrder = index;
}
