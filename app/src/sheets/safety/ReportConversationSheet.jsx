import { useTranslation } from "react-i18next";

import { useApi } from "#hooks";

import { ReportFormSheet } from "./ReportFormSheet.jsx";

/** Reports the latest received message of `conversation`; open while it is not null. */
export function ReportConversationSheet({ conversation, onClose }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.reportConversation",
  });
  const { reports } = useApi();

  async function sendReport(report) {
    try {
      await reports.reportConversation(conversation.id, report);
    } catch (error) {
      if (error.code !== "already_reported") throw error;
      return { isDuplicate: true };
    }
  }

  return (
    <ReportFormSheet
      subjectId={conversation?.id}
      title={t("sheetTitle")}
      name={conversation?.display_name}
      sendReport={sendReport}
      onClose={onClose}
    />
  );
}
