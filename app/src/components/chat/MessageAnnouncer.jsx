import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { announceText, formatMessagePreview } from "#utils";

/**
 * Announces each `latestMessage` from another member that arrives after the
 * mount. The preview never holds the content of a sensitive message.
 */
export function MessageAnnouncer({ latestMessage, viewerId }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const sequenceNumber = latestMessage?.sequence_number ?? 0;
  const [initialSequenceNumber] = useState(sequenceNumber);
  const announcedSequenceNumberRef = useRef(sequenceNumber);
  const announcement =
    sequenceNumber > initialSequenceNumber &&
    latestMessage.status === "visible" &&
    latestMessage.sender.id !== viewerId &&
    t("announcement", {
      name: latestMessage.sender.display_name,
      preview: formatMessagePreview(latestMessage),
    });

  useEffect(() => {
    if (announcement && sequenceNumber > announcedSequenceNumberRef.current) {
      announcedSequenceNumberRef.current = sequenceNumber;
      announceText(announcement);
    }
  }, [announcement, sequenceNumber]);

  // Browsers have no announcement API; they read the additions to a log.
  return (
    <View role="log">
      {announcement && (
        <View key={sequenceNumber} role="note" aria-label={announcement} />
      )}
    </View>
  );
}
