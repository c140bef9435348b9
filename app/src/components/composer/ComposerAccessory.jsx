import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, useTheme } from "#styles";

import { IconButton } from "../base/index.js";

/** A tinted row above the composer's input, with a close button for `onDismiss`. */
export function ComposerAccessory({
  tone = "accent",
  leading,
  dismissLabel,
  onDismiss,
  children,
}) {
  const { tones, outline } = useTheme();
  return (
    <View
      style={[styles.row, { backgroundColor: tones[tone].surface }, outline]}
    >
      {leading}
      <View style={styles.content}>{children}</View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={dismissLabel}
          color={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 3,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  content: { flex: 1, marginLeft: SPACING.md },
});
