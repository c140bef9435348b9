import { replaceEqualDeep } from "@tanstack/react-query";

import { convertNotFoundToNull } from "../../services/api/ApiError.js";
import { getWindowStart, selectQuotable } from "./messageWindow.js";

/** Resolves the originals of replies that are outside their window. */
export function createQuotes({ api, changeLog, windowCache }) {
  async function loadQuote(conversationId, messageId) {
    const cachedWindow = windowCache.getWindow(conversationId);
    if (!cachedWindow) return;
    // A window that starts at 0 already holds every visible message.
    const message =
      getWindowStart(cachedWindow) === 0
        ? null
        : await api.messages.getMessage(messageId).catch(convertNotFoundToNull);
    const quote = selectQuotable(message && changeLog.applyChanges(message));
    windowCache.updateWindow(conversationId, (window) => ({
      ...window,
      quotes: {
        ...window.quotes,
        [messageId]: replaceEqualDeep(window.quotes[messageId], quote),
      },
    }));
  }

  return {
    loadQuote,

    /** Refetches the cached quotes, since no page covers their changes. */
    async refreshQuotes(conversationId) {
      const quotes = windowCache.getWindow(conversationId)?.quotes ?? {};
      await Promise.all(
        Object.keys(quotes).map((id) => loadQuote(conversationId, id))
      );
    },
  };
}
