import { MAX_UNREAD_COUNT } from "@porchside/common";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from "#styles";

import { Spinner } from "../base/feedback/Spinner.jsx";
import { CountBadge, Icon, Text, Touchable } from "../base/index.js";

/** The floating button that scrolls to the end, with the `count` of unseen messages. */
export function JumpToLatestButton({ count, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t("jumpWithCount", { count }) : t("jump")}
      onPress={onPress}
      style={[styles.button, styles.bottom]}
    >
      <CountBadge count={count} />
      <Icon icon={ArrowDown} color="accent" />
    </Touchable>
  );
}

/**
 * The floating button that scrolls to the first of `count` unread messages.
 * `isBelowStatus` moves it clear of a connection or history status.
 */
export function JumpToUnreadButton({ count, isBusy, isBelowStatus, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
  const label =
    count < MAX_UNREAD_COUNT
      ? t("jumpToUnread", { count })
      : t("jumpToUnreadOverflow", { count: MAX_UNREAD_COUNT - 1 });
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, isBelowStatus ? styles.belowStatus : styles.top]}
    >
      <CountBadge count={count} />
      <Text
        variant="secondary"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {t("unread")}
      </Text>
      {isBusy ? <Spinner /> : <Icon icon={ArrowUp} color="accent" size={20} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, dark, elevation }) => ({
  button: {
    ...elevation,
    position: "absolute",
    right: SPACING.lg,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    // A dark theme has no shadow to separate the button from a bubble.
    borderColor: dark ? colors.accent : colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  bottom: { bottom: SPACING.md },
  top: { top: SPACING.sm },
  belowStatus: { top: SIZES.touchTarget + SPACING.md },
}));
