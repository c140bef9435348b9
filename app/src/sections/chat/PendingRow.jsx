import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import {
  Bubble,
  BubbleLine,
  DeliveryStatus,
  MessagePhoto,
  RowFrame,
} from "#components";
import { useMessageCommands, useRuntime } from "#hooks";

import { ReplyQuote } from "./ReplyQuote.jsx";

/** The row of a send queue `entry`. Every other prop is a primitive or stable. */
export const PendingRow = memo(function PendingRow({
  entry,
  canPost,
  isGroupEnd,
  viewActions,
  onQuotePress,
  ...frameProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.message" });
  const { sendQueue, services } = useRuntime();
  const { copyText, editEntry } = useMessageCommands();
  const { client_id: clientId } = entry;
  const photoUri = entry.photo?.uri;
  const source = useMemo(
    () => photoUri && { uri: services.photos.resolveUri(photoUri) },
    [photoUri, services]
  );

  const retryMessage = () => sendQueue.retryMessage(clientId);
  const openActions = () => viewActions.openOverlay("pendingActions", clientId);
  const quote = entry.reply_to_message_id && (
    <ReplyQuote
      reply={entry}
      isOwn
      onPress={onQuotePress}
      onLongPress={openActions}
    />
  );
  const photo = source && (
    <MessagePhoto
      source={source}
      width={entry.photo.width}
      height={entry.photo.height}
      onPress={() =>
        viewActions.openOverlay("pendingPhoto", { ...entry.photo, source })
      }
      onLongPress={openActions}
    />
  );

  return (
    <RowFrame {...frameProps} isOwn>
      <BubbleLine
        isOwn
        actionsLabel={t("ownActions")}
        onOpenActions={openActions}
      >
        <Bubble
          isOwn
          quote={quote}
          photo={photo}
          text={entry.body}
          onPress={entry.status === "failed" ? retryMessage : undefined}
          onLongPress={openActions}
        />
      </BubbleLine>
      <DeliveryStatus
        entry={entry}
        isExplained={isGroupEnd}
        onRetry={retryMessage}
        // Editing moves the entry to the editor, which requires `canPost`.
        onEdit={canPost && (() => editEntry(entry))}
        onCopy={!canPost && entry.body && (() => copyText(entry.body))}
        onDiscard={() => sendQueue.discardMessage(clientId)}
      />
    </RowFrame>
  );
});
