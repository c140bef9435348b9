import MessageCircleHeart from "lucide-react-native/icons/message-circle-heart";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import {
  Button,
  ChatSkeleton,
  EmptyState,
  ErrorState,
  MessageAnnouncer,
  OfflineState,
} from "#components";
import {
  useIsAppActive,
  useIsOnline,
  useMessageWindow,
  usePendingMessages,
  useRuntime,
} from "#hooks";
import { ROOM_APPEARANCES } from "#styles";

import { MessageList } from "./MessageList.jsx";
import { ThreadRequest } from "./ThreadRequest.jsx";

/** The message list, or the loading, empty, error, offline or inaccessible state. */
export function ChatBody({ chat, conversationQuery, isFocused, onBack }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat" });
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { conversationId, conversation, viewerId } = chat;
  const entries = usePendingMessages(conversationId);
  const messageWindow = useMessageWindow(conversationId);
  const { messages, isLoaded } = messageWindow;
  const isReady = isLoaded && Boolean(conversation);
  const error = conversation ? messageWindow.error : conversationQuery.error;

  function reloadChat() {
    conversationQuery.refetch();
    runtime.messages.catchUp(conversationId);
  }

  function renderState() {
    const getTexts = (key) => ({
      title: t(`${key}.title`),
      message: t(`${key}.message`),
    });
    if (
      conversation === null ||
      conversation?.is_placeholder ||
      error?.code === "not_found"
    ) {
      return (
        <EmptyState icon={MessageCircleOff} {...getTexts("inaccessible")}>
          <Button label={t("inaccessible.back")} onPress={onBack} />
        </EmptyState>
      );
    }
    if (isReady && conversation.kind === "room") {
      const appearance = ROOM_APPEARANCES[conversation.room_id];
      return <EmptyState {...appearance} {...getTexts("emptyRoom")} />;
    }
    if (isReady) {
      return (
        <EmptyState icon={MessageCircleHeart} {...getTexts("emptyThread")} />
      );
    }
    if (!isOnline) return <OfflineState />;
    if (error) return <ErrorState error={error} onRetry={reloadChat} />;
    return <ChatSkeleton />;
  }

  const hasItems =
    Boolean(conversation) && messages.length + entries.length > 0;
  const isRequest =
    hasItems && conversation.is_request && !conversation.is_read_only;
  return (
    <>
      {hasItems ? (
        <MessageList
          chat={chat}
          messageWindow={messageWindow}
          entries={entries}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.state}
        >
          {renderState()}
        </ScrollView>
      )}
      {isRequest && <ThreadRequest chat={chat} messages={messages} />}
      {isFocused && isAppActive && isLoaded && (
        <MessageAnnouncer latestMessage={messages.at(-1)} viewerId={viewerId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
