import EyeOff from "lucide-react-native/icons/eye-off";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { countReasons, formatRelativeTime } from "#utils";

import { Tag } from "../base/display/Tag.jsx";
import { Text } from "../base/display/Text.jsx";
import { ReasonTag } from "./ReasonTag.jsx";

/** The reasons, state, report count and age at `now` of a QueueItem. */
export function QueueItemHeader({ item, now }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  const { status } = item.message;
  return (
    <View style={styles.row}>
      {countReasons(item.reports).map(({ reason, count }) => (
        <ReasonTag key={reason} reason={reason} count={count} />
      ))}
      {status !== "visible" && (
        <Tag
          icon={status === "hidden" ? EyeOff : Trash}
          label={t(`message.${status}`)}
        />
      )}
      {item.is_support_sent && (
        <Tag
          icon={HeartHandshake}
          tone="success"
          label={t("queue.supportSent")}
        />
      )}
      <Text variant="caption" color="textMuted" style={styles.summary}>
        {t("queue.summary", {
          count: item.report_count,
          age: formatRelativeTime(item.first_reported_at, now),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  summary: { marginLeft: "auto" },
});
