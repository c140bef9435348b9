import { useTranslation } from "react-i18next";

import { showErrorToast, showToast } from "#utils";

import { hasDraftContent } from "../../sync/sending/createDrafts.js";
import { useRuntime } from "../runtime/index.js";

/** Returns the commands on a message or queue entry that report their result in a toast. */
export function useMessageCommands() {
  const { t } = useTranslation(undefined, { keyPrefix: "chat" });
  const { drafts, messages, sendQueue, services, stores } = useRuntime();

  return {
    async toggleReaction(message, emoji) {
      try {
        await messages.toggleReaction(message, emoji);
      } catch (error) {
        showErrorToast(error, (cause) => t("reactions.failed", { cause }));
      }
    },

    async copyText(text) {
      await services.clipboard.copyText(text);
      showToast(t("actions.copied"));
    },

    /** Moves `entry` back to the composer, unless that would overwrite a draft. */
    editEntry(entry) {
      const { conversation_id, body, photo, is_sensitive } = entry;
      const draft = stores.drafts.getState()[conversation_id];
      if (draft && hasDraftContent(draft)) {
        showToast(t("pending.draftConflict"));
        return;
      }
      drafts.updateDraft(conversation_id, {
        text: body,
        photo,
        is_sensitive,
        reply_to_message_id: entry.reply_to_message_id,
      });
      sendQueue.discardMessage(entry.client_id);
    },
  };
}
