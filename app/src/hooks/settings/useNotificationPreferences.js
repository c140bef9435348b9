import { useQuery } from "@tanstack/react-query";

import { queryKeys, useRuntime } from "../runtime/index.js";
import { useOptimisticSettings } from "./useOptimisticSettings.js";

/** Returns `{query, preferences, setPreference(target, isEnabled)}`. */
export function useNotificationPreferences() {
  const { api, queryClient } = useRuntime();
  const queryKey = queryKeys.notificationPreferences;
  const query = useQuery({
    queryKey,
    queryFn: () => api.notifications.getPreferences(),
    meta: { persist: true },
  });
  const [preferences, setPreference] = useOptimisticSettings({
    scopeId: "notificationPreferences",
    savedValues: query.data,
    async saveValue(target, isEnabled) {
      const saved = await api.notifications.setPreference(target, isEnabled);
      // A fetch in progress may have read the previous value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, saved);
    },
  });
  return { query, preferences, setPreference };
}
