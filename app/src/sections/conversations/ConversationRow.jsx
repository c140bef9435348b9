import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, ConversationCard, IconTile } from "#components";
import { useCurrentUser, useHasDraft, usePendingMessages } from "#hooks";
import { ROOM_APPEARANCES } from "#styles";
import { formatMessagePreview } from "#utils";

import { getConversationId } from "../../sync/conversations/summaries.js";

/** The live card of `summary`, a Room or a thread, which opens its chat. */
export const ConversationRow = memo(function ConversationRow({ summary, now }) {
  const { t } = useTranslation(undefined, { keyPrefix: "conversations.row" });
  const navigation = useNavigation();
  const user = useCurrentUser();
  const conversationId = getConversationId(summary);
  const hasDraft = useHasDraft(conversationId);
  const pendingMessages = usePendingMessages(conversationId);
  const { member, last_message: message } = summary;

  function getStatus() {
    if (pendingMessages.some(({ status }) => status !== "sending")) {
      return "unsent";
    }
    if (hasDraft && !summary.is_read_only) return "draft";
    return summary.is_request ? "request" : null;
  }

  function formatPendingPreview(entry) {
    if (!entry) return t("empty");
    const preview = formatMessagePreview({
      ...entry,
      status: "visible",
      photo_path: entry.photo?.uri,
    });
    return t("ownPreview", { preview });
  }

  function formatPreview() {
    if (!message) return formatPendingPreview(pendingMessages.at(-1));
    const preview = formatMessagePreview(message);
    if (message.status !== "visible") return preview;
    if (message.sender.id === user?.id) return t("ownPreview", { preview });
    return member
      ? preview
      : t("memberPreview", { name: message.sender.display_name, preview });
  }

  return (
    <ConversationCard
      leading={
        member ? (
          <Avatar name={member.display_name} />
        ) : (
          <IconTile {...ROOM_APPEARANCES[summary.id]} />
        )
      }
      title={member?.display_name ?? summary.title}
      preview={formatPreview()}
      timestamp={message?.created_at}
      now={now}
      unreadCount={summary.unread_count}
      status={getStatus()}
      onPress={() => navigation.navigate("Chat", { conversationId })}
    />
  );
});
