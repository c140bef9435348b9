import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "../runtime/index.js";

// An older page loads once the viewport is within this many rows of the start.
const PREFETCH_ROW_COUNT = 10;

/**
 * Reports what the FlashList `listRef` shows of `messageWindow` to catch-up,
 * paging and the read cursor. The list starts at `messages[firstIndex]`. Call
 * `reportViewport` after each scroll and layout.
 */
export function useViewportReporting(
  listRef,
  { conversationId, messageWindow, firstIndex, isAtLatest }
) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useStore(
    runtime.stores.device,
    (device) => device.isForeground
  );
  const [seenSequenceNumber, setSeenSequenceNumber] = useState(0);
  const [isAtStart, setIsAtStart] = useState(false);

  useEffect(() => {
    if (isFocused && isForeground) {
      runtime.conversations.markRead(conversationId, seenSequenceNumber);
    }
  }, [runtime, conversationId, isFocused, isForeground, seenSequenceNumber]);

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
    const newestSequenceNumber = getSequenceNumber(firstIndex + endIndex);
    if (newestSequenceNumber > seenSequenceNumber) {
      setSeenSequenceNumber(newestSequenceNumber);
    }
  }

  return { isAtStart, seenSequenceNumber, reportViewport };
}
