import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusPage } from "#components";
import {
  useDeviceAuthentication,
  useIsAppActive,
  usePreference,
  usePushNotifications,
} from "#hooks";
import { showToast } from "#utils";

/** Requests the phone's unlock, and disables app lock if the phone has no passcode. */
export function LockScreen({ onUnlock }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.appLock" });
  const isAppActive = useIsAppActive();
  const [, setIsEnabled] = usePreference("isAppLockEnabled");
  const hasPromptedRef = useRef(false);
  // NotificationBridge is unmounted while the app is locked.
  usePushNotifications();

  function handleResult(nextResult) {
    if (nextResult === "verified") onUnlock();
    if (nextResult === "unavailable") {
      setIsEnabled(false);
      showToast(t("disabled"));
    }
  }
  const { authenticateUser, result } = useDeviceAuthentication(
    t("unlockPrompt"),
    handleResult
  );

  // The prompt itself changes the app state, so it opens automatically only once.
  useEffect(() => {
    if (!isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    authenticateUser();
  }, [authenticateUser, isAppActive]);

  return (
    <StatusPage
      icon={LockKeyhole}
      title={t("title")}
      message={t(result === "failed" ? "failed" : "message")}
      isHeaderTransparent
    >
      <Button label={t("unlock")} onPress={authenticateUser} />
    </StatusPage>
  );
}
