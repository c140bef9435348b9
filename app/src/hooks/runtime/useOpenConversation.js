import { useEffect } from "react";

import { useRuntime } from "./useRuntime.js";

/** While `isFocused`, makes `conversationId` the open conversation and keeps it caught up. */
export function useOpenConversation(conversationId, isFocused) {
  const { conversations } = useRuntime();
  useEffect(
    () =>
      isFocused ? conversations.openConversation(conversationId) : undefined,
    [conversations, conversationId, isFocused]
  );
}
