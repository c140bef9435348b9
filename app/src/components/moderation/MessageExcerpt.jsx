import { createExcerpt } from "@porchside/common";
import { useTranslation } from "react-i18next";

import { Text } from "../base/display/Text.jsx";
import { MessagePanel } from "./MessagePanel.jsx";

const MAX_EXCERPT_LENGTH = 140;

/** Identifies the `message` that a moderator is about to act on. */
export function MessageExcerpt({ message }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.message" });
  const { body, sender, photo_path: photoPath } = message;
  return (
    <MessagePanel name={sender.display_name}>
      <Text variant="secondary">
        {body
          ? createExcerpt(body, MAX_EXCERPT_LENGTH)
          : t(photoPath ? "photo" : "erased")}
      </Text>
    </MessagePanel>
  );
}
