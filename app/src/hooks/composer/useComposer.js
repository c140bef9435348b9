import {
  countCodePoints,
  MAX_MESSAGE_LENGTH,
  MAX_QUEUED_MESSAGES,
  normalizeText,
} from "@porchside/common";
import { useState } from "react";

import {
  useDraft,
  useHasDraft,
  useRuntime,
  useUnsentCount,
} from "../runtime/index.js";

/** Returns a conversation's draft, its actions and the `error` of the latest pick or send. */
export function useComposer(conversationId) {
  const { drafts, services } = useRuntime();
  const draft = useDraft(conversationId);
  const hasContent = useHasDraft(conversationId);
  const isQueueFull = useUnsentCount() >= MAX_QUEUED_MESSAGES;
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const [error, setError] = useState(null);
  if (error?.code === "queue_full" && !isQueueFull) setError(null);

  const length = countCodePoints(normalizeText(draft.text));
  const updateDraft = (fields) => drafts.updateDraft(conversationId, fields);
  const clearError = () => setError(null);

  async function pickPhoto() {
    clearError();
    setIsPickingPhoto(true);
    const photo = await services.photos.pickPhoto().catch(setError);
    if (photo) updateDraft({ photo });
    setIsPickingPhoto(false);
  }

  function sendDraft() {
    clearError();
    drafts.sendDraft(conversationId).catch(setError);
  }

  return {
    draft,
    length,
    error,
    hasContent,
    isPickingPhoto,
    photoUri: draft.photo && services.photos.resolveUri(draft.photo.uri),
    canSend: hasContent && length <= MAX_MESSAGE_LENGTH && !isPickingPhoto,
    updateDraft,
    pickPhoto,
    sendDraft,
    clearError,
  };
}
