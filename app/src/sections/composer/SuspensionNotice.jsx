import CirclePause from "lucide-react-native/icons/circle-pause";
import { useTranslation } from "react-i18next";

import { Banner } from "#components";
import { formatDateTime } from "#utils";

/** Replaces the editor during a suspension. `suspendedUntil` is null when permanent. */
export function SuspensionNotice({ suspendedUntil }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.suspension" });
  const title = suspendedUntil
    ? t("temporary", { date: formatDateTime(suspendedUntil) })
    : t("permanent");
  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={title}
      message={t("message")}
      isLive
    />
  );
}
