import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, SPACING } from "#styles";

import { Text } from "../base/index.js";
import { BUBBLE_INSET } from "./metrics.js";

/** The layout of a list row: the unread divider, the element `header`, then `children` on the sender's side. */
export function RowFrame({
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
      {isFirstUnread && (
        <View style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="caption" weight="semibold" color="accent">
            {t("unreadDivider")}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      <View role="article" style={isGroupStart && !header && styles.groupStart}>
        {isHighlighted && <View testID="highlight" style={styles.highlight} />}
        {header}
        <View style={isOwn ? styles.own : styles.received}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
