/** Returns a server clock that runs at the system's rate until it is frozen. */
export function createTestClock() {
  let frozenTimestamp = null;
  let offsetMs = 0;
  const now = () => new Date((frozenTimestamp ?? Date.now()) + offsetMs);

  return {
    now,
    /** Moves the clock forward, or back when `durationMs` is negative. */
    advance(durationMs) {
      offsetMs += durationMs;
    },
    /** Stops the clock at `time`. Only advance() and freeze() move it after that. */
    freeze(time = now()) {
      frozenTimestamp = new Date(time).getTime();
      offsetMs = 0;
    },
  };
}
