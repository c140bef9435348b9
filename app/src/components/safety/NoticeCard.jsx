import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePause from "lucide-react-native/icons/circle-pause";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageSquareOff from "lucide-react-native/icons/message-square-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";
import { formatDateTime } from "#utils";

import { IconTile } from "../base/display/IconTile.jsx";
import { Text } from "../base/display/Text.jsx";

const APPEARANCES = {
  removal: { icon: MessageSquareOff, tone: "warning" },
  suspension: { icon: CirclePause, tone: "warning" },
  support: { icon: HeartHandshake, tone: "pink" },
  restoration: { icon: Undo2, tone: "success" },
  reinstatement: { icon: CircleCheck, tone: "success" },
};

function formatSummary(t, notice) {
  const { kind, suspended_until: suspendedUntil, room_title: room } = notice;
  if (kind === "support") return notice.body;
  if (kind === "reinstatement") return t("reinstatement.summary");
  if (kind === "suspension") {
    return suspendedUntil
      ? t("suspension.temporary", { date: formatDateTime(suspendedUntil) })
      : t("suspension.permanent");
  }
  const date = formatDateTime(notice.message_created_at);
  return t(`${kind}.${room ? "room" : "thread"}`, { room, date });
}

/** One `notice` from the moderators: what happened and why. */
export function NoticeCard({ notice }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.notices" });
  const styles = useStyles();
  const { kind, reason } = notice;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <IconTile {...APPEARANCES[kind]} size={44} isRound />
        <Text
          role="heading"
          aria-level={3}
          weight="semibold"
          style={styles.title}
        >
          {t(`${kind}.title`)}
        </Text>
      </View>
      <Text variant={kind === "support" ? "body" : "secondary"}>
        {formatSummary(t, notice)}
      </Text>
      {Boolean(reason) && (
        <View style={styles.reason}>
          <Text variant="secondary" weight="semibold">
            {t(`reasons.${reason}.title`)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t(`reasons.${reason}.explanation`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  card: {
    ...outline,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  reason: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
