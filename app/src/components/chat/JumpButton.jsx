import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";

import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";

import { CountBadge, Icon, Touchable } from "../base/index.js";

/** The floating button that scrolls to the end, with the `count` of unseen messages. */
export function JumpButton({ count, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t("jumpWithCount", { count }) : t("jump")}
      onPress={onPress}
      style={styles.button}
    >
      <CountBadge count={count} />
      <Icon icon={ArrowDown} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  button: {
    ...elevation,
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.md,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
