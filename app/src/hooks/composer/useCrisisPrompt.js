import { useState } from "react";

import { hasCrisisPhrase } from "#utils";

import { useDebouncedEffect } from "../base/useDebouncedEffect.js";

// Waiting for a pause keeps "want to die" in "want to diet" from matching.
const DEBOUNCE_DELAY_MS = 700;

/**
 * Decides when to offer 988 for the draft `text`. The prompt stays until it is
 * dismissed, and a dismissal lasts until the draft is sent or cleared. Call
 * `checkText` on send, which can precede the debounced check.
 */
export function useCrisisPrompt(text) {
  const [status, setStatus] = useState("idle");
  if (status === "dismissed" && text === "") setStatus("idle");

  function checkText() {
    if (status === "idle" && hasCrisisPhrase(text)) setStatus("visible");
  }

  useDebouncedEffect(checkText, text, DEBOUNCE_DELAY_MS);

  return {
    isVisible: status === "visible",
    checkText,
    dismissPrompt: () => setStatus("dismissed"),
  };
}
