import CirclePause from "lucide-react-native/icons/circle-pause";
import { useTranslation } from "react-i18next";

import { Banner, Text } from "#components";
import { useResources } from "#hooks";
import { formatDateTime } from "#utils";

/** Replaces the editor during a suspension. `suspendedUntil` is null when permanent. */
export function SuspensionNotice({ suspendedUntil }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.suspension" });
  const { supportEmail } = useResources();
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
    >
      {supportEmail && (
        <Text variant="secondary" color="warning" selectable>
          {t("appeal", { email: supportEmail })}
        </Text>
      )}
    </Banner>
  );
}
