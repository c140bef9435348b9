import { useTranslation } from "react-i18next";

import {
  Banner,
  Button,
  ErrorBanner,
  FieldError,
  MessageExcerpt,
  ReasonPicker,
  Sheet,
  Text,
} from "#components";
import { DiscardDialog } from "#dialogs";
import { useModerationMutation, useOverlayState } from "#hooks";

/**
 * The form of a removal or suspension; open while `message` is not null.
 * `sendRequest(moderationApi, reason)` sends it. `children` are further fields.
 */
export function SanctionSheet({
  message,
  title,
  explanation,
  submitLabel,
  successMessage,
  initialReason,
  sendRequest,
  onClose,
  onSuccess = onClose,
  children,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.sanction" });
  const [values, updateValues] = useOverlayState(message?.id, {
    reason: initialReason,
    isValidated: false,
    isConfirmingClose: false,
  });
  const { reason, isValidated } = values;
  const { submitAction, isPending, error } = useModerationMutation(
    message?.id,
    onSuccess
  );

  function submitForm() {
    updateValues({ isValidated: true, isConfirmingClose: false });
    if (reason) submitAction((api) => sendRequest(api, reason), successMessage);
  }

  function requestClose() {
    if (isPending) updateValues({ isConfirmingClose: true });
    else onClose();
  }

  return (
    <>
      <Sheet
        isOpen={Boolean(message)}
        title={title}
        onClose={requestClose}
        footer={
          <>
            {isValidated && !reason && (
              <FieldError message={t("missingReason")} />
            )}
            <ErrorBanner error={error} />
            <Button
              label={submitLabel}
              variant="danger"
              isBusy={isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <MessageExcerpt message={message} />
        {children}
        <ReasonPicker
          label={t("reasonLabel")}
          value={reason}
          onChange={(nextReason) => updateValues({ reason: nextReason })}
        />
        {reason === "self_harm_risk" && (
          <Banner tone="warning" message={t("selfHarmGuidance")} />
        )}
        <Text variant="caption" color="textMuted">
          {explanation}
        </Text>
      </Sheet>
      <DiscardDialog
        isOpen={isPending && values.isConfirmingClose}
        isPending
        onDiscard={onClose}
        onClose={() => updateValues({ isConfirmingClose: false })}
      />
    </>
  );
}
