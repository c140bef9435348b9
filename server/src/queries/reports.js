import { queryRow, queryRows } from "../gateways/database.js";
import { buildMemberJson } from "./columns.js";
import { buildOtherMemberId } from "./visibility.js";

/** Returns a row unless the reporter has already reported the message. */
export function insertReport(
  transaction,
  { messageId, reporterId, reason, note, now }
) {
  return queryRow(
    transaction,
    `INSERT INTO reports (message_id, reporter_id, reason, note, created_at)
     VALUES ($1, $2, $3, nullif($4, ''), $5) ON CONFLICT DO NOTHING RETURNING id`,
    [messageId, reporterId, reason, note, now]
  );
}

/** Returns `{open_count, total_count}`. */
export function countReports(database, messageId) {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE status = 'open') AS open_count, count(*) AS total_count
     FROM reports WHERE message_id = $1`,
    [messageId]
  );
}

export function closeReports(
  transaction,
  { messageIds, status, moderatorId, now }
) {
  return queryRow(
    transaction,
    `UPDATE reports SET status = $2, reviewed_by = $3, reviewed_at = $4
     WHERE message_id = ANY($1) AND status = 'open'`,
    [messageIds, status, moderatorId, now]
  );
}

/**
 * Returns each thread's latest message to `viewerId`, ignoring blocks. It may have
 * any status, unless its sender has deleted their account.
 */
export function selectLatestReceivedMessages(database, viewerId) {
  return queryRows(
    database,
    `SELECT c.id AS conversation_id, m.id, ${buildMemberJson("m.sender_id")} AS sender
     FROM conversations c, LATERAL (
       SELECT * FROM messages
       WHERE conversation_id = c.id AND sender_id = ${buildOtherMemberId("$1")}
         AND (status = 'visible'
           OR (SELECT status FROM users WHERE id = sender_id) <> 'deleted')
       ORDER BY sequence_number DESC LIMIT 1
     ) m
     WHERE c.member_a = $1 OR c.member_b = $1 ORDER BY m.created_at DESC`,
    [viewerId]
  );
}

/** Returns the thread's latest visible message to `viewerId`, unless they have reported it. */
export function findLatestUnreportedMessage(
  database,
  viewerId,
  conversationId
) {
  return queryRow(
    database,
    `SELECT id FROM (
       SELECT id FROM messages
       WHERE conversation_id = $2 AND sender_id <> $1 AND status = 'visible'
       ORDER BY sequence_number DESC LIMIT 1
     ) m
     WHERE NOT EXISTS (SELECT FROM reports WHERE message_id = m.id AND reporter_id = $1)`,
    [viewerId, conversationId]
  );
}
