import { UNAVAILABLE_MEMBER } from "@porchside/common";

import { queryKeys } from "../../services/api/queryKeys.js";
import { subscribeToValue } from "../../stores/subscribeToValue.js";
import { EMPTY_DRAFT, hasDraftContent } from "../sending/createDrafts.js";
import { getConversationId, sortThreads } from "./summaries.js";

// Identical for a block in either direction, and holds nothing of the other member.
const PLACEHOLDER_THREAD = {
  kind: "dm",
  room_id: null,
  title: null,
  member: UNAVAILABLE_MEMBER,
  is_request: false,
  is_read_only: false,
  is_local: true,
  is_placeholder: true,
  last_message: null,
  unread_count: 0,
  read_sequence_number: 0,
};

function addRows(threads, conversations) {
  const rows = conversations
    .filter((conversation) => conversation?.kind === "dm")
    .map((thread) =>
      thread.last_message ? thread : { ...thread, is_local: true }
    );
  return sortThreads([...rows, ...threads]);
}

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
  const hasDraft = (conversationId) =>
    hasDraftContent(stores.drafts.getState()[conversationId] ?? EMPTY_DRAFT);

  function selectUnlistedIds(conversationIds, threads) {
    const rooms = queryClient.getQueryData(queryKeys.rooms) ?? [];
    const listedIds = [...rooms, ...threads].map(getConversationId);
    return [...new Set(conversationIds)].filter(
      (id) => !listedIds.includes(id)
    );
  }

  return {
    hasEntries,

    /** Resolves to the result of `fetchThreads()` plus the unlisted threads with entries. */
    async fetchWithLocalRows(fetchThreads, fetchConversation) {
      // The response may predate the delivery of these entries.
      const previousIds = getConversationIds();
      const threads = await fetchThreads();
      const ids = selectUnlistedIds(
        [...previousIds, ...getConversationIds()],
        threads
      );
      return addRows(threads, await Promise.all(ids.map(fetchConversation)));
    },

    /** Adds the cached threads with entries, and removes the empty local rows without any. */
    updateLocalRows(threads) {
      const conversations = selectUnlistedIds(
        getConversationIds(),
        threads
      ).map((id) => queryClient.getQueryData(queryKeys.conversation(id)));
      return addRows(threads, conversations).filter(
        ({ id, is_local, last_message }) =>
          !is_local || last_message || hasEntries(id)
      );
    },

    /** Returns the summary of an inaccessible thread, or null when it has no unsent text. */
    createPlaceholder: (id) =>
      hasEntries(id) || hasDraft(id) ? { ...PLACEHOLDER_THREAD, id } : null,

    /** Calls `listener` when the conversations with entries change. */
    subscribeToChanges: (listener) =>
      subscribeToValue(
        stores.sendQueue,
        (state) => selectConversationIds(state).join(),
        listener
      ),
  };
}
