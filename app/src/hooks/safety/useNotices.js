import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { isTransientError } from "../../services/api/ApiError.js";
import { queryKeys, useApi } from "../runtime/index.js";

const MAX_RETRY_COUNT = 5;

/**
 * Returns the unread `notices`: support first, then newest first. `isOpen` is
 * false after `markNoticesRead`, and after `postponeNotices`, which leaves them
 * unread until the next notice or app start.
 */
export function useNotices() {
  const api = useApi();
  const [readIds, setReadIds] = useState([]);
  const [postponedIds, setPostponedIds] = useState([]);
  const { data = [] } = useQuery({
    queryKey: queryKeys.notices,
    queryFn: api.notices.getNotices,
  });
  const { mutate } = useMutation({
    mutationFn: (ids) => Promise.all(ids.map(api.notices.markNoticeRead)),
    // Pauses the request while the device is offline.
    networkMode: "online",
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  const unread = data.filter(({ id }) => !readIds.includes(id)).reverse();
  const unreadIds = unread.map(({ id }) => id);

  return {
    notices: [
      ...unread.filter(({ kind }) => kind === "support"),
      ...unread.filter(({ kind }) => kind !== "support"),
    ],
    isOpen: unreadIds.some((id) => !postponedIds.includes(id)),
    postponeNotices: () => setPostponedIds(unreadIds),
    markNoticesRead() {
      setReadIds([...readIds, ...unreadIds]);
      mutate(unreadIds);
    },
  };
}
