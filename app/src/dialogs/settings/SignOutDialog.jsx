import LogOut from "lucide-react-native/icons/log-out";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog } from "#components";
import { useRuntime, useUnsentCount } from "#hooks";

/** Confirms sign-out, with a warning when it would discard unsent messages. */
export function SignOutDialog({ isOpen, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.signOut" });
  const { session } = useRuntime();
  const unsentCount = useUnsentCount();
  const hasUnsent = unsentCount > 0;
  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={LogOut}
      title={t("title")}
      message={t("message")}
      confirmLabel={t(hasUnsent ? "confirmUnsent" : "confirm")}
      cancelLabel={t("cancel")}
      isDestructive={hasUnsent}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {hasUnsent && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t("unsent", { count: unsentCount })}
        />
      )}
    </ConfirmDialog>
  );
}
