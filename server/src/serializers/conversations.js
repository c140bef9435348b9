import { FORMER_MEMBER } from "@porchside/common";

import { serializeMessage } from "./messages.js";

function serializeActivity(row) {
  return {
    last_message: row.last_message && serializeMessage(row.last_message),
    unread_count: row.unread_count,
    read_sequence_number: row.read_sequence_number,
  };
}

export function serializeRoom(row) {
  return {
    id: row.room_id,
    title: row.title,
    conversation_id: row.id,
    ...serializeActivity(row),
  };
}

export function serializeConversation(row) {
  const isReadOnly = row.kind === "dm" && row.member === null;
  return {
    id: row.id,
    kind: row.kind,
    room_id: row.room_id,
    title: row.title,
    member: isReadOnly ? FORMER_MEMBER : row.member,
    is_request: row.is_request,
    is_read_only: isReadOnly,
    ...serializeActivity(row),
  };
}
