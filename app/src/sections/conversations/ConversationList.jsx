import { StyleSheet } from "react-native";

import { QueryList } from "#components";
import { useCurrentTime } from "#hooks";
import { SPACING } from "#styles";

import { ConnectionNotice } from "./ConnectionNotice.jsx";
import { ConversationRow } from "./ConversationRow.jsx";

/** The rooms or threads of `query`, or its loading, `empty`, error or offline state. */
export function ConversationList({ query, empty, contentStyle }) {
  const now = useCurrentTime();
  return (
    <QueryList
      query={query}
      empty={empty}
      renderItem={({ item }) => <ConversationRow summary={item} now={now} />}
      ListHeaderComponent={ConnectionNotice}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: SPACING.lg, paddingTop: 6 },
});
