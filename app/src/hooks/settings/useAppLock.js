import { MINUTE_MS } from "@porchside/common";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { ignoreError } from "../../utils/data/tasks.js";
import { usePreference, useServices, useSession } from "../runtime/index.js";

export const APP_LOCK_TIMEOUT_MINUTES = 5;

function hasTimedOut(inactiveSinceMs) {
  const elapsedMs = Date.now() - inactiveSinceMs;
  // A negative duration means that the clock was set back.
  return elapsedMs < 0 || elapsedMs >= APP_LOCK_TIMEOUT_MINUTES * MINUTE_MS;
}

/**
 * Returns `{isEnabled, isLocked, unlockApp}`. An enabled lock engages at start
 * and after the timeout, in which case `onBeforeLock` runs first.
 */
export function useAppLock(onBeforeLock) {
  const { appState, appSwitcher } = useServices();
  const isSignedIn = useSession().status === "signed_in";
  const [isEnabled] = usePreference("isAppLockEnabled");
  const [isVerified, setIsVerified] = useState(false);
  const inactiveSinceMsRef = useRef(null);

  // A session without a lock counts as verified, so enabling it does not lock.
  if (isSignedIn && !isEnabled && !isVerified) setIsVerified(true);

  const handleAppState = useEffectEvent((state) => {
    const inactiveSinceMs = inactiveSinceMsRef.current ?? Date.now();
    inactiveSinceMsRef.current = state === "active" ? null : inactiveSinceMs;
    if (isEnabled && isVerified && hasTimedOut(inactiveSinceMs)) {
      onBeforeLock();
      setIsVerified(false);
    }
  });

  useEffect(
    () => appState.subscribe((state) => handleAppState(state)),
    [appState]
  );

  // Android can destroy the activity and keep the JavaScript runtime. The cleanup
  // then rejects, but it lets the next mount hide the new activity's preview.
  useEffect(() => {
    if (!isEnabled) return;
    appSwitcher.setPreviewHidden(true);
    return () => {
      appSwitcher.setPreviewHidden(false).catch(ignoreError);
    };
  }, [appSwitcher, isEnabled]);

  return {
    isEnabled,
    isLocked: isSignedIn && isEnabled && !isVerified,
    unlockApp() {
      // The prompt can resolve before the app is active; its duration must not count.
      inactiveSinceMsRef.current =
        appState.getState() === "active" ? null : Date.now();
      setIsVerified(true);
    },
  };
}
