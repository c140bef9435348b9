import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { Sheet } from "#components";
import { useMessageCommands, useRuntime } from "#hooks";

import { ActionList } from "./ActionList.jsx";

/** The actions of the send queue `entry`; open while it is defined. */
export function PendingActionSheet({ entry, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat" });
  const { sendQueue } = useRuntime();
  const { copyText } = useMessageCommands();

  const copyAction = {
    title: t("actions.copy"),
    icon: Copy,
    onPress() {
      onClose();
      copyText(entry.body);
    },
  };
  const discardAction = {
    title: t("pending.discard"),
    icon: Trash,
    color: "danger",
    // An upload can be aborted; an emitted message:send cannot.
    isDisabled: entry?.status === "sending" && entry.upload_progress === null,
    onPress() {
      onClose();
      sendQueue.discardMessage(entry.client_id);
    },
  };

  return (
    <Sheet isOpen={Boolean(entry)} label={t("actions.name")} onClose={onClose}>
      <ActionList actions={[entry?.body && copyAction, discardAction]} />
    </Sheet>
  );
}
