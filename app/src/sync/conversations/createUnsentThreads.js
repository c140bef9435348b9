import { FORMER_MEMBER } from "@porchside/common";

import { queryKeys } from "../../services/api/queryKeys.js";
import { subscribeToValue } from "../../stores/subscribeToValue.js";
import { EMPTY_DRAFT, hasDraftContent } from "../sending/createDrafts.js";
import { getConversationId, sortThreads } from "./summaries.js";

// Identical for a block in either direction, and holds nothing of the other member.
const PLACEHOLDER_THREAD = {
  kind: "dm",
  room_id: null,
  title: null,
  member: { ...FORMER_MEMBER, display_name: "Unavailable member" },
  is_request: false,
  is_read_only: false,
  is_local: true,
  is_placeholder: true,
  last_message: null,
  unread_count: 0,
  read_sequence_number: 0,
};

/**
 * Keeps each thread with send queue entries reachable, although the server omits
 * empty and inaccessible threads. A row that only this device lists has `is_local`.
 */
export function createUnsentThreads({ stores, queryClient }) {
  const selectConversationIds = ({ entries }) => [
    ...new Set(entries.map((entry) => entry.conversation_id)),
  ];
  const getConversationIds = () =>
    selectConversationIds(stores.sendQueue.getState());
  const hasEntries = (conversationId) =>
    getConversationIds().includes(conversationId);

  // Editing a rejected entry moves it to the draft, which needs the open placeholder.
  function isEditingInPlaceholder(id) {
    return (
      queryClient.getQueryData(queryKeys.conversation(id))?.is_placeholder &&
      hasDraftContent(stores.drafts.getState()[id] ?? EMPTY_DRAFT)
    );
  }

  /** Returns the ids of the conversations with entries that are not rooms or in `threads`. */
  function getUnlistedIds(threads) {
    const rooms = queryClient.getQueryData(queryKeys.rooms) ?? [];
    const listedIds = [...rooms, ...threads].map(getConversationId);
    return getConversationIds().filter((id) => !listedIds.includes(id));
  }

  /** Adds and removes local rows. A new row comes from `conversations` or the cache. */
  function updateLocalRows(threads, conversations = []) {
    const localRows = getUnlistedIds(threads)
      .map(
        (id) =>
          conversations.find((conversation) => conversation?.id === id) ??
          queryClient.getQueryData(queryKeys.conversation(id))
      )
      .filter((conversation) => conversation?.kind === "dm")
      .map((thread) => ({ ...thread, is_local: true }));
    return sortThreads([...localRows, ...threads]).filter(
      ({ id, is_local, last_message }) =>
        !is_local || last_message || hasEntries(id)
    );
  }

  return {
    hasEntries,
    getUnlistedIds,
    updateLocalRows,

    /** Returns the summary of an inaccessible thread, or null when it has no unsent text. */
    createPlaceholder: (id) =>
      hasEntries(id) || isEditingInPlaceholder(id)
        ? { ...PLACEHOLDER_THREAD, id }
        : null,

    /** Calls `listener` when the conversations with entries change. */
    subscribeToChanges: (listener) =>
      subscribeToValue(
        stores.sendQueue,
        (state) => selectConversationIds(state).join(),
        listener
      ),
  };
}
