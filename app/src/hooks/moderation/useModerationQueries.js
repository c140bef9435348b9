import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { convertNotFoundToNull } from "../../services/api/ApiError.js";
import { queryKeys, useApi, useCurrentUser } from "../runtime/index.js";

const selectActions = ({ pages }) => pages.flatMap(({ actions }) => actions);

/** Returns true while the user is a moderator who is not suspended. */
export function useCanModerate() {
  const user = useCurrentUser();
  return user?.role === "moderator" && user.status === "active";
}

/** Returns the live query of `{queue_items, open_count, oldest_reported_at}`. */
export function useModerationQueue() {
  return useQuery({
    queryKey: queryKeys.moderationQueue,
    queryFn: useApi().moderation.getQueue,
    enabled: useCanModerate(),
  });
}

/** Returns the live QueueItem of `messageId`, or undefined when it is not listed. */
export function useQueueItem(messageId) {
  const { data } = useModerationQueue();
  return data?.queue_items.find(({ message }) => message.id === messageId);
}

/** Returns the live query of the messages around `messageId`; null without an open report. */
export function useReportContext(messageId) {
  const { moderation } = useApi();
  return useQuery({
    queryKey: queryKeys.moderationContext(messageId),
    queryFn: () =>
      moderation.getContext(messageId).catch(convertNotFoundToNull),
    // Direct messages leave memory as soon as the screen closes.
    gcTime: 0,
  });
}

/** Returns the live, paged query of the audit log. Its data is one Action array. */
export function useAuditLog() {
  const { moderation } = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.moderationActions,
    queryFn: ({ pageParam }) => moderation.getActions(pageParam),
    initialPageParam: null,
    getNextPageParam: ({ actions, has_more }) =>
      has_more ? actions.at(-1).id : null,
    select: selectActions,
  });
}

/** Returns the live query of the suspensions in force. */
export function useSuspensions() {
  return useQuery({
    queryKey: queryKeys.moderationSuspensions,
    queryFn: useApi().moderation.getSuspensions,
  });
}
