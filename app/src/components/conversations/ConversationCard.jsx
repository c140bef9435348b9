import { MAX_UNREAD_COUNT } from "@porchside/common";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "#styles";
import { formatDay, formatRelativeTime, formatTime } from "#utils";

import { Card, CountBadge, Tag, Text, Touchable } from "../base/index.js";

const TAG_PROPS_BY_STATUS = {
  unsent: { tone: "warning", icon: CircleAlert },
  draft: { tone: "accent", icon: Pencil },
  request: { tone: "info" },
};

/** A room or thread in a list. `status` is unsent, draft, request or null. */
export function ConversationCard({
  leading,
  title,
  preview,
  timestamp,
  now,
  unreadCount,
  status,
  onPress,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "conversations.row" });
  const isUnread = unreadCount > 0;
  const unreadLabel =
    unreadCount < MAX_UNREAD_COUNT
      ? t("unread", { count: unreadCount })
      : t("unreadOverflow", { count: MAX_UNREAD_COUNT - 1 });
  const labelParts = [
    title,
    isUnread && unreadLabel,
    status && t(status),
    preview,
    timestamp && `${formatDay(timestamp, now)} ${formatTime(timestamp)}`,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.button}
    >
      <Card style={styles.card}>
        {leading}
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={1} style={styles.text}>
              {title}
            </Text>
            {timestamp && (
              <Text
                variant="caption"
                weight={isUnread ? "semibold" : "regular"}
                color={isUnread ? "accent" : "textMuted"}
              >
                {formatRelativeTime(timestamp, now)}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Text
              variant="secondary"
              color={isUnread ? "text" : "textMuted"}
              numberOfLines={1}
              style={styles.text}
            >
              {preview}
            </Text>
            {status && (
              <Tag label={t(status)} {...TAG_PROPS_BY_STATUS[status]} />
            )}
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.card },
  card: { flexDirection: "row", alignItems: "center", paddingHorizontal: 14 },
  lines: { flex: 1 },
  line: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  text: { flex: 1 },
});
