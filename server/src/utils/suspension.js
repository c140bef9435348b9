import { TEMPORARY_SUSPENSION_MS } from "@porchside/common";

import { addMilliseconds } from "./time.js";

/** Returns true when `user` is suspended at `now`. A suspension ends with no write. */
export function isSuspended({ status, suspended_until }, now) {
  return (
    status === "suspended" &&
    (suspended_until === null || suspended_until > now)
  );
}

/** Returns the end of a suspension that starts at `now`; null when permanent. */
export function calculateSuspensionEnd(duration, now) {
  return duration === "permanent"
    ? null
    : addMilliseconds(now, TEMPORARY_SUSPENSION_MS);
}
