import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { Banner, Button } from "#components";
import { useNotificationPermission, useServices } from "#hooks";

/** Explains a missing notification permission and offers the way to grant it. */
export function PermissionBanner() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.permission" });
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === "granted") return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t(`${permission}.title`)}
      message={t(`${permission}.message`)}
    >
      <Button
        label={t(`${permission}.action`)}
        variant="outline"
        isCompact
        onPress={
          permission === "denied" ? links.openSystemSettings : requestPermission
        }
      />
    </Banner>
  );
}
