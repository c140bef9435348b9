import { useTranslation } from "react-i18next";

import { SanctionSheet } from "./SanctionSheet.jsx";

/**
 * Removes `message` with a reason; open while it is not null. With `isReported`,
 * nothing is removed once another moderator has closed its reports.
 */
export function RemoveMessageSheet({
  message,
  isReported = false,
  ...sheetProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.remove" });
  return (
    <SanctionSheet
      message={message}
      title={t("title")}
      explanation={t("explanation")}
      submitLabel={t("submit")}
      successMessage={t("success")}
      sendRequest={(api, reason) =>
        api.removeMessage(message.id, {
          reason,
          expects_open_report: isReported,
        })
      }
      {...sheetProps}
    />
  );
}
