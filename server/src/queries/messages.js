import { queryRow, queryRows } from "../gateways/database.js";
import { buildMessageColumns } from "./columns.js";
import {
  AUDIENCE,
  buildConversationFilter,
  buildMessageFilter,
} from "./visibility.js";

const MESSAGE_SOURCE =
  "messages m JOIN conversations c ON c.id = m.conversation_id";

const VISIBLE_MESSAGE_QUERY = `
  SELECT ${buildMessageColumns("$1")} FROM ${MESSAGE_SOURCE}
  WHERE ${buildConversationFilter("$1")} AND ${buildMessageFilter("$1")}`;

const BROADCAST_QUERY = `
  SELECT ${buildMessageColumns("NULL")}, ${AUDIENCE} AS audience FROM ${MESSAGE_SOURCE}`;

export function findMessage(database, messageId) {
  return queryRow(database, "SELECT * FROM messages WHERE id = $1", [
    messageId,
  ]);
}

export function findVisibleMessage(database, viewerId, messageId) {
  return queryRow(database, `${VISIBLE_MESSAGE_QUERY} AND m.id = $2`, [
    viewerId,
    messageId,
  ]);
}

export function findVisibleMessageByPhoto(database, viewerId, photoPath) {
  return queryRow(database, `${VISIBLE_MESSAGE_QUERY} AND m.photo_path = $2`, [
    viewerId,
    photoPath,
  ]);
}

/** Returns `{revision, messages}` from one snapshot, newest message first. */
export function findMessagePage(
  database,
  { viewerId, conversationId, before, limit }
) {
  return queryRow(
    database,
    `SELECT c.revision, (
       SELECT coalesce(json_agg(page), '[]') FROM (
         SELECT ${buildMessageColumns("$1")} FROM messages m
         WHERE m.conversation_id = $2 AND m.sequence_number < $3
           AND ${buildMessageFilter("$1")}
         ORDER BY m.sequence_number DESC LIMIT $4
       ) page
     ) AS messages
     FROM conversations c WHERE c.id = $2 AND ${buildConversationFilter("$1")}`,
    [viewerId, conversationId, before, limit]
  );
}

/** Returns the message with its `audience` and no viewer's fields. */
export function findBroadcastMessage(database, messageId) {
  return queryRow(database, `${BROADCAST_QUERY} WHERE m.id = $1`, [messageId]);
}

/** Like findBroadcastMessage, for the visible messages from sequence number `first` to `last`. */
export function selectBroadcastRange(
  database,
  { conversationId, first, last }
) {
  return queryRows(
    database,
    `${BROADCAST_QUERY}
     WHERE m.conversation_id = $1 AND m.sequence_number BETWEEN $2 AND $3
       AND m.status <> 'hidden'
     ORDER BY m.sequence_number`,
    [conversationId, first, last]
  );
}

/** Gives the message its conversation's next revision. Needs the conversation lock. */
export function advanceMessageRevision(transaction, message) {
  return queryRow(
    transaction,
    `WITH counter AS (
       UPDATE conversations SET revision = revision + 1 WHERE id = $2 RETURNING revision
     )
     UPDATE messages SET revision = counter.revision FROM counter WHERE id = $1`,
    [message.id, message.conversation_id]
  );
}

export function updateMessageStatus(transaction, messageId, status) {
  return queryRow(
    transaction,
    "UPDATE messages SET status = $2 WHERE id = $1",
    [messageId, status]
  );
}

/** `removedAt` starts the retention period of removed content; null cancels it. */
export function updateRemovalTime(transaction, messageId, removedAt) {
  return queryRow(
    transaction,
    "UPDATE messages SET removed_at = $2 WHERE id = $1",
    [messageId, removedAt]
  );
}

export function selectRecentRoomMessages(database, senderId, since) {
  return queryRows(
    database,
    `SELECT m.id, m.conversation_id FROM ${MESSAGE_SOURCE}
     WHERE m.sender_id = $1 AND m.created_at >= $2 AND c.kind = 'room'
       AND m.status IN ('visible', 'hidden')`,
    [senderId, since]
  );
}
