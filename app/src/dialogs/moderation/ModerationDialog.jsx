import { ConfirmDialog } from "#components";
import { useModerationMutation } from "#hooks";

/** Confirms `sendRequest(moderationApi)`; open while `subjectId` is set. */
export function ModerationDialog({
  subjectId,
  sendRequest,
  successMessage,
  onClose,
  onSuccess = onClose,
  ...dialogProps
}) {
  const { submitAction, isPending, error } = useModerationMutation(
    subjectId,
    onSuccess
  );
  return (
    <ConfirmDialog
      isOpen={Boolean(subjectId)}
      isBusy={isPending}
      error={error}
      onConfirm={() => submitAction(sendRequest, successMessage)}
      onClose={onClose}
      {...dialogProps}
    />
  );
}
