import { DismissDialog } from "#dialogs";
import { useQueueItem } from "#hooks";
import {
  RemoveMessageSheet,
  SendSupportSheet,
  SuspendAuthorSheet,
} from "#sheets";
import { countReasons } from "#utils";

// A sanction for self_harm_risk requires an explicit choice.
function suggestReason({ reports }) {
  return countReasons(reports).find(({ reason }) => reason !== "self_harm_risk")
    ?.reason;
}

/**
 * The overlay for `selection`, which is `{decision, item}` or null. It stays on
 * that message whatever the queue does. `onReviewed` follows a decision that
 * closes the reports.
 */
export function ReviewOverlays({ selection, onClose, onReviewed = onClose }) {
  const item = useQueueItem(selection?.item.message.id) ?? selection?.item;
  const getItem = (decision) =>
    decision === selection?.decision ? item : null;
  const sanctionProps = {
    initialReason: selection && suggestReason(selection.item),
    onClose,
    onSuccess: onReviewed,
  };

  return (
    <>
      <SendSupportSheet
        message={getItem("support")?.message}
        onClose={onClose}
      />
      <DismissDialog
        item={getItem("dismiss")}
        onClose={onClose}
        onSuccess={onReviewed}
      />
      <RemoveMessageSheet
        message={getItem("remove")?.message}
        isReported
        {...sanctionProps}
      />
      <SuspendAuthorSheet
        message={getItem("suspend")?.message}
        {...sanctionProps}
      />
    </>
  );
}
