import { useEffect, useRef } from "react";

/** Focuses the input when a reply to `messageId` starts, but not for a restored one. */
export function useReplyFocus(inputRef, messageId) {
  const previousIdRef = useRef(messageId);
  useEffect(() => {
    const isNewReply = messageId && messageId !== previousIdRef.current;
    previousIdRef.current = messageId;
    if (!isNewReply) return;
    // The input is inert until the sheet that started the reply has closed.
    const frameId = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, messageId]);
}
