import { MINUTE_MS } from "@porchside/common";

import { combineCleanups, createTimer } from "../../utils/data/tasks.js";

/** Marks the user active at `suspended_until`, also offline. Returns the function that stops it. */
export function watchSuspension({ stores, session }) {
  const timer = createTimer(checkSuspension);

  function checkSuspension() {
    timer.cancelCall();
    const { user } = stores.session.getState();
    if (!user?.suspended_until) return;
    const remainingMs = Date.parse(user.suspended_until) - Date.now();
    // Timers do not advance while a phone sleeps, so long delays are split.
    if (remainingMs > 0) timer.scheduleCall(Math.min(remainingMs, MINUTE_MS));
    else session.setUser({ ...user, status: "active", suspended_until: null });
  }

  return combineCleanups([
    stores.session.subscribe(checkSuspension),
    timer.cancelCall,
  ]);
}
