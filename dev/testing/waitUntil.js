import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(
  getValue,
  { timeoutMs = 15_000, description = String(getValue) } = {}
) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for ${description}`
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
