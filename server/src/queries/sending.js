import { queryRow, queryRows } from "../gateways/database.js";
import { buildMessageColumns } from "./columns.js";
import { buildFilteredTermMatch } from "./filteredTerms.js";
import { buildConversationFilter, buildMessageFilter } from "./visibility.js";

/**
 * Returns the stored facts that the send rules need, one row per entry, in order.
 * Locks each attachable photo, so that clean-up cannot discard it before the commit.
 */
export function selectSendChecks(
  transaction,
  { conversationId, entries, windowStart }
) {
  return queryRows(
    transaction,
    `SELECT
       (SELECT true FROM sessions WHERE id = e.session_id) AS has_session,
       (SELECT id FROM messages
        WHERE sender_id = e.sender_id AND client_id = e.client_id) AS stored_message_id,
       NOT ${buildConversationFilter("e.sender_id")} AS has_block,
       (SELECT true FROM photos
        WHERE path = e.photo_path AND uploader_id = e.sender_id AND NOT is_attached
        FOR NO KEY UPDATE
       ) AS is_photo_attachable,
       (SELECT true FROM messages m
        WHERE m.id = e.reply_to_message_id AND m.conversation_id = c.id
          AND m.status = 'visible' AND ${buildMessageFilter("e.sender_id")}
       ) AS is_original_visible,
       ${buildFilteredTermMatch("e.words")} AS has_filtered_term,
       recent.*
     FROM conversations c,
       ROWS FROM (json_to_recordset($2) AS (
         session_id uuid, sender_id uuid, client_id uuid, photo_path text,
         reply_to_message_id uuid, words text
       )) WITH ORDINALITY e,
       LATERAL (
         SELECT count(*) AS recent_count, min(created_at) AS oldest_recent_at
         FROM messages WHERE sender_id = e.sender_id AND created_at > $3
       ) recent
     WHERE c.id = $1 ORDER BY e.ordinality`,
    [conversationId, JSON.stringify(entries), windowStart]
  );
}

/** Appends `messages` to the locked `conversation` and attaches their photos. */
export function insertMessages(transaction, { conversation, messages, now }) {
  return queryRow(
    transaction,
    `WITH inserted AS (
       INSERT INTO messages (
         id, conversation_id, sender_id, client_id, sequence_number, revision,
         body, photo_path, reply_to_message_id, is_sensitive, created_at
       )
       SELECT id, $1, sender_id, client_id, $2 + ordinality, $2 + ordinality,
         body, photo_path, reply_to_message_id, is_sensitive, $4
       FROM json_populate_recordset(NULL::messages, $3) WITH ORDINALITY
       RETURNING revision, photo_path
     ), attached AS (
       UPDATE photos SET is_attached = true
       WHERE path = ANY(ARRAY(SELECT photo_path FROM inserted))
     )
     UPDATE conversations
     SET revision = (SELECT max(revision) FROM inserted), last_message_at = $4
     WHERE id = $1`,
    [conversation.id, conversation.revision, JSON.stringify(messages), now]
  );
}

/** Returns each of `messageIds` as its own sender sees it. */
export function selectSentMessages(database, messageIds) {
  return queryRows(
    database,
    `SELECT ${buildMessageColumns("m.sender_id")} FROM messages m WHERE m.id = ANY($1)`,
    [messageIds]
  );
}
