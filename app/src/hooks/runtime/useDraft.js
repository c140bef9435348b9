import { useStore } from "zustand";

import {
  EMPTY_DRAFT,
  hasDraftContent,
} from "../../sync/sending/createDrafts.js";
import { useRuntime } from "./useRuntime.js";

/** Returns the composer state of a conversation. */
export function useDraft(conversationId) {
  return useStore(
    useRuntime().stores.drafts,
    (drafts) => drafts[conversationId] ?? EMPTY_DRAFT
  );
}

/** Returns true when a conversation has a draft with visible text or a photo. */
export function useHasDraft(conversationId) {
  return useStore(useRuntime().stores.drafts, (drafts) =>
    hasDraftContent(drafts[conversationId] ?? EMPTY_DRAFT)
  );
}
