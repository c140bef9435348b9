import { MESSAGE_PAGE_SIZE } from "@porchside/common";

import { queryKeys } from "../../services/api/queryKeys.js";
import { omitKey } from "../../utils/data/collections.js";
import { selectStoredEntries } from "../storage/createMemberStorage.js";
import { EMPTY_WINDOW, isWindowLoaded, trimWindow } from "./messageWindow.js";

const KEY_PREFIX = "window.";
const MAX_CACHED_THREADS = 20;

function serializeWindow(window) {
  if (!window || !isWindowLoaded(window)) return undefined;
  const { messages, ranges, quotes } = trimWindow(window, MESSAGE_PAGE_SIZE);
  return { messages, ranges, quotes };
}

/**
 * Holds the message windows and mirrors their newest page to storage. A window
 * that no screen retains is limited to one page, and to the latest threads.
 */
export function createWindowCache({ stores, queryClient, memberStorage }) {
  const store = stores.messages;
  const referenceCounts = new Map();

  const getWindow = (conversationId) =>
    store.getState().windows[conversationId];
  const getConversationIds = () => Object.keys(store.getState().windows);
  const isRetained = (conversationId) => referenceCounts.has(conversationId);

  function setWindow(conversationId, window) {
    store.setState(({ windows }) => ({
      windows: window
        ? { ...windows, [conversationId]: window }
        : omitKey(windows, conversationId),
    }));
    memberStorage.scheduleWrite(KEY_PREFIX + conversationId, () =>
      serializeWindow(getWindow(conversationId))
    );
  }

  /** Replaces a window with `update(window)`. Does nothing when it is not cached. */
  function updateWindow(conversationId, update) {
    const window = getWindow(conversationId);
    if (!window) return;
    const rowLimit = isRetained(conversationId) ? Infinity : MESSAGE_PAGE_SIZE;
    const nextWindow = trimWindow(update(window), rowLimit);
    if (nextWindow !== window) setWindow(conversationId, nextWindow);
  }

  function getLastActivityMs(conversationId) {
    const lastMessage = getWindow(conversationId).messages.at(-1);
    return lastMessage ? Date.parse(lastMessage.created_at) : 0;
  }

  function evictThreads() {
    const rooms = queryClient.getQueryData(queryKeys.rooms) ?? [];
    getConversationIds()
      .filter((id) => !rooms.some((room) => room.conversation_id === id))
      .sort((left, right) => getLastActivityMs(right) - getLastActivityMs(left))
      .slice(MAX_CACHED_THREADS)
      .filter((id) => !isRetained(id))
      .forEach((id) => setWindow(id, undefined));
  }

  function releaseWindow(conversationId) {
    const referenceCount = referenceCounts.get(conversationId) - 1;
    if (referenceCount > 0) {
      referenceCounts.set(conversationId, referenceCount);
      return;
    }
    referenceCounts.delete(conversationId);
    updateWindow(conversationId, (window) => ({
      ...window,
      error: null,
      olderError: null,
    }));
    evictThreads();
  }

  return {
    getWindow,
    getConversationIds,
    isRetained,
    updateWindow,

    restoreWindows(storedValues) {
      const windows = selectStoredEntries(storedValues, KEY_PREFIX).map(
        ([id, window]) => [id, { ...EMPTY_WINDOW, ...window }]
      );
      store.setState({ windows: Object.fromEntries(windows) });
    },

    /** Creates the window if needed and keeps all its rows until the returned function is called. */
    retainWindow(conversationId) {
      referenceCounts.set(
        conversationId,
        (referenceCounts.get(conversationId) ?? 0) + 1
      );
      if (!getWindow(conversationId)) setWindow(conversationId, EMPTY_WINDOW);
      return () => releaseWindow(conversationId);
    },
  };
}
