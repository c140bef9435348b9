import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "#styles";

import { ErrorState } from "./ErrorState.jsx";
import { OfflineState } from "./OfflineState.jsx";
import { SkeletonList } from "./SkeletonList.jsx";

/**
 * Renders the state of a react-query `query`: `children(data)`, the `empty`
 * element, offline, error or the `skeleton` element. Cached data wins over a
 * failure. `isEmpty` defaults to `data` being an empty array.
 */
export function QueryState({
  query,
  skeleton,
  empty,
  isEmpty = query.data?.length === 0,
  children,
}) {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  );
  if (query.data !== undefined) {
    return isEmpty && empty ? empty : children(query.data);
  }
  if (!isOnline) return <OfflineState />;
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonList style={styles.skeleton} />;
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
