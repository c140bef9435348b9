import { useIsFocused } from "@react-navigation/native";

import { Chat } from "#sections";

/** The Chat route, for a room or a thread. */
export function ChatScreen({ navigation, route }) {
  const { conversationId } = route.params;
  return (
    <Chat
      key={conversationId}
      conversationId={conversationId}
      isFocused={useIsFocused()}
      onBack={navigation.goBack}
      onOpenThread={(threadId) =>
        navigation.push("Chat", { conversationId: threadId })
      }
    />
  );
}
