import { isBlankText, normalizeText } from "@porchside/common";

import { omitKey } from "../../utils/data/collections.js";
import { ignoreError } from "../../utils/data/tasks.js";
import { selectStoredEntries } from "../storage/createMemberStorage.js";

const KEY_PREFIX = "draft.";

export const EMPTY_DRAFT = {
  text: "",
  photo: null,
  reply_to_message_id: null,
  is_sensitive: false,
  updated_at: null,
};

/** Returns true when `draft` has visible text or a photo. */
export function hasDraftContent(draft) {
  return draft.photo !== null || !isBlankText(draft.text);
}

function isEntrySource(draft, entry) {
  return (
    entry.body === normalizeText(draft.text) &&
    entry.photo?.uri === draft.photo?.uri &&
    entry.created_at >= draft.updated_at
  );
}

/** The composer state of each conversation. Only a draft with content is stored. */
export function createDrafts({ services, stores, memberStorage, sendQueue }) {
  const store = stores.drafts;

  const getDraft = (conversationId) =>
    store.getState()[conversationId] ?? EMPTY_DRAFT;
  const removeDraft = (conversationId) =>
    store.setState(omitKey(store.getState(), conversationId), true);

  function saveDraft(conversationId) {
    const draft = getDraft(conversationId);
    return memberStorage
      .writeValue(
        KEY_PREFIX + conversationId,
        hasDraftContent(draft) ? draft : undefined
      )
      .catch(ignoreError);
  }

  /** Merges `fields` into the draft. */
  async function updateDraft(conversationId, fields) {
    if (!stores.session.getState().user) {
      // The session can end while the photo picker is open.
      if (fields.photo)
        await services.photos.deletePhoto(fields.photo.uri).catch(ignoreError);
      return;
    }
    const updated_at = new Date().toISOString();
    store.setState({
      [conversationId]: { ...getDraft(conversationId), ...fields, updated_at },
    });
    await saveDraft(conversationId);
  }

  return {
    updateDraft,

    restoreDrafts(storedValues) {
      const drafts = selectStoredEntries(storedValues, KEY_PREFIX);
      store.setState(Object.fromEntries(drafts), true);
      // A crash between the two writes of sendDraft leaves the draft of a queued message.
      for (const entry of storedValues.sendQueue ?? []) {
        if (!isEntrySource(getDraft(entry.conversation_id), entry)) continue;
        removeDraft(entry.conversation_id);
        saveDraft(entry.conversation_id);
      }
    },

    discardBlankDraft(conversationId) {
      if (!hasDraftContent(getDraft(conversationId)))
        removeDraft(conversationId);
    },

    /** Moves the draft to the send queue. Keeps it and rejects when the queue refuses. */
    async sendDraft(conversationId) {
      const draft = getDraft(conversationId);
      if (!hasDraftContent(draft)) return;
      // A second tap finds no draft, and the stored copy stays until the queue is stored.
      removeDraft(conversationId);
      try {
        await sendQueue.enqueueMessage(conversationId, draft);
      } catch (error) {
        const text = draft.text + getDraft(conversationId).text;
        await updateDraft(conversationId, { ...draft, text });
        throw error;
      }
      await saveDraft(conversationId);
    },
  };
}
