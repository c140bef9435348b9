import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import Reply from "lucide-react-native/icons/reply";
import ShieldX from "lucide-react-native/icons/shield-x";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ReactionPicker, Sheet, Text } from "#components";
import { useCurrentUser, useMessageCommands, useRuntime } from "#hooks";
import { formatDay, formatTime } from "#utils";

import { ActionList } from "./ActionList.jsx";

function MessageActions({
  message,
  isRoom,
  isRevealed,
  canPost,
  onOpenOverlay,
  onClose,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.actions" });
  const { drafts } = useRuntime();
  const user = useCurrentUser();
  const { toggleReaction, copyText } = useMessageCommands();
  const { id, body, sender, created_at: createdAt } = message;
  const isOwn = sender.id === user?.id;
  const isReported = message.viewer_has_reported;
  const isReadable = isOwn || isRevealed || !message.is_sensitive;
  const canRespond = canPost && message.status === "visible";

  const withClose = (action) => (argument) => {
    onClose();
    action(argument);
  };
  const createDangerAction = (name, icon, subject) => ({
    title: t(name),
    icon,
    color: "danger",
    onPress: () => onOpenOverlay(name, subject),
  });

  const replyAction = {
    title: t("reply"),
    icon: Reply,
    onPress: withClose(() =>
      drafts.updateDraft(message.conversation_id, { reply_to_message_id: id })
    ),
  };
  const copyAction = {
    title: t("copy"),
    icon: Copy,
    onPress: withClose(() => copyText(body)),
  };
  const reportAction = {
    ...createDangerAction("report", Flag, id),
    ...(isReported && {
      title: t("reported"),
      color: "text",
      isDisabled: true,
    }),
  };
  const canRemove = isRoom && user?.role === "moderator";

  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t("details", {
          name: sender.display_name,
          day: formatDay(createdAt),
          time: formatTime(createdAt),
        })}
      </Text>
      {canRespond && (
        <ReactionPicker
          selectedEmojis={message.viewer_reactions}
          onToggle={withClose((emoji) => toggleReaction(message, emoji))}
        />
      )}
      <ActionList
        actions={[
          canRespond && replyAction,
          isReadable && body && copyAction,
          isOwn && createDangerAction("delete", Trash, id),
          !isOwn && reportAction,
          !isOwn && sender.id && createDangerAction("block", Ban, sender),
          !isOwn && canRemove && createDangerAction("remove", ShieldX, id),
        ]}
      />
    </>
  );
}

/**
 * The reactions and actions of `message`; open while it is not null. An action
 * with a further step calls `onOpenOverlay(name, subject)`.
 */
export function MessageActionSheet(props) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.actions" });
  return (
    <Sheet
      isOpen={props.message !== null}
      label={t("name")}
      onClose={props.onClose}
    >
      <MessageActions {...props} />
    </Sheet>
  );
}
