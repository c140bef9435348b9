import Flag from "lucide-react-native/icons/flag";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Avatar, Tag, Text } from "#components";
import { createThemedStyles, RADII, SPACING } from "#styles";
import { formatDay, formatTime } from "#utils";

import { ReviewMessage } from "./ReviewMessage.jsx";

// Keeps the preceding messages visible above the reported one.
const SCROLL_MARGIN = 220;

/** The `messages` around `reportedMessageId`, which is marked and scrolled into view. */
export function ContextMessages({ messages, reportedMessageId }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  const styles = useStyles();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const days = messages.map((message) => formatDay(message.created_at));

  function scrollToReport({ nativeEvent: { layout } }) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = Math.max(0, layout.y - SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function renderMessage(message, index) {
    const { id, status, sender } = message;
    const isReported = id === reportedMessageId;
    const time = formatTime(message.created_at);
    return (
      <View
        key={id}
        onLayout={isReported ? scrollToReport : undefined}
        style={styles.entry}
      >
        {days[index] !== days[index - 1] && (
          <Text
            variant="caption"
            weight="semibold"
            color="textMuted"
            align="center"
          >
            {days[index]}
          </Text>
        )}
        <View style={styles.row}>
          <Avatar name={sender.display_name} size={32} />
          <View style={styles.column}>
            <ReviewMessage
              message={message}
              reportedMessageId={reportedMessageId}
              caption={
                status === "visible"
                  ? time
                  : `${time} · ${t(`message.${status}`)}`
              }
              style={[styles.bubble, isReported && styles.reported]}
            />
            {isReported && (
              <Tag icon={Flag} tone="danger" label={t("context.reported")} />
            )}
          </View>
        </View>
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="region"
      aria-label={t("context.name")}
      tabIndex={0}
      contentContainerStyle={styles.content}
    >
      {messages.map(renderMessage)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 10, padding: SPACING.lg },
  entry: { gap: 10 },
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  bubble: {
    maxWidth: "100%",
    borderRadius: RADII.card,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
  reported: { borderWidth: 2, borderColor: colors.danger },
}));
