import { queryRow, queryRows } from "../gateways/database.js";
import {
  buildBlockedIdsQuery,
  buildOtherMemberId,
  HAS_OPEN_REPORT,
} from "./visibility.js";

/** Erases the identity of `userId` and records the deletion request. */
export function anonymizeUser(transaction, userId, now) {
  return queryRow(
    transaction,
    `WITH request AS (INSERT INTO deletion_requests (user_id, requested_at) VALUES ($1, $2))
     UPDATE users SET status = 'deleted', email = NULL, display_name = NULL,
       birth_date = NULL, suspended_until = NULL, us_confirmed = DEFAULT, role = DEFAULT,
       allows_direct_messages = DEFAULT, shows_notification_previews = DEFAULT
     WHERE id = $1`,
    [userId, now]
  );
}

/** Marks every message of `userId` as deleted by its author. */
export function markUserMessagesDeleted(transaction, userId) {
  return queryRow(
    transaction,
    `UPDATE messages SET status = 'deleted' WHERE id = ANY(ARRAY(
       SELECT id FROM messages WHERE sender_id = $1 AND status IN ('visible', 'hidden')
       ORDER BY id FOR NO KEY UPDATE))`,
    [userId]
  );
}

/** Returns the broadcaster's audience: those who may hold a message or thread of `userId`. */
export function findMemberAudience(database, userId) {
  return queryRow(
    database,
    `SELECT ARRAY(${buildBlockedIdsQuery("$1")}) AS excluded_ids,
       CASE WHEN NOT EXISTS (
         SELECT FROM messages m JOIN conversations c ON c.id = m.conversation_id
         WHERE m.sender_id = $1 AND c.kind = 'room'
       ) THEN ARRAY(
         SELECT ${buildOtherMemberId("$1")} FROM conversations c
         WHERE (c.member_a = $1 OR c.member_b = $1) AND c.last_message_at IS NOT NULL
       ) END AS member_ids`,
    [userId]
  );
}

export function selectPendingDeletions(database) {
  return queryRows(
    database,
    "SELECT * FROM deletion_requests WHERE completed_at IS NULL ORDER BY requested_at"
  );
}

/** Returns the messages that `userId` wrote or reacted to. */
export function selectAffectedMessages(transaction, userId) {
  return queryRows(
    transaction,
    `SELECT m.id, m.status, m.sender_id = $1 AS is_own, ${HAS_OPEN_REPORT} AS has_open_report
     FROM messages m WHERE m.id = ANY(ARRAY(
       SELECT id FROM messages WHERE sender_id = $1
       UNION SELECT message_id FROM reactions WHERE user_id = $1))`,
    [userId]
  );
}

/**
 * Deletes or unlinks the personal rows of `userId`, and returns the deleted reactions.
 * Blocks stay: lifting one would show the blocked member which posts were hidden.
 */
export function deletePersonalRows(transaction, userId) {
  return queryRows(
    transaction,
    `WITH deleted_cursors AS (DELETE FROM read_cursors WHERE user_id = $1),
       deleted_notices AS (DELETE FROM notices WHERE user_id = $1),
       deleted_preferences AS (DELETE FROM notification_preferences WHERE user_id = $1),
       unlinked_reports AS (UPDATE reports SET reporter_id = NULL WHERE reporter_id = $1),
       discarded_photos AS (
         UPDATE photos SET uploader_id = NULL WHERE uploader_id = $1 AND NOT is_attached
       )
     DELETE FROM reactions WHERE user_id = $1 RETURNING message_id`,
    [userId]
  );
}

export function completeDeletions(database, requestIds, now) {
  return queryRow(
    database,
    "UPDATE deletion_requests SET completed_at = $2 WHERE id = ANY($1) AND completed_at IS NULL",
    [requestIds, now]
  );
}
