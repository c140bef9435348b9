import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowFrame, SenderHeader, Sheet } from "#components";
import { createThemedStyles, RADII, SPACING } from "#styles";
import { formatDateTime } from "#utils";

import { getBubbleProps, MessageBubble } from "./MessageBubble.jsx";

/** A reply's original `message` that is not in the list; open while it is not null. */
export function OriginalMessageSheet({ message, chat, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.quote" });
  const styles = useStyles();
  return (
    <Sheet isOpen={message !== null} title={t("sheetTitle")} onClose={onClose}>
      {message && (
        <View style={styles.panel}>
          <RowFrame
            header={
              <SenderHeader
                sender={message.sender}
                time={formatDateTime(message.created_at)}
              />
            }
          >
            <View style={styles.line}>
              <MessageBubble {...getBubbleProps(message, chat)} isOwn={false} />
            </View>
          </RowFrame>
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingBottom: SPACING.xl,
    paddingRight: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  line: { alignSelf: "stretch", flexDirection: "row", marginTop: 2 },
}));
