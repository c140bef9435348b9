import { queryRow } from "../gateways/database.js";

/** Returns a row when the reaction is new. */
export function insertReaction(transaction, { messageId, userId, emoji, now }) {
  return queryRow(
    transaction,
    `INSERT INTO reactions (message_id, user_id, emoji, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING emoji`,
    [messageId, userId, emoji, now]
  );
}

/** Returns a row when the reaction existed. */
export function deleteReaction(transaction, { messageId, userId, emoji }) {
  return queryRow(
    transaction,
    `DELETE FROM reactions WHERE message_id = $1 AND user_id = $2 AND emoji = $3
     RETURNING emoji`,
    [messageId, userId, emoji]
  );
}

export function refreshReactionCounts(transaction, messageIds) {
  return queryRow(
    transaction,
    `UPDATE messages m SET reaction_counts = (
       SELECT coalesce(jsonb_object_agg(emoji, total), '{}') FROM (
         SELECT emoji, count(*) AS total FROM reactions
         WHERE message_id = m.id GROUP BY emoji
       ) totals
     ) WHERE m.id = ANY($1)`,
    [messageIds]
  );
}
