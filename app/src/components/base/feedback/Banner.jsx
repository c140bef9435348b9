import { StyleSheet, View } from "react-native";

import { RADII, SPACING, useTheme } from "#styles";

import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { LiveText } from "./LiveText.jsx";

/**
 * An inline notice with optional actions as `children`. `tone` is accent,
 * danger, info, warning or success. `isLive` announces `message`.
 */
export function Banner({
  title,
  message,
  icon,
  tone = "info",
  isLive = tone === "danger",
  children,
  style,
}) {
  const { tones, outline } = useTheme();
  const Message = isLive ? LiveText : Text;
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tones[tone].surface },
        outline,
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={tone} size={20} />}
      <View style={styles.content}>
        {Boolean(title) && (
          <Text variant="secondary" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Message variant="secondary" color={tone}>
          {message}
        </Message>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  content: { flex: 1, gap: 2 },
  actions: { marginTop: SPACING.sm, gap: SPACING.sm },
});
