import {
  countCodePoints,
  MAX_MESSAGE_LENGTH,
  normalizeText,
} from "@porchside/common";

import { isTransientError } from "../../services/api/ApiError.js";
import { createId } from "../../utils/data/createId.js";

/** A refused enqueue: `blank_message`, `message_too_long`, `queue_full` or `storage_failed`. */
export class EnqueueError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "EnqueueError";
    this.code = code;
  }
}

/** Returns a waiting queue entry for `draft`, or throws an EnqueueError. */
export function createEntry(conversationId, draft) {
  const {
    text = "",
    photo = null,
    reply_to_message_id = null,
    is_sensitive = false,
  } = draft;
  const body = normalizeText(text);
  if (!body && !photo) {
    throw new EnqueueError("blank_message", "text is blank and photo is null");
  }
  if (countCodePoints(body) > MAX_MESSAGE_LENGTH) {
    throw new EnqueueError(
      "message_too_long",
      `text exceeds ${MAX_MESSAGE_LENGTH} code points`
    );
  }
  return {
    client_id: createId(),
    conversation_id: conversationId,
    created_at: new Date().toISOString(),
    body,
    photo,
    photo_path: null,
    reply_to_message_id,
    is_sensitive,
    ...WAITING_FIELDS,
  };
}

export const WAITING_FIELDS = {
  status: "waiting",
  upload_progress: null,
  error: null,
};

/** Returns the entry fields after `error`: "failed" if a retry may succeed, otherwise "rejected". */
export function getFailureFields(error) {
  const { code, message, field } = error;
  const isRecoverable = isTransientError(error) || code === "rate_limited";
  return {
    status: isRecoverable ? "failed" : "rejected",
    upload_progress: null,
    error: { code, message, field },
  };
}
