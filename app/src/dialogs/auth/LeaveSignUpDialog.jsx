import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "#components";
import { useRuntime } from "#hooks";

/** Confirms signing out before the agreement is accepted. */
export function LeaveSignUpDialog({ isOpen, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  const { session } = useRuntime();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={LogOut}
      title={t("leave.title")}
      message={t("leave.message")}
      confirmLabel={t("signOut")}
      cancelLabel={t("leave.cancel")}
      onConfirm={session.signOut}
      onClose={onClose}
    />
  );
}
