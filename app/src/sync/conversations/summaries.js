import { MAX_UNREAD_COUNT } from "@porchside/common";

/** Returns the conversation id of a summary, which is a Room or a Conversation. */
export function getConversationId(summary) {
  return summary.conversation_id ?? summary.id;
}

const getLastSequenceNumber = (summary) =>
  summary.last_message?.sequence_number ?? 0;

// Each function below is idempotent and returns the updated summary. It calls
// `markStale` when the summary alone does not determine the result.

/** Updates the preview and the unread count for a new `message`. */
export function addMessage(summary, { message, isOwn }, markStale) {
  const isUnread =
    !isOwn &&
    message.status === "visible" &&
    message.sequence_number > summary.read_sequence_number;
  const lastSequenceNumber = getLastSequenceNumber(summary);
  if (message.sequence_number === lastSequenceNumber) return summary;

  const updated = { ...summary };
  if (summary.kind === "dm" && (isOwn || !summary.last_message)) {
    updated.is_request = !isOwn;
  }
  if (message.sequence_number < lastSequenceNumber) {
    // A reordered message cannot be told from a duplicate that is already counted.
    if (isUnread) markStale();
    return updated;
  }
  const unreadCount = summary.unread_count + (isUnread ? 1 : 0);
  return {
    ...updated,
    last_message: message,
    unread_count: Math.min(unreadCount, MAX_UNREAD_COUNT),
  };
}

/** Moves the read cursor forward to `sequenceNumber`. */
export function advanceReadCursor(summary, sequenceNumber, markStale) {
  if (sequenceNumber <= summary.read_sequence_number) return summary;
  const isAllRead = sequenceNumber >= getLastSequenceNumber(summary);
  if (!isAllRead && summary.unread_count > 0) markStale();
  return {
    ...summary,
    read_sequence_number: sequenceNumber,
    unread_count: isAllRead ? 0 : summary.unread_count,
  };
}

/** Orders threads by their last message, latest first, after the empty local rows. */
export function sortThreads(threads) {
  const getTimeMs = ({ last_message, is_local }) => {
    if (last_message) return Date.parse(last_message.created_at);
    return is_local ? Number.MAX_SAFE_INTEGER : 0;
  };
  return [...threads].sort((left, right) => getTimeMs(right) - getTimeMs(left));
}
