import { queryRow, queryRows } from "../gateways/database.js";
import { buildMessageColumns, ROOM_TITLE } from "./columns.js";
import { buildUnreadFilter } from "./visibility.js";

const NOTIFICATION_COLUMNS = `${buildMessageColumns("NULL")}, ${ROOM_TITLE} AS room_title`;

const CURSOR_SOURCE =
  "read_cursors cursor JOIN conversations c ON c.id = cursor.conversation_id";

// True when the owner of `cursor` has notifications on for conversation `c`.
const IS_ENABLED = `NOT EXISTS (
  SELECT FROM notification_preferences
  WHERE user_id = cursor.user_id AND NOT enabled
    AND target IN ('all', coalesce(c.room_id, 'dm')))`;

// True when the owner of `cursor` accepts a push from conversation $1 at the time $2.
const IS_DUE = `cursor.conversation_id = $1 AND cursor.next_push_at <= $2
  AND EXISTS (SELECT FROM push_tokens WHERE user_id = cursor.user_id) AND ${IS_ENABLED}`;

/** Returns the newest unread message of each conversation that may notify `viewerId`. */
export function selectPendingMessages(database, viewerId) {
  return queryRows(
    database,
    `SELECT ${NOTIFICATION_COLUMNS}
     FROM ${CURSOR_SOURCE},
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

/** Returns the members who accept a push from the conversation at `dueAt`. */
export async function selectDueUserIds(database, { conversationId, dueAt }) {
  // One JSON value: parsing a row per member would stall the event loop.
  const row = await queryRow(
    database,
    `SELECT coalesce(json_agg(cursor.user_id), '[]') AS user_ids
     FROM ${CURSOR_SOURCE} WHERE ${IS_DUE}`,
    [conversationId, dueAt]
  );
  return row.user_ids;
}

/**
 * Sets next_push_at for those of `userIds` who are still due and have an unread
 * message in the range. Returns a row per message and preview setting.
 */
export function claimRecipients(
  database,
  { conversationId, dueAt, first, last, nextPushAt },
  userIds
) {
  return queryRows(
    database,
    `WITH due AS (
       SELECT cursor.user_id, m.id AS message_id
       FROM ${CURSOR_SOURCE},
       LATERAL (
         SELECT m.id FROM messages m
         WHERE m.sequence_number BETWEEN $3 AND $4 AND ${buildUnreadFilter("cursor.user_id")}
         ORDER BY m.sequence_number DESC LIMIT 1
       ) m
       WHERE cursor.user_id = ANY($6) AND ${IS_DUE}
       ORDER BY cursor.user_id FOR NO KEY UPDATE OF cursor
     ), claimed AS (
       UPDATE read_cursors SET next_push_at = $5
       WHERE conversation_id = $1 AND user_id = ANY(ARRAY(SELECT user_id FROM due))
     )
     SELECT recipients.*, ${NOTIFICATION_COLUMNS} FROM (
       SELECT message_id,
         (SELECT shows_notification_previews FROM users WHERE id = user_id),
         json_agg(user_id) AS user_ids
       FROM due GROUP BY 1, 2
     ) recipients JOIN messages m ON m.id = recipients.message_id`,
    [conversationId, dueAt, first, last, nextPushAt, userIds]
  );
}
