import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "#components";
import { useOverlayMutation, useRuntime } from "#hooks";

/** Confirms the deletion of the member's own `message`; open while it is not null. */
export function DeleteMessageDialog({ message, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.deletion" });
  const { messages } = useRuntime();
  const { mutate, isPending, error } = useOverlayMutation(message?.id, {
    mutationFn: messages.deleteMessage,
  });

  return (
    <ConfirmDialog
      isOpen={message !== null}
      icon={Trash}
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(message, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
