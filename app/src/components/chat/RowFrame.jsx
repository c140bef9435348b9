import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, SPACING } from "#styles";

import { Text } from "../base/index.js";
import { BUBBLE_INSET } from "./metrics.js";

/** The layout of a list row: separators, the element `header`, then `children` on the sender's side. */
export function RowFrame({
  dayLabel,
  isFirstUnread,
  isOwn,
  isGroupStart,
  isHighlighted,
  header,
  children,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const styles = useStyles();
  return (
    <>
      {dayLabel && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          weight="semibold"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {dayLabel}
        </Text>
      )}
      {isFirstUnread && (
        <View style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="caption" weight="semibold" color="accent">
            {t("unreadDivider")}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <View role="article" style={isGroupStart && styles.groupStart}>
        {isHighlighted && <View testID="highlight" style={styles.highlight} />}
        {header}
        <View style={isOwn ? styles.own : styles.received}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  rule: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
  groupStart: { marginTop: SPACING.sm },
  highlight: {
    position: "absolute",
    inset: 0,
    opacity: 0.18,
    backgroundColor: colors.accent,
  },
  own: {
    alignItems: "flex-end",
    marginLeft: SPACING.xl,
    marginRight: SPACING.lg,
  },
  received: { alignItems: "flex-start", marginLeft: BUBBLE_INSET },
}));
