import { selectStoredEntries } from "./createMemberStorage.js";

const KEY_PREFIX = "query.";

/**
 * Restores stored queries as stale data, and stores each query that has
 * `meta.persist`: true, or a function that selects the data to store.
 * Returns the function that stops it.
 */
export function persistQueries({ queryClient, memberStorage }, storedValues) {
  for (const [, { queryKey, data }] of selectStoredEntries(
    storedValues,
    KEY_PREFIX
  )) {
    queryClient.setQueryDefaults(queryKey, {
      ...queryClient.getQueryDefaults(queryKey),
      gcTime: Infinity,
    });
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    const persist = query.meta?.persist;
    if (!persist || action?.type !== "success") return;
    memberStorage.scheduleWrite(KEY_PREFIX + query.queryHash, () => ({
      queryKey: query.queryKey,
      data: persist === true ? query.state.data : persist(query.state.data),
    }));
  });
}
