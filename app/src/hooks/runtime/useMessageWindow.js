import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import {
  EMPTY_WINDOW,
  getWindowStart,
  isWindowLoaded,
} from "../../sync/messages/messageWindow.js";
import { applyPendingReactions } from "../../sync/messages/pendingReactions.js";
import { useRuntime } from "./useRuntime.js";

function usePendingReactions() {
  return useStore(
    useRuntime().stores.messages,
    (state) => state.pendingReactions
  );
}

function describeWindow(window = EMPTY_WINDOW) {
  return {
    rows: window.messages,
    isLoaded: isWindowLoaded(window),
    error: window.error,
    hasOlder: getWindowStart(window) > 0,
    isLoadingOlder: window.isLoadingOlder,
    olderError: window.olderError,
  };
}

/** Returns `{messages, isLoaded, error, hasOlder, isLoadingOlder, olderError}` of a conversation. */
export function useMessageWindow(conversationId) {
  const runtime = useRuntime();
  useEffect(
    () => runtime.messages.retainWindow(conversationId),
    [runtime, conversationId]
  );

  const { rows, ...status } = useStore(
    runtime.stores.messages,
    useShallow(({ windows }) => describeWindow(windows[conversationId]))
  );
  const pendingReactions = usePendingReactions();
  const messages = useMemo(
    () => rows.map((row) => applyPendingReactions(row, pendingReactions)),
    [rows, pendingReactions]
  );
  return { messages, ...status };
}

/** Returns one live Message of a window, or null once it has left the window. */
export function useMessage(conversationId, messageId) {
  const row = useStore(useRuntime().stores.messages, ({ windows }) =>
    windows[conversationId]?.messages.findLast(({ id }) => id === messageId)
  );
  const pendingReactions = usePendingReactions();
  return useMemo(
    () => (row ? applyPendingReactions(row, pendingReactions) : null),
    [row, pendingReactions]
  );
}
