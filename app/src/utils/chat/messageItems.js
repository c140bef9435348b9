import { MINUTE_MS } from "@porchside/common";
import dayjs from "dayjs";

// An item of the message list is a stored Message or a send queue entry.

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;
const TYPICAL_LINE_LENGTH = 32;

/** Returns true when `item` is a send queue entry. */
export function isPendingItem(item) {
  return item.sender === undefined;
}

function getSenderId(item, viewerId) {
  return isPendingItem(item) ? viewerId : item.sender.id;
}

/** Returns true when the member `viewerId` wrote `item`. */
export function isOwnItem(item, viewerId) {
  return getSenderId(item, viewerId) === viewerId;
}

/** Returns the visible `messages` of other members after `sequenceNumber`. */
export function selectUnreadMessages(messages, sequenceNumber, viewerId) {
  return messages.filter(
    (message) =>
      message.sequence_number > sequenceNumber &&
      message.status === "visible" &&
      !isOwnItem(message, viewerId)
  );
}

/** Returns false when `item` is removed or deleted, or has lost its only photo. */
export function hasMessageContent(item) {
  return Boolean(item.body || item.photo_path || item.photo);
}

/** Returns a class that items of similar height share: "photo", or the line count's logarithm. */
export function getSizeClass(item) {
  if (item.photo_path || item.photo) return "photo";
  const lineCount = (item.body ?? "")
    .split("\n")
    .reduce(
      (count, line) =>
        count + 1 + Math.floor(line.length / TYPICAL_LINE_LENGTH),
      0
    );
  return Math.ceil(Math.log2(lineCount));
}

/** Returns true when `item` is the first of its day, given the `previous` item. */
export function isDayStart(previous, item) {
  return dayjs(item.created_at).isAfter(previous.created_at, "day");
}

/**
 * Returns true when the adjacent items share one name and time. Former members
 * have no id, so their messages are never grouped.
 */
export function isSameGroup(earlier, later, viewerId) {
  const isGroupable = (item) =>
    item !== undefined && hasMessageContent(item) && !item.error;
  if (!isGroupable(earlier) || !isGroupable(later)) return false;
  const senderId = getSenderId(earlier, viewerId);
  return (
    senderId !== null &&
    senderId === getSenderId(later, viewerId) &&
    !isDayStart(earlier, later) &&
    dayjs(later.created_at).diff(earlier.created_at) < MAX_GROUP_INTERVAL_MS
  );
}
