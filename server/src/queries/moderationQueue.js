import { REPORT_CONTEXT_SIZE } from "@porchside/common";

import { queryRow, queryRows } from "../gateways/database.js";
import { buildMessageColumns, JOINED_MONTH, ROOM_TITLE } from "./columns.js";
import { HAS_OPEN_REPORT, IS_REVIEWABLE } from "./visibility.js";

const QUEUE_PAGE_SIZE = 50;

/** The columns of message `m` that serializeMessageForModerator reads. */
export const REVIEW_COLUMNS = `${buildMessageColumns("NULL")}, ${IS_REVIEWABLE} AS is_reviewable`;

const QUEUE_ORDER =
  "has_self_harm_risk DESC, is_hidden DESC, first_reported_at, message_id";

/** Returns the head of the queue. Each row repeats the totals of the whole queue. */
export function selectQueueItems(database, moderatorId) {
  return queryRows(
    database,
    `SELECT item.*, ${REVIEW_COLUMNS}, ${ROOM_TITLE} AS room_title,
       (SELECT json_agg(report ORDER BY created_at) FROM (
          SELECT id, reason, note, created_at FROM reports
          WHERE message_id = m.id AND status = 'open'
        ) report) AS reports,
       history.*, ${JOINED_MONTH} AS joined_month,
       u.status AS author_status, u.suspended_until
     FROM (
       SELECT r.message_id, min(r.created_at) AS first_reported_at,
         bool_or(r.reason = 'self_harm_risk') AS has_self_harm_risk,
         bool_or(m.status = 'hidden') AS is_hidden,
         count(*) OVER () AS open_count,
         min(min(r.created_at)) OVER () AS oldest_reported_at
       FROM reports r JOIN messages m ON m.id = r.message_id
       WHERE r.status = 'open' AND m.sender_id <> $1
       GROUP BY r.message_id ORDER BY ${QUEUE_ORDER} LIMIT ${QUEUE_PAGE_SIZE}
     ) item
     JOIN messages m ON m.id = item.message_id
     JOIN users u ON u.id = m.sender_id,
     LATERAL (
       SELECT count(*) FILTER (WHERE kind = 'remove') AS removal_count,
         count(*) FILTER (WHERE kind = 'suspend') AS suspension_count,
         count(*) FILTER (WHERE kind = 'support' AND message_id = m.id) > 0 AS is_support_sent
       FROM moderation_actions WHERE member_id = u.id AND undone_at IS NULL
     ) history
     ORDER BY ${QUEUE_ORDER}`,
    [moderatorId]
  );
}

/** Returns a reported or removed message, unless `moderatorId` wrote it. */
export function findReviewableMessage(database, moderatorId, messageId) {
  return queryRow(
    database,
    `SELECT ${REVIEW_COLUMNS}, ${HAS_OPEN_REPORT} AS has_open_report
     FROM messages m WHERE m.id = $2 AND m.sender_id <> $1
       AND (${HAS_OPEN_REPORT} OR ${IS_REVIEWABLE})`,
    [moderatorId, messageId]
  );
}

/** Returns `message` and its neighbors, oldest first. */
export function selectMessageContext(database, message) {
  return queryRows(
    database,
    `SELECT ${REVIEW_COLUMNS} FROM (
       (SELECT * FROM messages WHERE conversation_id = $1 AND sequence_number < $2
        ORDER BY sequence_number DESC LIMIT ${REPORT_CONTEXT_SIZE})
       UNION ALL
       (SELECT * FROM messages WHERE conversation_id = $1 AND sequence_number >= $2
        ORDER BY sequence_number LIMIT ${REPORT_CONTEXT_SIZE + 1})
     ) m ORDER BY m.sequence_number`,
    [message.conversation_id, message.sequence_number]
  );
}
