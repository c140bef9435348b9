import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { queryKeys } from "../../services/api/queryKeys.js";
import {
  EMPTY_WINDOW,
  findQuote,
  isWindowLoaded,
} from "../../sync/messages/messageWindow.js";
import { useRuntime } from "./useRuntime.js";

/** Returns `{status, message}` of a reply's original: "loading", "available" or "unavailable". */
export function useQuote(conversationId, messageId) {
  const { stores, messages } = useRuntime();
  const selectWindow = ({ windows }) => windows[conversationId] ?? EMPTY_WINDOW;
  const quote = useStore(stores.messages, (state) =>
    findQuote(selectWindow(state), messageId)
  );
  const isWindowSettled = useStore(stores.messages, (state) => {
    const window = selectWindow(state);
    return isWindowLoaded(window) || window.error !== null;
  });

  // The window holds the result; the query only shares and repeats the request.
  const { isError } = useQuery({
    queryKey: queryKeys.quote(messageId),
    queryFn: () =>
      messages.loadQuote(conversationId, messageId).then(() => null),
    enabled: isWindowSettled && quote === undefined,
    gcTime: 0,
  });

  if (quote) return { status: "available", message: quote };
  return {
    status: quote === null || isError ? "unavailable" : "loading",
    message: null,
  };
}
