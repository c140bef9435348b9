import { ScrollView, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { RequestNotice } from "#components";
import { hasMessageContent } from "#utils";

/** The safety note above the composer. The keyboard replaces it, so the messages stay visible. */
export function ThreadRequest({
  chat: { conversation, viewActions },
  messages,
}) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const message = messages.findLast(hasMessageContent);
  if (isKeyboardVisible) return null;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      <RequestNotice
        isReported={message?.viewer_has_reported}
        onBlock={() => viewActions.openOverlay("block", conversation.member)}
        onReport={
          message && (() => viewActions.openOverlay("report", message.id))
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, maxHeight: "60%" },
});
