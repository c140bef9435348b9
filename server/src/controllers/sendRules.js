import { randomUUID } from "node:crypto";

import { RATE_LIMITS } from "@porchside/common";

import { RequestError } from "../utils/RequestError.js";
import {
  assertNotSuspended,
  assertParticipant,
  assertReachable,
} from "./guards.js";

function assertWithinRateLimit(checks, batchedCount, now) {
  const { count, windowMs } = RATE_LIMITS.messages;
  if (checks.recent_count + batchedCount < count) return;
  const elapsedMs = now - (checks.oldest_recent_at ?? now);
  throw new RequestError("rate_limited", {
    retry_after_ms: windowMs - elapsedMs,
  });
}

function assertValidContent(entry, checks, batchedMessages) {
  const { photo_path, reply_to_message_id } = entry;
  const isPhotoBatched = batchedMessages.some(
    (message) => message.photo_path === photo_path
  );
  if (photo_path && (!checks.is_photo_attachable || isPhotoBatched)) {
    throw new RequestError("invalid_request", {
      message: "photo_path must name an unattached upload of the sender",
      field: "photo_path",
    });
  }
  if (reply_to_message_id && !checks.is_original_visible) {
    throw new RequestError("invalid_request", {
      message:
        "reply_to_message_id must name a visible message in the same conversation",
      field: "reply_to_message_id",
    });
  }
  if (checks.has_filtered_term)
    throw new RequestError("filtered_content", { field: "body" });
}

/**
 * Applies the posting rules to `entry`, counting the batch's earlier
 * `newMessages`, and appends it to them unless it is a repeat. Returns the
 * message id, or throws the refusal. `checks` is a row of selectSendChecks.
 */
export function acceptEntry(
  { conversation, users, newMessages, now },
  entry,
  checks
) {
  const { sender_id, client_id } = entry;
  if (!checks.has_session) throw new RequestError("unauthorized");
  assertParticipant(conversation, sender_id);

  const batchedMessages = newMessages.filter(
    (message) => message.sender_id === sender_id
  );
  const repeatedMessageId =
    checks.stored_message_id ??
    batchedMessages.find((message) => message.client_id === client_id)?.id;
  if (repeatedMessageId) return repeatedMessageId;

  assertNotSuspended(users.get(sender_id), now);
  if (conversation.kind === "dm") {
    const { member_a, member_b } = conversation;
    const recipient = users.get(member_a === sender_id ? member_b : member_a);
    assertReachable({
      recipient,
      thread: conversation,
      hasBlock: checks.has_block,
    });
  }
  assertWithinRateLimit(checks, batchedMessages.length, now);
  assertValidContent(entry, checks, batchedMessages);

  const id = randomUUID();
  newMessages.push({ ...entry, id });
  return id;
}
