import { useTranslation } from "react-i18next";

import { useRuntime } from "#hooks";

import { ReportFormSheet } from "./ReportFormSheet.jsx";

/** Reports `message`; open while it is not null. Keep it mounted for the acknowledgement. */
export function ReportSheet({ message, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.report" });
  const { messages } = useRuntime();
  const sender = message?.sender;
  return (
    <ReportFormSheet
      subjectId={message?.id}
      title={t("title")}
      name={sender?.display_name}
      blockableMember={sender?.id ? sender : null}
      sendReport={(report) => messages.reportMessage(message, report)}
      onClose={onClose}
    />
  );
}
