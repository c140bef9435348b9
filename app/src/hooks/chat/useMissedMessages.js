import { useState } from "react";
import { selectUnreadMessages } from "#utils";
import { useIsAppActive } from "../runtime/useIsAppActive.js";

const createVisit = (conversation, isAppActive) => ({
  isAppActive,
  cursor: conversation.read_sequence_number,
  unreadCount: conversation.unread_count,
  startedAt: new Date().toISOString(),
});

/**
 * Returns the read `cursor` and the `count` of unread `messages` at the latest
 * opening of the chat, or return to the app, that had any. Without one, `cursor`
 * is Infinity.
 */
export function useMissedMessages(conversation, messages, viewerId) {
  const isAppActive = useIsAppActive();
  const [visit, setVisit] = useState(() =>
    createVisit(conversation, isAppActive)
  );
  const [missed, setMissed] = useState({ cursor: Infinity, count: 0 });
  if (visit.isAppActive !== isAppActive)
    setVisit(createVisit(conversation, isAppActive));

  // After time in the background, `unread_count` is outdated until catch-up ends.
  const count = Math.max(
    visit.unreadCount,
    selectUnreadMessages(messages, visit.cursor, viewerId).filter(
      (message) => message.created_at < visit.startedAt
    ).length
  );
  if (count > (visit.cursor === missed.cursor ? missed.count : 0)) {
    setMissed({ cursor: visit.cursor, count });
  }
  return missed;
}
