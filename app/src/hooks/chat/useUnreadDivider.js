import { useEffect, useEffectEvent, useState } from "react";
import { selectUnreadMessages } from "#utils";
import { useRuntime } from "../runtime/index.js";
import { useMissedMessages } from "./useMissedMessages.js";

// One jump loads at most this many older messages; a further jump continues.
const MAX_JUMP_MESSAGE_COUNT = 500;

/**
 * Returns the new-messages divider of `messageWindow`, which precedes
 * `firstUnread`. While `isSkipped`, the divider is above the viewport and has not
 * been seen; `jumpToDivider` loads the pages up to it and calls `scrollToIndex`.
 */
export function useUnreadDivider({
  conversation,
  messageWindow,
  viewerId,
  scrollToIndex,
}) {
  const { loadOlderMessages } = useRuntime().messages;
  const { messages, hasOlder, isLoadingOlder, olderError } = messageWindow;
  const missed = useMissedMessages(conversation, messages, viewerId);
  const initialState = {
    missedCursor: missed.cursor,
    cursor: missed.cursor,
    status: "initial",
  };
  const [state, setState] = useState(initialState);
  if (state.missedCursor !== missed.cursor) setState(initialState);
  // `status` is "initial", "skipped" or "dismissed".
  const { cursor, status } = state;
  const updateState = (fields) =>
    setState((current) => ({ ...current, ...fields }));
  // The window length at which the jump in progress stops loading, or null.
  const [jumpLimit, setJumpLimit] = useState(null);

  const isBeforeWindow = hasOlder && messages[0]?.sequence_number > cursor;
  const [firstUnread] = isBeforeWindow
    ? []
    : selectUnreadMessages(messages, cursor, viewerId);
  const isJumping = jumpLimit !== null;
  const needsOlderPage =
    isJumping && isBeforeWindow && !olderError && messages.length < jumpLimit;

  const scrollToDivider = useEffectEvent(() =>
    scrollToIndex(Math.max(0, messages.indexOf(firstUnread)))
  );

  useEffect(() => {
    if (needsOlderPage && !isLoadingOlder) loadOlderMessages(conversation.id);
  }, [
    conversation.id,
    isLoadingOlder,
    loadOlderMessages,
    messages.length,
    needsOlderPage,
  ]);

  useEffect(() => {
    if (isJumping && !needsOlderPage) {
      scrollToDivider().then(() => setJumpLimit(null));
    }
  }, [isJumping, needsOlderPage]);

  return {
    firstUnread,
    unreadCount: missed.count,
    isJumping,
    isSkipped: status === "skipped",
    jumpToDivider() {
      // Also clears the `olderError` of an earlier attempt.
      if (isBeforeWindow) loadOlderMessages(conversation.id);
      setJumpLimit(messages.length + MAX_JUMP_MESSAGE_COUNT);
    },
    moveDivider: (sequenceNumber) =>
      updateState({ cursor: sequenceNumber, status: "dismissed" }),
    /** `isSettled` is false while the list has yet to follow newly added messages. */
    handleViewportChange({ oldestSequenceNumber, isSettled }) {
      if (status === "dismissed") return;
      if (
        isBeforeWindow ||
        firstUnread?.sequence_number < oldestSequenceNumber
      ) {
        if (status === "initial") updateState({ status: "skipped" });
      } else if (isSettled && (firstUnread || status === "skipped")) {
        updateState({ status: "dismissed" });
      }
    },
  };
}
