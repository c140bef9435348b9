import { mapMessages, upsertMessage } from "./messageWindow.js";

/** Applies a message or a change to every copy on the device: windows, quotes, lists and storage. */
export function createReceiver(context) {
  const { memberStorage, changeLog, windowCache, lists, sendQueue } = context;

  function applyChangesToWindow(conversationId) {
    windowCache.updateWindow(conversationId, (window) =>
      mapMessages(window, changeLog.applyChanges)
    );
  }

  function storeMessage(message) {
    const current = changeLog.applyChanges(message);
    if (!current) return;
    windowCache.updateWindow(message.conversation_id, (window) =>
      upsertMessage(window, current)
    );
  }

  function purgeMessage({ conversation_id, message_id }) {
    applyChangesToWindow(conversation_id);
    lists.applyRemoval(conversation_id, message_id);
    return memberStorage.flushWrites();
  }

  function purgeMember() {
    windowCache.getConversationIds().forEach(applyChangesToWindow);
    return memberStorage.flushWrites();
  }

  return {
    receiveMessage(message) {
      storeMessage(message);
      // A new thread stays listed only if it has a preview before its entry ends.
      lists.applyNewMessage(message);
      sendQueue.confirmDelivery(message);
    },

    receiveRestoration(message) {
      const { id, revision } = message;
      changeLog.recordStatus({ message_id: id, revision, status: "visible" });
      storeMessage(message);
      lists.scheduleRefresh();
    },

    /** Applies a removal, a hide or a deletion. */
    receiveStatus(change) {
      changeLog.recordStatus(change);
      return purgeMessage(change);
    },

    receiveOwnDeletion({ id, conversation_id }) {
      changeLog.recordOwnDeletion(id);
      return purgeMessage({ conversation_id, message_id: id });
    },

    receiveReactions(change) {
      changeLog.recordReactions(change);
      applyChangesToWindow(change.conversation_id);
    },

    receiveBlock(memberId) {
      changeLog.recordBlock(memberId);
      lists.applyBlock(memberId);
      return purgeMember();
    },

    receiveAccountDeletion(deletion) {
      changeLog.recordAccountDeletion(deletion);
      lists.applyAccountDeletion(deletion);
      return purgeMember();
    },
  };
}
