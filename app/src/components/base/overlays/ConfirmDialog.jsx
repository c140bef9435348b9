import { useTranslation } from "react-i18next";

import { Button } from "../buttons/Button.jsx";
import { ErrorBanner } from "../feedback/ErrorBanner.jsx";
import { Dialog } from "./Dialog.jsx";

/**
 * A Dialog with confirm and cancel buttons, and the `error` of a failed attempt.
 * It cannot be closed while `isBusy`, since closing would not cancel the request.
 */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  return (
    <Dialog
      tone={isDestructive ? "danger" : "accent"}
      onClose={isBusy ? undefined : onClose}
      {...dialogProps}
    >
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "gradient"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t("cancel")}
        variant="outline"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Dialog>
  );
}
