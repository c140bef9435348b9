import { useTranslation } from "react-i18next";

import { useRuntime, useScreenOverlay } from "#hooks";

import { ReportFormSheet } from "./ReportFormSheet.jsx";

/**
 * Opens the report form when `message` is set. The form shows no content of the
 * message, so it stays open, with its note, if the message disappears.
 */
export function ReportSheet({ message, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.report" });
  const { messages } = useRuntime();
  const [subject, openForm, closeForm] = useScreenOverlay();
  if (message && message !== subject) openForm(message);
  const sender = subject?.sender;

  function handleClose() {
    onClose();
    closeForm();
  }

  return (
    <ReportFormSheet
      subjectId={subject?.id}
      title={t("title")}
      name={sender?.display_name}
      blockableMember={sender?.id ? sender : null}
      sendReport={(report) => messages.reportMessage(subject, report)}
      onClose={handleClose}
    />
  );
}
