import { queryRow } from "../gateways/database.js";
import { buildConversationFilter } from "./visibility.js";

/** Starts a new member's cursor at the end of every room. */
export function insertRoomCursors(database, userId) {
  return queryRow(
    database,
    `INSERT INTO read_cursors (user_id, conversation_id, sequence_number)
     SELECT $1, id, revision FROM conversations WHERE room_id IS NOT NULL`,
    [userId]
  );
}

/** Moves the cursor forward, at most to the end, and lets the next post push at once. */
export function advanceReadCursor(
  database,
  { userId, conversationId, sequenceNumber }
) {
  return queryRow(
    database,
    `UPDATE read_cursors cursor
     SET sequence_number = greatest(cursor.sequence_number, least($3, c.revision)),
       next_push_at = DEFAULT
     FROM conversations c
     WHERE cursor.user_id = $1 AND cursor.conversation_id = $2 AND c.id = $2
       AND ${buildConversationFilter("$1")}
     RETURNING cursor.conversation_id, cursor.sequence_number`,
    [userId, conversationId, sequenceNumber]
  );
}
