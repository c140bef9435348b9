import { FORMER_MEMBER, SECOND_MS } from "@porchside/common";

import {
  combineCleanups,
  createThrottle,
  createTimer,
} from "../../utils/data/tasks.js";
import { createSummaryQueries } from "./createSummaryQueries.js";
import {
  addMessage,
  advanceReadCursor,
  getConversationId,
} from "./summaries.js";

const MIN_REFRESH_INTERVAL_MS = SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Keeps previews and unread counts current, and refetches them only when an event is not enough. */
export function createLists(context) {
  const { stores, memberStorage, connection, changeLog, unsentThreads } =
    context;
  const queries = createSummaryQueries(context, applyLocalState);
  const refreshThrottle = createThrottle(
    refreshSummaries,
    MIN_REFRESH_INTERVAL_MS
  );
  const scheduleRefresh = refreshThrottle.scheduleCall;
  const retryTimer = createTimer(refreshSummaries);
  const cancelRefresh = combineCleanups([
    refreshThrottle.cancelCall,
    retryTimer.cancelCall,
  ]);
  // Conversations whose unread count needs a refetch once their cursor is sent.
  const partlyReadIds = new Set();

  function applyChanges(summary) {
    const message =
      summary.last_message && changeLog.applyChanges(summary.last_message);
    return message === summary.last_message
      ? summary
      : { ...summary, last_message: message };
  }

  const getUnsentCursor = (conversationId) =>
    stores.readCursors.getState()[conversationId] ?? 0;

  function applyLocalState(summary) {
    const id = getConversationId(summary);
    return applyChanges(
      advanceReadCursor(summary, getUnsentCursor(id), () =>
        partlyReadIds.add(id)
      )
    );
  }

  /** Refetches all summaries, and repeats after a failure while connected. */
  async function refreshSummaries() {
    cancelRefresh();
    try {
      await queries.refetchSummaries();
    } catch {
      if (connection.isConnected()) retryTimer.scheduleCall(RETRY_DELAY_MS);
    }
    await memberStorage.flushWrites();
  }

  const updateAll = (update) =>
    queries.updateSummaries(update, scheduleRefresh);

  function updateSummary(conversationId, update) {
    updateAll((summary, markStale) =>
      getConversationId(summary) === conversationId
        ? update(summary, markStale)
        : summary
    );
  }

  function applyQueueChange() {
    updateAll((summary) =>
      summary.is_placeholder
        ? unsentThreads.createPlaceholder(summary.id)
        : summary
    );
    queries.updateLocalRows();
  }

  return {
    start: () =>
      combineCleanups([
        unsentThreads.subscribeToChanges(applyQueueChange),
        cancelRefresh,
      ]),
    refreshSummaries,
    scheduleRefresh,
    findConversation: queries.findConversation,

    applyNewMessage(receivedMessage) {
      const message = changeLog.applyChanges(receivedMessage);
      if (!message) return;
      const isOwn = message.sender.id === stores.session.getState().user.id;
      const conversation = queries.findConversation(message.conversation_id);
      if (!conversation || conversation.is_local) scheduleRefresh();
      updateSummary(message.conversation_id, (summary, markStale) =>
        addMessage(summary, { message, isOwn }, markStale)
      );
    },

    /** Applies the recorded removal, hide or deletion of `messageId`. */
    applyRemoval(conversationId, messageId) {
      updateSummary(conversationId, (summary, markStale) => {
        if (summary.unread_count > 0 || summary.last_message?.id === messageId)
          markStale();
        return applyChanges(summary);
      });
    },

    applyUnsentCursor: (conversationId) =>
      updateSummary(conversationId, applyLocalState),

    /** Applies a read cursor that the server has stored. */
    confirmReadCursor(conversationId, sequenceNumber) {
      updateSummary(conversationId, (summary) =>
        advanceReadCursor(summary, sequenceNumber, scheduleRefresh)
      );
      const hasNewerCursor = getUnsentCursor(conversationId) > sequenceNumber;
      if (!hasNewerCursor && partlyReadIds.delete(conversationId))
        scheduleRefresh();
    },

    applyBlock(memberId) {
      updateAll((summary) =>
        summary.member?.id === memberId
          ? unsentThreads.createPlaceholder(summary.id)
          : applyChanges(summary)
      );
      queries.updateLocalRows();
    },

    applyAccountDeletion({ member_id, has_erased_messages }) {
      updateAll((summary) =>
        applyChanges(
          summary.member?.id === member_id
            ? { ...summary, member: FORMER_MEMBER, is_read_only: true }
            : summary
        )
      );
      if (has_erased_messages) scheduleRefresh();
    },

    /** Refetches when catch-up found a `lastMessage` that the preview does not show. */
    verifyPreview(conversationId, lastMessage) {
      const preview = queries.findConversation(conversationId)?.last_message;
      const isCurrent =
        preview?.id === lastMessage?.id &&
        preview?.status === lastMessage?.status &&
        preview?.sender.id === lastMessage?.sender.id;
      if (!isCurrent) scheduleRefresh();
    },
  };
}
