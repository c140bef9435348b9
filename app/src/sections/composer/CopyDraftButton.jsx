import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";

import { Button } from "#components";
import { useDraft, useMessageCommands } from "#hooks";

/** Copies the text of a draft that has no editor. Renders nothing without text. */
export function CopyDraftButton({ conversationId }) {
  const { t } = useTranslation(undefined, { keyPrefix: "composer" });
  const { text } = useDraft(conversationId);
  const { copyText } = useMessageCommands();
  if (!text.trim()) return null;
  return (
    <Button
      label={t("copyDraft")}
      icon={Copy}
      variant="text"
      isCompact
      onPress={() => copyText(text)}
    />
  );
}
