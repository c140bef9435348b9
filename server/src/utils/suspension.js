/** Returns true when `user` is suspended at `now`. A suspension ends with no write. */
export function isSuspended({ status, suspended_until }, now) {
  return (
    status === "suspended" &&
    (suspended_until === null || suspended_until > now)
  );
}
