import { EVENTS } from "@porchside/common";

import { queryKeys } from "../services/api/queryKeys.js";
import { combineCleanups } from "../utils/data/tasks.js";

/** Routes each server event to its module. Returns the function that stops it. */
export function handleServerEvents(context) {
  const { queryClient, session, connection } = context;
  const { windowCache, history, receiver, lists, blocks } = context;

  const invalidateQueries = (queryKey) =>
    queryClient.invalidateQueries({ queryKey });
  const createStatusHandler = (status) => (change) =>
    receiver.receiveStatus({ ...change, status });

  const handlers = {
    [EVENTS.messageNew]: receiver.receiveMessage,
    [EVENTS.messageRestored](message) {
      receiver.receiveRestoration(message);
      // The event carries neither the viewer's own reactions nor the report mark.
      if (windowCache.isRetained(message.conversation_id)) {
        history.catchUp(message.conversation_id);
      }
    },
    [EVENTS.messageRemoved]: createStatusHandler("removed"),
    [EVENTS.messageHidden]: createStatusHandler("hidden"),
    [EVENTS.messageDeleted]: createStatusHandler("deleted"),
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
