const LONG_PRESS_MS = 700;

/** Presses and holds `locator` for longer than React Native's long-press delay. */
export function longPress(locator) {
  return locator.click({ delay: LONG_PRESS_MS });
}
