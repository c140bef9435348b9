import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "../runtime/index.js";
import { useCanModerate, useModerationQueue } from "./useModerationQueries.js";

/**
 * Returns the live count on the Reports tab, or 0 for a non-moderator. It is
 * always mounted, so it also clears the moderation cache when access ends.
 */
export function useOpenReportCount() {
  const queryClient = useQueryClient();
  const canModerate = useCanModerate();
  const { data } = useModerationQueue();

  useEffect(() => {
    if (canModerate) return;
    queryClient.resetQueries({ queryKey: queryKeys.moderation });
  }, [canModerate, queryClient]);

  return data?.open_count ?? 0;
}
