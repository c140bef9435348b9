import { queryRow, queryRows } from "../gateways/database.js";
import { buildMemberJson } from "./columns.js";
import { buildOtherMemberId, IS_REVIEWABLE } from "./visibility.js";

const RECIPIENT_ID = buildOtherMemberId("m.sender_id");

/**
 * Returns matching messages, newest first. The text of a direct message is
 * neither returned nor searched unless moderators may read it.
 */
export function selectMatchingMessages(database, filters) {
  return queryRows(
    database,
    `SELECT m.id, m.created_at, m.status, m.photo_path, c.room_id, content.body,
       ${buildMemberJson("m.sender_id")} AS author,
       ${buildMemberJson(RECIPIENT_ID)} AS recipient
     FROM messages m JOIN conversations c ON c.id = m.conversation_id,
       LATERAL (
         SELECT CASE WHEN c.kind = 'room' OR ${IS_REVIEWABLE} THEN m.body END AS body
       ) content
     WHERE ($1::uuid IS NULL OR m.sender_id = $1)
       AND ($2::uuid IS NULL OR ${RECIPIENT_ID} = $2)
       AND ($3::text IS NULL OR c.room_id = $3)
       AND ($4::text IS NULL OR strpos(
         translate(lower(content.body), '’', ''''), translate(lower($4), '’', '''')
       ) > 0)
       AND ($5::timestamptz IS NULL OR m.created_at >= $5)
       AND ($6::timestamptz IS NULL OR m.created_at < $6)
       AND (NOT $7 OR m.photo_path IS NOT NULL)
       AND (NOT $8 OR ${IS_REVIEWABLE})
     ORDER BY m.created_at DESC, m.sequence_number DESC, m.id LIMIT $9 OFFSET $10`,
    [
      filters.authorId,
      filters.recipientId,
      filters.roomId,
      filters.text,
      filters.startTime,
      filters.endTime,
      filters.requiresPhoto,
      filters.requiresReport,
      filters.limit,
      filters.offset,
    ]
  );
}

/** Returns everything stored about one message, apart from who reported or reacted. */
export function findEvidence(database, messageId) {
  return queryRow(
    database,
    `SELECT m.id, m.conversation_id, c.room_id, m.created_at, m.status, m.removed_at,
       m.body, m.photo_path, m.reply_to_message_id,
       (SELECT to_json(author) FROM (
          SELECT id, display_name, email, birth_date, status, created_at
          FROM users WHERE id = m.sender_id
        ) author) AS author,
       ${buildMemberJson(RECIPIENT_ID)} AS recipient,
       (SELECT coalesce(json_agg(report ORDER BY created_at), '[]') FROM (
          SELECT reason, note, status, created_at FROM reports WHERE message_id = m.id
        ) report) AS reports
     FROM messages m JOIN conversations c ON c.id = m.conversation_id WHERE m.id = $1`,
    [messageId]
  );
}
