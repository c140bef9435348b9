import { Bubble, MessagePhoto, SensitiveCover } from "#components";
import { usePhotoSource } from "#hooks";

/** Returns the MessageBubble props that depend on the viewer and on what they revealed. */
export function getBubbleProps(message, chat) {
  const { view, viewActions, viewerId, concealsPhotos } = chat;
  const { id, sender } = message;
  const isOwn = sender.id === viewerId;
  return {
    message,
    viewActions,
    isOwn,
    isConcealed:
      message.is_sensitive && !isOwn && !view.revealedIds.includes(id),
    isPhotoConcealed:
      concealsPhotos && !isOwn && !view.revealedPhotoIds.includes(id),
  };
}

/** The content of a stored `message`. While `isConcealed`, none of it is rendered or fetched. */
export function MessageBubble({
  message,
  quote,
  isOwn,
  isConcealed,
  isPhotoConcealed,
  viewActions,
  onLongPress,
}) {
  const source = usePhotoSource(message.photo_path, { size: "small" });

  if (isConcealed) {
    return (
      <Bubble>
        <SensitiveCover
          onPress={() => viewActions.revealMessage(message.id)}
          onLongPress={onLongPress}
        />
      </Bubble>
    );
  }

  const photo = source && (
    <MessagePhoto
      source={source}
      width={message.photo_width}
      height={message.photo_height}
      isConcealed={isPhotoConcealed}
      onReveal={() => viewActions.revealPhoto(message.id)}
      onPress={() => viewActions.openPhoto(message.id)}
      onLongPress={onLongPress}
    />
  );
  return (
    <Bubble
      isOwn={isOwn}
      quote={quote}
      photo={photo}
      text={message.body}
      onLongPress={onLongPress}
    />
  );
}
