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
export function createSummaryQueries(context, applyLocalState) {
  const { api, queryClient, unsentThreads } = context;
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

  async function fetchConversation(conversationId) {
    const conversation = await api.conversations
      .getConversation(conversationId)
      .catch(convertNotFoundToNull);
    return conversation ?? unsentThreads.createPlaceholder(conversationId);
  }

  const fetchThreads = () =>
    unsentThreads.fetchWithLocalRows(
      api.conversations.getThreads,
      fetchConversation
    );

  const selectStoredThreads = (threads) =>
    threads.filter(
      ({ id }, index) =>
        index < MAX_STORED_THREADS || unsentThreads.hasEntries(id)
    );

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
    queryFn: () =>
      fetchSummaries(fetchThreads).then(unsentThreads.updateLocalRows),
    gcTime: Infinity,
    meta: { persist: selectStoredThreads },
  });
  queryClient.setQueryDefaults(queryKeys.conversationDetails, {
    queryFn: ({ queryKey }) =>
      fetchSummaries(() => fetchConversation(queryKey.at(-1))),
  });

  const findQueries = (queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey });

  function updateQueries(prefixKey, update) {
    for (const { queryKey, state } of findQueries(prefixKey)) {
      const data = state.data && update(state.data);
      if (data === state.data) continue;
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }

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
      updateQueries(queryKeys.conversations, (data) =>
        mapSummaries(data, (summary) => update(summary, markStale))
      );
    },

    updateLocalRows: () =>
      updateQueries(queryKeys.threads, unsentThreads.updateLocalRows),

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
