import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { PrivacyCover } from "#components";
import { useAppLock, useIsAppActive } from "#hooks";

import { LockScreen } from "./LockScreen.jsx";

/**
 * Unmounts `children` while the app is locked, so that nothing in them can be
 * read, announced or marked as read. Unlocking restores the open routes.
 */
export function AppLockGate({ children }) {
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const navigationStateRef = useRef(null);
  const { isEnabled, isLocked, unlockApp } = useAppLock(() => {
    navigationStateRef.current = navigation.getRootState();
  });

  useEffect(() => {
    if (isLocked) return;
    const navigationState = navigationStateRef.current;
    navigationStateRef.current = null;
    // While locked, the session may have ended, which disables the lock, or a
    // notification may have been tapped, whose conversation is now open.
    if (navigationState && isEnabled && !navigation.canGoBack()) {
      navigation.resetRoot(navigationState);
    }
  }, [isEnabled, isLocked, navigation]);

  if (isLocked) return <LockScreen onUnlock={unlockApp} />;
  return (
    <>
      {children}
      <PrivacyCover isOpen={isEnabled && !isAppActive} />
    </>
  );
}
