import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";

import { AccentGradient } from "../artwork/AccentGradient.jsx";
import { Icon } from "../display/Icon.jsx";
import { Text } from "../display/Text.jsx";
import { Spinner } from "../feedback/Spinner.jsx";
import { Touchable } from "./Touchable.jsx";

const LABEL_COLOR_BY_VARIANT = {
  gradient: "onAccent",
  outline: "accent",
  danger: "danger",
  crisis: "onCrisis",
  text: "accent",
};

/** A labeled button. While `isBusy`, it keeps focus and ignores presses. */
export function Button({
  label,
  icon,
  variant = "gradient",
  isBusy,
  isCompact,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = LABEL_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...props}
    >
      {variant === "gradient" && <AccentGradient style={styles.fill} />}
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && (
        <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? "secondary" : "body"}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  fill: { position: "absolute", inset: 0, borderRadius: RADII.control },
  outline: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  danger: {
    ...outline,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSurface,
  },
  crisis: { ...outline, backgroundColor: colors.crisis },
  label: { flexShrink: 1 },
}));
