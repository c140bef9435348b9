import Reply from "lucide-react-native/icons/reply";
import { useTranslation } from "react-i18next";

import { ComposerAccessory, Icon, Text } from "#components";
import { useCurrentUser, useQuote } from "#hooks";
import { formatMessagePreview } from "#utils";

/** The message that the draft answers, as far as the member may see it. */
export function ReplyPreview({ conversationId, messageId, onCancel }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer.reply" });
  const user = useCurrentUser();
  const { status, message } = useQuote(conversationId, messageId);

  function formatTitle() {
    if (!message) return t("unknownTitle");
    const { id, display_name: name } = message.sender;
    return id === user?.id ? t("ownTitle") : t("title", { name });
  }

  return (
    <ComposerAccessory
      leading={<Icon icon={Reply} color="accent" />}
      dismissLabel={t("cancel")}
      onDismiss={onCancel}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color="accent"
        numberOfLines={1}
      >
        {formatTitle()}
      </Text>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {message ? formatMessagePreview(message) : t(status)}
      </Text>
    </ComposerAccessory>
  );
}
