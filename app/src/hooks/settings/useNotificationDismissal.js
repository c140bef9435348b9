import { useEffect, useRef } from "react";

import { getConversationId } from "../../sync/conversations/summaries.js";
import { useRooms, useServices, useThreads } from "../runtime/index.js";
import { useVisibleConversationId } from "./useVisibleConversationId.js";

// A zero count alone is insufficient: a stored list can predate the notification.
function hasBecomeRead(previousSummary, summary) {
  return (
    summary.unread_count === 0 &&
    (previousSummary.unread_count > 0 ||
      previousSummary.read_sequence_number < summary.read_sequence_number)
  );
}

/** Dismisses a conversation's notifications when it is opened, or read on any device. */
export function useNotificationDismissal() {
  const { notifications } = useServices();
  const visibleConversationId = useVisibleConversationId();
  const rooms = useRooms().data;
  const threads = useThreads().data;
  const summaryByIdRef = useRef(new Map());

  useEffect(() => {
    if (visibleConversationId) {
      notifications.dismissNotifications(visibleConversationId);
    }
  }, [notifications, visibleConversationId]);

  useEffect(() => {
    for (const summary of [...(rooms ?? []), ...(threads ?? [])]) {
      const conversationId = getConversationId(summary);
      const previousSummary = summaryByIdRef.current.get(conversationId);
      summaryByIdRef.current.set(conversationId, summary);
      if (previousSummary && hasBecomeRead(previousSummary, summary)) {
        notifications.dismissNotifications(conversationId);
      }
    }
  }, [notifications, rooms, threads]);
}
