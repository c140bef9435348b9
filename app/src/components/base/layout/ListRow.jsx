import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "#styles";

import { Touchable } from "../buttons/Touchable.jsx";
import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";

/**
 * A row of a list or menu; a button when it has `onPress`. `leading` and
 * `trailing` are elements, and `icon` is a lucide icon drawn in `color`.
 * `isFlush` drops the side padding, for a parent that has its own.
 */
export function ListRow({
  title,
  titleProps,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  hasChevron,
  isFlush,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, !isFlush && styles.inset, style]} {...props}>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" color={color} {...titleProps}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  inset: { paddingHorizontal: SPACING.lg },
  texts: { flex: 1 },
});
