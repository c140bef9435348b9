import Clock from "lucide-react-native/icons/clock";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "#components";

/** Confirms the closing of a form that holds unsent text, or whose request `isPending`. */
export function DiscardDialog({ isOpen, isPending, onDiscard, onClose }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: isPending ? "safety.discardPending" : "safety.discard",
  });
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={isPending ? Clock : Trash}
      title={t("title")}
      message={t("message")}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
