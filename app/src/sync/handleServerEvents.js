import { EVENTS } from "@porchside/common";

import { queryKeys } from "../services/api/queryKeys.js";
import { combineCleanups } from "../utils/data/tasks.js";

/** Routes each server event to its module. Returns the function that stops it. */
export function handleServerEvents(context) {
  const { queryClient, session, connection } = context;
  const { windowCache, history, receiver, lists, blocks } = context;

  const invalidateQueries = (queryKey) =>
    queryClient.invalidateQueries({ queryKey });

  function catchUpIfRetained(conversationId) {
    if (windowCache.isRetained(conversationId)) history.catchUp(conversationId);
  }

  const createWithdrawalHandler = (status) => (change) => {
    receiver.receiveStatus({ ...change, status });
    // A message that was hidden has no row to turn into the placeholder.
    const hasRow = windowCache
      .getWindow(change.conversation_id)
      ?.messages.some(({ id }) => id === change.message_id);
    if (!hasRow) catchUpIfRetained(change.conversation_id);
  };

  const handlers = {
    [EVENTS.messageNew]: receiver.receiveMessage,
    [EVENTS.messageRestored](message) {
      receiver.receiveRestoration(message);
      // The event carries neither the viewer's own reactions nor the report mark.
      catchUpIfRetained(message.conversation_id);
    },
    [EVENTS.messageRemoved]: createWithdrawalHandler("removed"),
    [EVENTS.messageHidden]: (change) =>
      receiver.receiveStatus({ ...change, status: "hidden" }),
    [EVENTS.messageDeleted]: createWithdrawalHandler("deleted"),
    [EVENTS.reactionChanged]: receiver.receiveReactions,
    [EVENTS.conversationRead]: ({ conversation_id, sequence_number }) =>
      lists.confirmReadCursor(conversation_id, sequence_number),
    [EVENTS.blocksChanged]: ({ member_id, is_blocked }) =>
      blocks.applyBlockChange(member_id, is_blocked),
    [EVENTS.memberDeleted](deletion) {
      receiver.receiveAccountDeletion(deletion);
      invalidateQueries(queryKeys.member(deletion.member_id));
      invalidateQueries(queryKeys.blockedMembers);
    },
    [EVENTS.userChanged]: ({ user }) => session.setUser(user),
    [EVENTS.noticeNew]: () => invalidateQueries(queryKeys.notices),
    [EVENTS.moderationChanged]: () => invalidateQueries(queryKeys.moderation),
  };

  return combineCleanups(
    Object.entries(handlers).map(([eventName, handler]) =>
      connection.subscribeToEvent(eventName, handler)
    )
  );
}
