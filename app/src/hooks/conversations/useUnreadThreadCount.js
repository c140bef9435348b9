import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "../runtime/index.js";

const countUnreadThreads = (threads) =>
  threads.filter((thread) => thread.unread_count > 0).length;

/** Returns the number of threads with unread messages. */
export function useUnreadThreadCount() {
  const { data = 0 } = useQuery({
    queryKey: queryKeys.threads,
    select: countUnreadThreads,
  });
  return data;
}
