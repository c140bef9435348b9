import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, EmptyState } from "#components";
import { useThreads } from "#hooks";
import { SIZES, SPACING } from "#styles";

import { ConversationList } from "./ConversationList.jsx";

/** The direct-message threads by last activity, and New message. */
export function ThreadList({ onNewMessage }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.messages",
  });
  const query = useThreads();
  const buttonProps = {
    label: t("newMessage"),
    icon: SquarePen,
    onPress: onNewMessage,
  };
  return (
    <>
      <ConversationList
        query={query}
        contentStyle={styles.content}
        empty={
          <EmptyState
            icon={MessageCircleHeart}
            title={t("emptyTitle")}
            message={t("emptyMessage")}
          >
            <Button {...buttonProps} />
          </EmptyState>
        }
      />
      {query.data?.length > 0 && (
        <Button {...buttonProps} style={styles.floatingButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SIZES.button + 2 * SPACING.lg },
  floatingButton: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
  },
});
