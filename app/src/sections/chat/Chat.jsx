import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ReconnectingBanner, Screen } from "#components";
import {
  useChatView,
  useConnectionStatus,
  useConversation,
  useCurrentUser,
  useOpenConversation,
  usePreference,
} from "#hooks";

import { Composer } from "../composer/Composer.jsx";
import { ChatBody } from "./ChatBody.jsx";
import { ChatOverlays } from "./ChatOverlays.jsx";

/** A room or a thread: its header, messages, composer and overlays. */
export function Chat({ conversationId, isFocused, onBack, onOpenThread }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.header" });
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isReconnecting = useConnectionStatus() === "reconnecting";
  const [concealsAllPhotos] = usePreference("concealsPhotos");
  const conversationQuery = useConversation(conversationId);
  const conversation = conversationQuery.data;
  const [view, viewActions] = useChatView();
  useOpenConversation(conversationId, isFocused);

  // Overlays render outside this tree's contexts, so the parts take this as a prop.
  const chat = {
    conversationId,
    conversation,
    view,
    viewActions,
    isReconnecting,
    viewerId: user?.id,
    canPost: user?.status === "active" && !conversation?.is_read_only,
    concealsPhotos: concealsAllPhotos || Boolean(conversation?.is_request),
  };

  const member = conversation?.member;
  const name = conversation?.title ?? member?.display_name;
  const profileProps = member?.id && {
    subtitle: t("threadSubtitle"),
    titleActionLabel: t("profile", { name: member.display_name }),
    onTitlePress: () => viewActions.openOverlay("profile", member.id),
  };

  return (
    <Screen
      title={name ?? t("title")}
      subtitle={conversation?.kind === "room" && t("roomSubtitle")}
      onBack={onBack}
      {...profileProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the safe area that the composer pads.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <ChatBody
            chat={chat}
            conversationQuery={conversationQuery}
            isFocused={isFocused}
            onBack={onBack}
          />
          {isReconnecting && <ReconnectingBanner />}
        </View>
        {conversation && (
          <Composer
            conversationId={conversationId}
            name={name}
            isReadOnly={conversation.is_read_only}
          />
        )}
      </KeyboardAvoidingView>
      <ChatOverlays chat={chat} onBack={onBack} onOpenThread={onOpenThread} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
