import { StyleSheet, View } from "react-native";

import { RADII, SPACING, useTheme } from "#styles";

import { Icon } from "./Icon.jsx";
import { Text } from "./Text.jsx";

/** A status pill. `tone` is accent, danger, info, warning or success. */
export function Tag({ label, icon, tone = "accent", style }) {
  const { tones, outline } = useTheme();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: tones[tone].surface },
        outline,
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
