import { MAX_UNREAD_COUNT } from "@porchside/common";

import { queryRow, queryRows } from "../gateways/database.js";
import { buildMemberJson, buildMessageColumns } from "./columns.js";
import {
  buildConversationFilter,
  buildMessageFilter,
  buildOtherMemberId,
  buildUnreadFilter,
} from "./visibility.js";

// The conversations that viewer $1 may see, with preview and unread count.
const CONVERSATION_QUERY = `
  SELECT c.id, c.kind, c.room_id, rooms.title,
    cursor.sequence_number AS read_sequence_number,
    ${buildMemberJson(buildOtherMemberId("$1"))} AS member,
    (SELECT to_json(latest) FROM (
       SELECT ${buildMessageColumns("$1")} FROM messages m
       WHERE m.conversation_id = c.id AND ${buildMessageFilter("$1")}
       ORDER BY m.sequence_number DESC LIMIT 1
     ) latest) AS last_message,
    (SELECT count(*) FROM (
       SELECT FROM messages m WHERE ${buildUnreadFilter("$1")}
       ORDER BY m.sequence_number DESC LIMIT ${MAX_UNREAD_COUNT}
     ) unread) AS unread_count,
    c.kind = 'dm' AND c.last_message_at IS NOT NULL AND (
      SELECT max(sequence_number) FROM messages
      WHERE sender_id = $1 AND conversation_id = c.id
    ) IS NULL AS is_request
  FROM read_cursors cursor
  JOIN conversations c ON c.id = cursor.conversation_id
  LEFT JOIN rooms ON rooms.id = c.room_id
  WHERE cursor.user_id = $1 AND ${buildConversationFilter("$1")}`;

export function selectRooms(database, viewerId) {
  return queryRows(
    database,
    `${CONVERSATION_QUERY} AND c.room_id IS NOT NULL ORDER BY rooms.sort`,
    [viewerId]
  );
}

export function selectThreads(database, viewerId) {
  return queryRows(
    database,
    `${CONVERSATION_QUERY} AND c.kind = 'dm' AND c.last_message_at IS NOT NULL
     ORDER BY c.last_message_at DESC, c.id`,
    [viewerId]
  );
}

export function findVisibleConversation(database, viewerId, conversationId) {
  return queryRow(database, `${CONVERSATION_QUERY} AND c.id = $2`, [
    viewerId,
    conversationId,
  ]);
}

export function findConversation(database, conversationId) {
  return queryRow(database, "SELECT * FROM conversations WHERE id = $1", [
    conversationId,
  ]);
}

export function findThread(database, memberIds) {
  return queryRow(
    database,
    "SELECT * FROM conversations WHERE member_a = $1 AND member_b = $2",
    memberIds.toSorted()
  );
}

/** Inserts the thread of the two `memberIds` and their read cursors. */
export function insertThread(database, memberIds) {
  return queryRow(
    database,
    `WITH thread AS (
       INSERT INTO conversations (kind, member_a, member_b) VALUES ('dm', $1, $2)
       RETURNING *
     ), cursors AS (
       INSERT INTO read_cursors (user_id, conversation_id, sequence_number)
       SELECT unnest(ARRAY[member_a, member_b]), id, 0 FROM thread
     )
     SELECT * FROM thread`,
    memberIds.toSorted()
  );
}

export async function hasDeletedMember(database, thread) {
  const row = await queryRow(
    database,
    "SELECT id FROM users WHERE id IN ($1, $2) AND status = 'deleted'",
    [thread.member_a, thread.member_b]
  );
  return row !== undefined;
}
