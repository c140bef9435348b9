import { queryRow, queryRows } from "../gateways/database.js";
import { buildMessageColumns, ROOM_TITLE } from "./columns.js";
import { buildUnreadFilter } from "./visibility.js";

export const RECIPIENT_BATCH_SIZE = 2000;

const NOTIFICATION_COLUMNS = `${buildMessageColumns("NULL")}, ${ROOM_TITLE} AS room_title`;

// True when the owner of `cursor` has notifications on for conversation `c`.
const IS_ENABLED = `NOT EXISTS (
  SELECT FROM notification_preferences
  WHERE user_id = cursor.user_id AND NOT enabled
    AND target IN ('all', coalesce(c.room_id, 'dm')))`;

/** Returns the newest unread message of each conversation that may notify `viewerId`. */
export function selectPendingMessages(database, viewerId) {
  return queryRows(
    database,
    `SELECT ${NOTIFICATION_COLUMNS}
     FROM read_cursors cursor JOIN conversations c ON c.id = cursor.conversation_id,
     LATERAL (
       SELECT * FROM messages m WHERE ${buildUnreadFilter("$1")}
       ORDER BY m.sequence_number DESC LIMIT 1
     ) m
     WHERE cursor.user_id = $1 AND ${IS_ENABLED} ORDER BY m.created_at`,
    [viewerId]
  );
}

/** Marks the conversation as dispatched and returns the range that was not. */
export function claimPushRange(database, conversationId) {
  return queryRow(
    database,
    `UPDATE conversations c SET pushed_revision = c.revision
     FROM (SELECT pushed_revision FROM conversations WHERE id = $1 FOR NO KEY UPDATE) previous
     WHERE c.id = $1
     RETURNING c.kind, previous.pushed_revision + 1 AS first, c.revision AS last`,
    [conversationId]
  );
}

/** Returns the sequence number of each reply in the range and the member replied to. */
export function selectReplies(database, { conversationId, first, last }) {
  return queryRows(
    database,
    `SELECT m.sequence_number, original.sender_id AS recipient_id
     FROM messages m JOIN messages original ON original.id = m.reply_to_message_id
     WHERE m.conversation_id = $1 AND m.sequence_number BETWEEN $2 AND $3
     ORDER BY m.sequence_number`,
    [conversationId, first, last]
  );
}

// Sets next_push_at for one batch of members who match `cursorFilter` and have an
// unread message in the range. Returns a row per message and preview setting.
function claimRecipients(
  database,
  { conversationId, first, last, nextPushAt },
  cursorFilter,
  filterValue
) {
  return queryRows(
    database,
    `WITH due AS (
       SELECT cursor.user_id, m.id AS message_id
       FROM read_cursors cursor JOIN conversations c ON c.id = cursor.conversation_id,
       LATERAL (
         SELECT m.id FROM messages m
         WHERE m.sequence_number BETWEEN $2 AND $3 AND ${buildUnreadFilter("cursor.user_id")}
         ORDER BY m.sequence_number DESC LIMIT 1
       ) m
       WHERE cursor.conversation_id = $1 AND ${cursorFilter} AND ${IS_ENABLED}
         AND EXISTS (SELECT FROM push_tokens WHERE user_id = cursor.user_id)
       LIMIT ${RECIPIENT_BATCH_SIZE} FOR NO KEY UPDATE OF cursor
     ), claimed AS (
       UPDATE read_cursors cursor SET next_push_at = $4 FROM due
       WHERE cursor.conversation_id = $1 AND cursor.user_id = due.user_id
     )
     SELECT recipients.*, ${NOTIFICATION_COLUMNS} FROM (
       SELECT due.message_id, u.shows_notification_previews, json_agg(u.id) AS user_ids
       FROM due JOIN users u ON u.id = due.user_id GROUP BY 1, 2
     ) recipients JOIN messages m ON m.id = recipients.message_id`,
    [conversationId, first, last, nextPushAt, filterValue]
  );
}

/** Claims members whose coalescing period has ended by `now`. */
export function claimDueRecipients(database, range, now) {
  return claimRecipients(database, range, "cursor.next_push_at <= $5", now);
}

/** Claims `userId` even during a coalescing period. */
export function claimReplyRecipient(database, range, userId) {
  return claimRecipients(database, range, "cursor.user_id = $5", userId);
}
