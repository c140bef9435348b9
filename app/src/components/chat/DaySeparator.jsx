import { StyleSheet } from "react-native";
import { SPACING } from "#styles";
import { formatDay } from "#utils";
import { Text } from "../base/index.js";

/** The heading above the first message of the day of `timestamp`. */
export function DaySeparator({ timestamp }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="semibold"
      color="textMuted"
      align="center"
      style={styles.heading}
    >
      {formatDay(timestamp)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
