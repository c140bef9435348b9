import { RATE_LIMITS, SECOND_MS } from "@porchside/common";

const INSERT_MESSAGES = `
  WITH conversation AS (
    UPDATE conversations
    SET revision = revision + $2,
      pushed_revision = revision + $2,
      last_message_at = greatest(last_message_at, $3)
    WHERE id = $1
    RETURNING revision - $2 AS base_revision
  )
  INSERT INTO messages
    (conversation_id, sender_id, client_id, sequence_number, revision, body, created_at)
  SELECT $1, sender_id, gen_random_uuid(), base_revision + position,
    base_revision + position, body, created_at
  FROM conversation, unnest($4::uuid[], $5::text[], $6::timestamptz[])
    WITH ORDINALITY AS entry (sender_id, body, created_at, position)
  ORDER BY position
  RETURNING id, sequence_number::integer, body`;

/**
 * Inserts `count` messages with one statement: no rate limit, event or push.
 * The `senders` take turns. By default the last message is just old enough not
 * to count toward the posting limit. Returns `{id, sequence_number, body}` rows.
 * Fill before sending: the server broadcasts rows that lie between two sends.
 */
export async function fillConversation(
  server,
  conversationId,
  {
    senders,
    count,
    createBody = (index) => `Message ${index + 1}`,
    intervalMs = SECOND_MS,
    endTime = new Date(server.clock.now() - RATE_LIMITS.messages.windowMs - 1),
  }
) {
  const indexes = [...Array(count).keys()];
  const { rows } = await server.pool.query(INSERT_MESSAGES, [
    conversationId,
    count,
    endTime,
    indexes.map((index) => senders[index % senders.length].id),
    indexes.map((index) => createBody(index)),
    indexes.map(
      (index) => new Date(endTime - (count - 1 - index) * intervalMs)
    ),
  ]);
  return rows;
}
