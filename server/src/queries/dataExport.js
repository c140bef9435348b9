import { queryRows } from "../gateways/database.js";
import { ROOM_TITLE } from "./columns.js";

/** Returns everything that `userId` has written. Withdrawn content is null. */
export async function selectAuthoredRecords(database, userId) {
  const selectRecords = (text) => queryRows(database, text, [userId]);
  return {
    messages: await selectRecords(
      `SELECT m.id, m.conversation_id, ${ROOM_TITLE} AS room_title, m.status,
         content.body, content.photo_path, m.reply_to_message_id, m.is_sensitive, m.created_at
       FROM messages m LEFT JOIN LATERAL (SELECT m.body, m.photo_path) content
         ON m.status IN ('visible', 'hidden')
       WHERE m.sender_id = $1 ORDER BY m.created_at, m.sequence_number`
    ),
    reactions: await selectRecords(
      `SELECT message_id, emoji, created_at FROM reactions
       WHERE user_id = $1 ORDER BY created_at`
    ),
    reports: await selectRecords(
      `SELECT message_id, reason, note, status, created_at FROM reports
       WHERE reporter_id = $1 ORDER BY created_at`
    ),
  };
}
