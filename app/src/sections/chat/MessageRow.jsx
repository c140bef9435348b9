import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import {
  BubbleLine,
  MessageCaption,
  MessagePlaceholder,
  ReactionBar,
  ReviewNotice,
  RowFrame,
  SenderHeader,
} from "#components";
import { useCrisisSheet, useMessageCommands } from "#hooks";
import { formatMessagePreview, formatTime, hasMessageContent } from "#utils";

import { MessageBubble } from "./MessageBubble.jsx";
import { ReplyQuote } from "./ReplyQuote.jsx";

/** The row of a stored `message`. Every other prop is a primitive or stable. */
export const MessageRow = memo(function MessageRow({
  message,
  isGroupEnd,
  isConcealed,
  isPhotoConcealed,
  canPost,
  viewActions,
  onQuotePress,
  ...frameProps
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.message" });
  const { toggleReaction } = useMessageCommands();
  const { openCrisisSheet } = useCrisisSheet();

  if (!hasMessageContent(message)) {
    return (
      <RowFrame {...frameProps}>
        <MessagePlaceholder text={formatMessagePreview(message)} />
      </RowFrame>
    );
  }

  const { isOwn, isGroupStart } = frameProps;
  const { id, sender } = message;
  const time = formatTime(message.created_at);
  const openActions = () => viewActions.openOverlay("actions", id);
  const openProfile = () => viewActions.openOverlay("profile", sender.id);
  const header = isGroupStart && !isOwn && (
    <SenderHeader
      sender={sender}
      time={time}
      onPress={sender.id && openProfile}
    />
  );
  const quote = message.reply_to_message_id && (
    <ReplyQuote
      reply={message}
      isOwn={isOwn}
      onPress={onQuotePress}
      onLongPress={openActions}
    />
  );

  return (
    <RowFrame {...frameProps} header={header}>
      <BubbleLine
        isOwn={isOwn}
        actionsLabel={t(isOwn ? "ownActions" : "actions", {
          name: sender.display_name,
        })}
        onOpenActions={openActions}
      >
        <MessageBubble
          message={message}
          quote={quote}
          isOwn={isOwn}
          isConcealed={isConcealed}
          isPhotoConcealed={isPhotoConcealed}
          viewActions={viewActions}
          onLongPress={openActions}
        />
      </BubbleLine>
      {message.status === "hidden" ? (
        <ReviewNotice
          isSupportOffered={message.is_support_offered}
          onOpenCrisisSheet={openCrisisSheet}
        />
      ) : (
        <ReactionBar
          key={id}
          message={message}
          canReact={canPost}
          onToggle={(emoji) => toggleReaction(message, emoji)}
          onAdd={openActions}
        />
      )}
      {message.viewer_has_reported && (
        <MessageCaption icon={Flag} text={t("reported")} />
      )}
      {isOwn && message.is_sensitive && (
        <MessageCaption icon={EyeOff} text={t("markedSensitive")} />
      )}
      {isOwn && isGroupEnd && <MessageCaption text={time} />}
    </RowFrame>
  );
});
