import { createExcerpt } from "@porchside/common";

import { i18n } from "../../locales/index.js";

const MAX_PREVIEW_LENGTH = 120;

const t = i18n.getFixedT(null, null, "conversations.preview");

/** Returns `message` as one line for lists and quotes, without concealed content. */
export function formatMessagePreview(message) {
  if (message.status !== "visible") return t(message.status);
  if (message.is_sensitive) return t("sensitive");
  if (message.body) return createExcerpt(message.body, MAX_PREVIEW_LENGTH);
  return t(message.photo_path ? "photo" : "photoUnavailable");
}
