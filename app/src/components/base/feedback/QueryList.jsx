import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "#styles";

import { QueryState } from "./QueryState.jsx";
import { SkeletonList } from "./SkeletonList.jsx";
import { ScrollContent } from "../layout/ScrollContent.jsx";

/** A FlatList of `items`, or the loading, `empty`, error or offline state of `query`. */
export function QueryList({
  query,
  items = query.data,
  skeleton = <SkeletonList />,
  empty,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  if (!items?.length) {
    return (
      <ScrollContent>
        <QueryState query={query} skeleton={skeleton} empty={empty} isEmpty />
      </ScrollContent>
    );
  }
  return (
    <FlatList
      data={items}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
