import { createExcerpt } from "@porchside/common";

import { serializeMessage } from "./messages.js";

const MAX_PREVIEW_LENGTH = 140;

function formatPreview({ sender, body, is_sensitive }) {
  const text = is_sensitive
    ? "Sensitive message"
    : createExcerpt(body, MAX_PREVIEW_LENGTH) || "Photo";
  return `${sender.display_name}: ${text}`;
}

/** A room name discloses health information, so it needs `showsPreviews`. */
export function serializeNotification(row, showsPreviews) {
  const data = {
    conversation_id: row.conversation_id,
    sequence_number: row.sequence_number,
  };
  const isRoom = row.room_title !== null;
  if (isRoom && showsPreviews) {
    return {
      title: row.room_title,
      body: formatPreview(serializeMessage(row)),
      data,
    };
  }
  const body = isRoom ? "New message in a support room" : "New direct message";
  return { title: "Porchside", body, data };
}
