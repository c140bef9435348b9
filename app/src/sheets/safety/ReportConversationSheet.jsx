import { useTranslation } from "react-i18next";

import { useApi } from "#hooks";

import { ReportFormSheet } from "./ReportFormSheet.jsx";

/** Reports the latest received message of `conversation`; open while it is not null. */
export function ReportConversationSheet({ conversation, onClose }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.reportConversation",
  });
  const { reports } = useApi();
  return (
    <ReportFormSheet
      subjectId={conversation?.id}
      title={t("sheetTitle")}
      name={conversation?.display_name}
      sendReport={(report) =>
        reports.reportConversation(conversation.id, report)
      }
      onClose={onClose}
    />
  );
}
