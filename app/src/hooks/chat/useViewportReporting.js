import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useRuntime } from "../runtime/index.js";
import { useIsAppActive } from "../runtime/useIsAppActive.js";

// An older page loads once the viewport is within this many rows of the start.
const PREFETCH_ROW_COUNT = 10;

/**
 * Reports what the FlashList `listRef` shows of `messageWindow` to catch-up,
 * paging, the read cursor and `onChange`. Call `reportViewport` after each scroll
 * and layout. `anchorId` is the message last seen at the very start of the list.
 */
export function useViewportReporting(
  listRef,
  { conversationId, messageWindow, isAtLatest, onChange }
) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [seenSequenceNumber, setSeenSequenceNumber] = useState(0);
  const [isAtStart, setIsAtStart] = useState(false);
  const [anchorId, setAnchorId] = useState(null);

  useEffect(() => {
    if (isFocused && isAppActive) {
      runtime.conversations.markRead(conversationId, seenSequenceNumber);
    }
  }, [runtime, conversationId, isFocused, isAppActive, seenSequenceNumber]);

  function reportViewport() {
    const { messages, olderError } = messageWindow;
    if (!listRef.current || messages.length === 0) return;
    const getSequenceNumber = (index) =>
      (messages[Math.max(0, index)] ?? messages.at(-1)).sequence_number;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // The range is empty while estimated heights are replaced by measured ones.
    if (endIndex < startIndex) return;

    // The margin stops catch-up from discarding a page that was just prefetched.
    runtime.messages.setViewport(conversationId, {
      oldestSequenceNumber: getSequenceNumber(startIndex - PREFETCH_ROW_COUNT),
      isAtLatest,
    });
    if (startIndex < PREFETCH_ROW_COUNT && !olderError) {
      runtime.messages.loadOlderMessages(conversationId);
    }
    if ((startIndex === 0) !== isAtStart) setIsAtStart(!isAtStart);
    if (startIndex === 0 && messages[0].id !== anchorId) {
      setAnchorId(messages[0].id);
    }
    onChange({
      oldestSequenceNumber: getSequenceNumber(startIndex),
      isSettled: !isAtLatest || endIndex >= messages.length - 1,
    });
    const newestSequenceNumber = getSequenceNumber(endIndex);
    if (newestSequenceNumber > seenSequenceNumber) {
      setSeenSequenceNumber(newestSequenceNumber);
    }
  }

  return { anchorId, isAtStart, seenSequenceNumber, reportViewport };
}
