import { useStore } from "zustand";

import { useRuntime } from "../runtime/index.js";

/** Returns the id of the conversation that is open in the foreground, or null. */
export function useVisibleConversationId() {
  const { device, messages } = useRuntime().stores;
  const isForeground = useStore(device, (state) => state.isForeground);
  const conversationId = useStore(
    messages,
    (state) => state.openConversationId
  );
  return isForeground ? conversationId : null;
}
