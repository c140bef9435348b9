import { PhotoViewer } from "#components";
import { BlockDialog, DeleteMessageDialog } from "#dialogs";
import { usePendingMessages, usePhotoSource, useSelectedMessage } from "#hooks";
import {
  MemberProfileSheet,
  MessageActionSheet,
  PendingActionSheet,
  RemoveMessageSheet,
  ReportSheet,
} from "#sheets";

import { OriginalMessageSheet } from "./OriginalMessageSheet.jsx";

// The overlays whose subject is a message id.
const MESSAGE_OVERLAYS = ["actions", "delete", "original", "remove", "report"];

function MessagePhotoViewer({ chat: { conversationId, view, viewActions } }) {
  const { closePhoto } = viewActions;
  const message = useSelectedMessage(
    conversationId,
    view.photoMessageId,
    closePhoto
  );
  return (
    <PhotoViewer
      source={usePhotoSource(message?.photo_path)}
      width={message?.photo_width}
      height={message?.photo_height}
      onClose={closePhoto}
    />
  );
}

function SelectedEntrySheet({ conversationId, clientId, onClose }) {
  const entry = usePendingMessages(conversationId).find(
    ({ client_id }) => client_id === clientId
  );
  return <PendingActionSheet entry={entry} onClose={onClose} />;
}

/** The sheets, dialogs and photo viewer of a chat. Each closes with its message's visibility. */
export function ChatOverlays({ chat, onBack, onOpenThread }) {
  const { conversationId, conversation, view, viewActions } = chat;
  const { name: openName, subject } = view.overlay ?? {};
  const isRoom = conversation?.kind === "room";

  const getSubject = (name) => (name === openName ? subject : null);
  const createCloseHandler = (name) => () => viewActions.closeOverlay(name);
  const message = useSelectedMessage(
    conversationId,
    MESSAGE_OVERLAYS.includes(openName) ? subject : null,
    createCloseHandler(openName)
  );
  const getMessageProps = (name) => ({
    message: name === openName ? message : null,
    onClose: createCloseHandler(name),
  });

  return (
    <>
      <MessageActionSheet
        {...getMessageProps("actions")}
        isRoom={isRoom}
        isRevealed={view.revealedIds.includes(subject)}
        canPost={chat.canPost}
        onOpenOverlay={viewActions.openOverlay}
      />
      <SelectedEntrySheet
        conversationId={conversationId}
        clientId={getSubject("pendingActions")}
        onClose={createCloseHandler("pendingActions")}
      />
      <DeleteMessageDialog {...getMessageProps("delete")} />
      <ReportSheet {...getMessageProps("report")} />
      <RemoveMessageSheet {...getMessageProps("remove")} />
      <BlockDialog
        member={getSubject("block")}
        onClose={createCloseHandler("block")}
        onBlocked={isRoom ? undefined : onBack}
      />
      <MemberProfileSheet
        memberId={getSubject("profile")}
        onClose={createCloseHandler("profile")}
        onOpenThread={isRoom ? onOpenThread : undefined}
      />
      <OriginalMessageSheet {...getMessageProps("original")} chat={chat} />
      <MessagePhotoViewer chat={chat} />
      <PhotoViewer
        {...getSubject("pendingPhoto")}
        onClose={createCloseHandler("pendingPhoto")}
      />
    </>
  );
}
