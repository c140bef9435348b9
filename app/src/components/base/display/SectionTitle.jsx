import { StyleSheet } from "react-native";

import { SPACING } from "#styles";

import { Text } from "./Text.jsx";

/** The heading above a group of cards. */
export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} weight="semibold" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
