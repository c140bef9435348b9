import { FORMER_MEMBER } from "@porchside/common";

import { formatTimestamp } from "../utils/time.js";

function buildMessagePayload(row, revealsContent) {
  const isWithdrawn = row.status === "removed" || row.status === "deleted";
  const hasContent = revealsContent || !isWithdrawn;
  const photo = revealsContent || (hasContent && row.sender) ? row.photo : null;
  return {
    id: row.id,
    conversation_id: row.conversation_id,
    client_id: row.client_id,
    sequence_number: row.sequence_number,
    revision: row.revision,
    created_at: formatTimestamp(row.created_at),
    sender: row.sender ?? FORMER_MEMBER,
    status: row.status,
    body: hasContent ? row.body : null,
    photo_path: photo?.path ?? null,
    photo_width: photo?.width ?? null,
    photo_height: photo?.height ?? null,
    reply_to_message_id: hasContent ? row.reply_to_message_id : null,
    is_sensitive: hasContent && row.is_sensitive,
    reaction_counts: isWithdrawn ? {} : row.reaction_counts,
    viewer_reactions: isWithdrawn ? [] : (row.viewer_reactions ?? []),
    viewer_has_reported: row.viewer_has_reported,
    is_support_offered: row.is_support_offered,
  };
}

/** Builds what members receive from a row of buildMessageColumns. */
export function serializeMessage(row) {
  return buildMessagePayload(row, false);
}

/** Also includes content that is under an open report or was recently removed. */
export function serializeMessageForModerator(row) {
  return buildMessagePayload(row, row.is_reviewable);
}
