import { useEffect, useState } from "react";

const HIGHLIGHT_DURATION_MS = 2500;

/** Returns `[highlightedId, setHighlightedId]`. The id resets to null after a delay. */
export function useHighlight() {
  const [highlightedId, setHighlightedId] = useState(null);

  useEffect(() => {
    if (highlightedId === null) return;
    const timeoutId = setTimeout(
      () => setHighlightedId(null),
      HIGHLIGHT_DURATION_MS
    );
    return () => clearTimeout(timeoutId);
  }, [highlightedId]);

  return [highlightedId, setHighlightedId];
}
