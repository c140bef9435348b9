import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "#components";

/** Confirms the closing of a form that holds unsent text. */
export function DiscardDialog({ isOpen, onDiscard, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.discard" });
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={Trash}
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
