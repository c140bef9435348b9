import { ERROR_STATUSES } from "@porchside/common";

import { i18n } from "../../locales/index.js";
import { formatDuration } from "./dates.js";

const t = i18n.getFixedT(null, null, "base.errors");

// These errors arise outside the server, with a technical message.
const TRANSPORT_ERROR_CODES = ["timeout", "unreachable"];

/** Returns the text to show a member for an ApiError or any other error. */
export function getErrorMessage(error) {
  const { code, message, retry_after_ms: retryAfterMs } = error;
  if (TRANSPORT_ERROR_CODES.includes(code) || error.isProxyError) {
    return t(code);
  }
  if (retryAfterMs) {
    return t("rateLimited", { duration: formatDuration(retryAfterMs) });
  }
  // The message of invalid_request is written for programmers.
  const hasMemberMessage = code in ERROR_STATUSES && code !== "invalid_request";
  return hasMemberMessage ? message : t("unexpected");
}
