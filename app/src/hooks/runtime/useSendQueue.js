import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRuntime } from "./useRuntime.js";

/** Returns the send queue entries of a conversation, oldest first. */
export function usePendingMessages(conversationId) {
  return useStore(
    useRuntime().stores.sendQueue,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.conversation_id === conversationId)
    )
  );
}

/** Returns the number of send queue entries in all conversations. */
export function useUnsentCount() {
  return useStore(
    useRuntime().stores.sendQueue,
    ({ entries }) => entries.length
  );
}
