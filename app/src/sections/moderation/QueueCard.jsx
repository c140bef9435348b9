import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AuthorRecord,
  Button,
  Card,
  QueueItemHeader,
  ReportNotes,
  ReviewButtons,
} from "#components";
import { SPACING } from "#styles";

import { ReviewMessage } from "./ReviewMessage.jsx";

/** One QueueItem with everything that a moderator needs to decide on it. */
export function QueueCard({ item, now, onSelect, onOpenContext }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  const { message, room_title: room } = item;
  return (
    <Card
      role="article"
      aria-label={t("queue.name", { name: message.sender.display_name })}
    >
      <QueueItemHeader item={item} now={now} />
      <ReviewMessage
        message={message}
        caption={t(room ? "message.inRoom" : "message.inThread", { room })}
      />
      <ReportNotes reports={item.reports} />
      <View style={styles.details}>
        <AuthorRecord item={item} style={styles.author} />
        <Button
          label={t("queue.context")}
          icon={MessagesSquare}
          variant="text"
          isCompact
          onPress={() => onOpenContext(message.id)}
          style={styles.contextButton}
        />
      </View>
      <ReviewButtons item={item} onSelect={onSelect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  author: { flexGrow: 1, flexShrink: 1 },
  contextButton: { paddingHorizontal: 0 },
});
