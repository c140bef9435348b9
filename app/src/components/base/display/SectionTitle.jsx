import { StyleSheet } from "react-native";

import { SPACING } from "#styles";

import { Text } from "./Text.jsx";

/** The heading above a group of cards. */
export function SectionTitle({ children, style }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      weight="semibold"
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
