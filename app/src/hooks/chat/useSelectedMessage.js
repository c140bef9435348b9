import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { hasMessageContent } from "#utils";

import { useMessage, useRuntime } from "../runtime/index.js";

/**
 * Returns the live row or quoted original `messageId`, or null without an id.
 * Once the viewer cannot see its content, returns null and calls `onUnavailable`.
 */
export function useSelectedMessage(conversationId, messageId, onUnavailable) {
  const row = useMessage(conversationId, messageId);
  const quote = useStore(
    useRuntime().stores.messages,
    ({ windows }) => windows[conversationId]?.quotes[messageId]
  );
  const candidate = row ?? quote;
  const message = candidate && hasMessageContent(candidate) ? candidate : null;
  const isUnavailable = messageId !== null && message === null;
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (isUnavailable) handleUnavailable();
  }, [isUnavailable]);

  return message;
}
