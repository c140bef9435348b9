import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "../../services/api/queryKeys.js";
import { useRuntime } from "./useRuntime.js";

/** Returns the live, persisted query of the Room list. */
export function useRooms() {
  return useQuery({ queryKey: queryKeys.rooms });
}

/** Returns the live, persisted query of the threads, latest first. */
export function useThreads() {
  return useQuery({ queryKey: queryKeys.threads });
}

/** Returns the live query of one Conversation. Its data is null when inaccessible. */
export function useConversation(conversationId) {
  const { conversations } = useRuntime();
  return useQuery({
    queryKey: queryKeys.conversation(conversationId),
    initialData: () => conversations.findConversation(conversationId),
    staleTime: 0,
  });
}
