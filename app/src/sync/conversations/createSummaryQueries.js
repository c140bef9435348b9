import { MINUTE_MS } from "@porchside/common";

import { convertNotFoundToNull } from "../../services/api/ApiError.js";
import { queryKeys } from "../../services/api/queryKeys.js";
import { reuseArray } from "../../utils/data/collections.js";
import { createCoalescer, ignoreError } from "../../utils/data/tasks.js";
import { getConversationId, sortThreads } from "./summaries.js";

const MAX_STORED_THREADS = 50;

// `data` is a list, a single summary, or null for an inaccessible conversation.
function mapSummaries(data, update) {
  if (!Array.isArray(data)) return data && update(data);
  const summaries = data.map(update).filter(Boolean);
  const isThreadList = summaries[0]?.kind === "dm";
  return reuseArray(data, isThreadList ? sortThreads(summaries) : summaries);
}

function convertRoom({ id, conversation_id, ...fields }) {
  return {
    ...fields,
    id: conversation_id,
    kind: "room",
    room_id: id,
    member: null,
    is_request: false,
    is_read_only: false,
  };
}

/**
 * Defines the queries of the rooms, the threads and single conversations.
 * `applyLocalState(summary)` runs on each fetched summary.
 */
export function createSummaryQueries({ api, queryClient }, applyLocalState) {
  const runCoalesced = createCoalescer();
  // One list per request in flight, of the updates that its response may predate.
  const updateBuffers = new Set();

  async function fetchSummaries(request) {
    const updates = [];
    updateBuffers.add(updates);
    try {
      const data = await request();
      return [...updates, applyLocalState].reduce(
        (current, update) => mapSummaries(current, update),
        data
      );
    } finally {
      updateBuffers.delete(updates);
    }
  }

  queryClient.setQueryDefaults(queryKeys.conversations, {
    staleTime: MINUTE_MS,
    // refetchSummaries runs on both occasions.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  queryClient.setQueryDefaults(queryKeys.rooms, {
    queryFn: () => fetchSummaries(api.conversations.getRooms),
    gcTime: Infinity,
    meta: { persist: true },
  });
  queryClient.setQueryDefaults(queryKeys.threads, {
    queryFn: () => fetchSummaries(api.conversations.getThreads),
    gcTime: Infinity,
    meta: { persist: (threads) => threads.slice(0, MAX_STORED_THREADS) },
  });
  queryClient.setQueryDefaults(queryKeys.conversationDetails, {
    queryFn: ({ queryKey }) =>
      fetchSummaries(() =>
        api.conversations
          .getConversation(queryKey.at(-1))
          .catch(convertNotFoundToNull)
      ),
  });

  const findQueries = (queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey });

  function refetchQuery(queryKey) {
    return runCoalesced(queryKey.join(), async () => {
      // A request in flight may predate the reason for this one.
      await queryClient
        .getQueryCache()
        .find({ queryKey })
        ?.promise?.catch(ignoreError);
      await queryClient.fetchQuery({ queryKey, staleTime: 0 });
    });
  }

  return {
    /** Replaces each summary with `update(summary, markStale)`; null removes it. */
    updateSummaries(update, markStale) {
      for (const updates of updateBuffers) {
        updates.push((summary) => update(summary, () => {}));
      }
      for (const { queryKey, state } of findQueries(queryKeys.conversations)) {
        const data = mapSummaries(state.data, (summary) =>
          update(summary, markStale)
        );
        if (data === state.data) continue;
        queryClient.setQueryData(queryKey, data, {
          updatedAt: state.dataUpdatedAt,
        });
      }
    },

    /** Returns the Conversation that the rooms or threads list holds, if any. */
    findConversation(conversationId) {
      const findSummary = (queryKey) =>
        queryClient
          .getQueryData(queryKey)
          ?.find((summary) => getConversationId(summary) === conversationId);
      const room = findSummary(queryKeys.rooms);
      return room ? convertRoom(room) : findSummary(queryKeys.threads);
    },

    async refetchSummaries() {
      const { rooms, threads, conversationDetails } = queryKeys;
      queryClient.removeQueries({
        queryKey: conversationDetails,
        type: "inactive",
      });
      const detailKeys = findQueries(conversationDetails).map(
        ({ queryKey }) => queryKey
      );
      await Promise.all([rooms, threads, ...detailKeys].map(refetchQuery));
    },
  };
}
