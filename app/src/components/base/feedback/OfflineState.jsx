import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState.jsx";

/** Replaces content that is not cached while the device is offline. */
export function OfflineState() {
  const { t } = useTranslation(undefined, { keyPrefix: "base.offline" });
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t("title")}
      message={t("message")}
    />
  );
}
