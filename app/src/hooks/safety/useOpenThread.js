import { useMutation, useQueryClient } from "@tanstack/react-query";

import { queryKeys, useApi } from "../runtime/index.js";

/** Returns the mutation that resolves a member id with that thread's Conversation. */
export function useOpenThread() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.conversations.createThread,
    onSuccess: (conversation) =>
      queryClient.setQueryData(
        queryKeys.conversation(conversation.id),
        conversation
      ),
  });
}
