import { omitKey } from "../../utils/data/collections.js";
import { createCoalescer, createKeyedMutex } from "../../utils/data/tasks.js";
import { mapMessages } from "./messageWindow.js";
import { applyPendingReactions } from "./pendingReactions.js";

/**
 * What a member does to a stored message. Unconfirmed reactions are kept apart
 * from the rows, so events apply beneath them and a rollback only drops them.
 */
export function createMessageActions({ api, stores, windowCache, receiver }) {
  const store = stores.messages;
  const runExclusive = createKeyedMutex();
  const runCoalesced = createCoalescer();

  const getPendingReaction = (messageId, emoji) =>
    store.getState().pendingReactions[messageId]?.[emoji];

  function updatePendingReactions(messageId, update) {
    store.setState(({ pendingReactions }) => {
      const reactions = update(pendingReactions[messageId]);
      return {
        pendingReactions:
          Object.keys(reactions).length > 0
            ? { ...pendingReactions, [messageId]: reactions }
            : omitKey(pendingReactions, messageId),
      };
    });
  }

  function updateRow({ id, conversation_id }, update) {
    windowCache.updateWindow(conversation_id, (window) =>
      mapMessages(window, (row) => (row.id === id ? update(row) : row))
    );
  }

  async function sendPendingReaction(messageId, emoji) {
    const isActive = getPendingReaction(messageId, emoji);
    if (isActive === undefined) return;
    try {
      const { addReaction, removeReaction } = api.messages;
      const message = await (isActive ? addReaction : removeReaction)(
        messageId,
        emoji
      );
      const { conversation_id, revision, reaction_counts, viewer_reactions } =
        message;
      receiver.receiveReactions({
        message_id: messageId,
        conversation_id,
        revision,
        reaction_counts,
        viewer_reactions,
      });
      // Another member's newer event outranks the response but lacks this field.
      updateRow(message, (row) =>
        row.status === "visible" ? { ...row, viewer_reactions } : row
      );
    } finally {
      if (getPendingReaction(messageId, emoji) === isActive) {
        updatePendingReactions(messageId, (reactions) =>
          omitKey(reactions, emoji)
        );
      }
    }
  }

  return {
    /** Shows the change at once. Rolls back and rejects when the server refuses it. */
    toggleReaction(message, emoji) {
      const { id, conversation_id } = message;
      const rows = windowCache.getWindow(conversation_id)?.messages ?? [];
      const shownMessage = applyPendingReactions(
        rows.findLast((row) => row.id === id) ?? message,
        store.getState().pendingReactions
      );
      const isActive = !shownMessage.viewer_reactions.includes(emoji);
      updatePendingReactions(id, (reactions) => ({
        ...reactions,
        [emoji]: isActive,
      }));
      return runCoalesced(`${id}/${emoji}`, () =>
        runExclusive(id, () => sendPendingReaction(id, emoji))
      );
    },

    async deleteMessage(message) {
      await api.messages.deleteMessage(message.id);
      await receiver.receiveOwnDeletion(message);
    },

    /** Reports `message` and marks it. A repeat after a lost response also succeeds. */
    async reportMessage(message, report) {
      try {
        await api.reports.reportMessage(message.id, report);
      } catch (error) {
        if (error.code !== "already_reported") throw error;
      }
      updateRow(message, (row) => ({ ...row, viewer_has_reported: true }));
    },
  };
}
