import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { MessageExcerpt } from "#components";

import { ModerationDialog } from "./ModerationDialog.jsx";

/** Confirms the undo of a removal or suspension `action`; open while it is not null. */
export function UndoDialog({ action, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.undo" });
  const kind = action?.kind === "suspend" ? "suspend" : "remove";
  return (
    <ModerationDialog
      subjectId={action?.id}
      icon={Undo2}
      title={t(`${kind}.title`, { name: action?.member.display_name })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`${kind}.confirm`)}
      successMessage={t(`${kind}.success`)}
      sendRequest={(api) => api.undoAction(action.id)}
      onClose={onClose}
    >
      {action?.message && <MessageExcerpt message={action.message} />}
    </ModerationDialog>
  );
}
