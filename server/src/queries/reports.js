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

/** Returns each thread's latest message to `viewerId`, ignoring blocks. */
export function selectLatestReceivedMessages(database, viewerId) {
  return queryRows(
    database,
    `SELECT c.id AS conversation_id, m.id, ${buildMemberJson("m.sender_id")} AS sender
     FROM conversations c, LATERAL (
       SELECT * FROM messages
       WHERE conversation_id = c.id AND status = 'visible'
         AND sender_id = ${buildOtherMemberId("$1")}
       ORDER BY sequence_number DESC LIMIT 1
     ) m
     WHERE c.member_a = $1 OR c.member_b = $1 ORDER BY m.created_at DESC`,
    [viewerId]
  );
}
