// An overlay that opens later than this was not opened by the press.
const MAX_PRESS_AGE_MS = 1000;

let lastPress = null;

/** Records the window position of the press `event`. A key press has none. */
export function recordPressPosition(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  lastPress = x || y ? { position: { x, y }, time: Date.now() } : null;
}

/** Returns `{x, y}` of a pointer press within MAX_PRESS_AGE_MS, or null. */
export function getRecentPressPosition() {
  const isRecent = lastPress && Date.now() - lastPress.time < MAX_PRESS_AGE_MS;
  return isRecent ? lastPress.position : null;
}
