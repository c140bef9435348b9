import { MESSAGE_PAGE_SIZE } from "@porchside/common";

import { queryKeys } from "../../services/api/queryKeys.js";
import { createCoalescer, createKeyedMutex } from "../../utils/data/tasks.js";
import {
  EMPTY_WINDOW,
  getWindowStart,
  prependPage,
  replacePages,
} from "./messageWindow.js";

const MAX_CATCH_UP_PAGES = 20;

/** Fetches history into the windows: catch-up and older pages, in series per conversation. */
export function createHistory(context) {
  const { api, queryClient, memberStorage } = context;
  const { changeLog, windowCache, quotes, lists, sendQueue } = context;
  const { getWindow, updateWindow } = windowCache;
  const runExclusive = createKeyedMutex();
  const runCoalesced = createCoalescer(runExclusive);
  const viewports = new Map();
  // For each postponed catch-up, the lowest sequence number that it can reach.
  const reachableStarts = new Map();

  const setFields = (conversationId, fields) =>
    updateWindow(conversationId, (window) => ({ ...window, ...fields }));

  async function fetchPage(conversationId, before) {
    const { messages, has_more, revision } = await queryClient.fetchQuery({
      queryKey: queryKeys.messagePage(conversationId, before),
      queryFn: () => api.messages.getPage(conversationId, before),
      gcTime: 0,
    });
    const start = has_more ? messages[0].sequence_number : 0;
    return { messages, revision, start, end: before ?? Infinity };
  }

  function commitPages(conversationId, pages, merge) {
    const currentPages = pages.map((page) => ({
      ...page,
      messages: page.messages.map(changeLog.applyChanges).filter(Boolean),
    }));
    updateWindow(conversationId, (window) => merge(window, currentPages));
    pages.forEach((page) => page.messages.forEach(sendQueue.confirmDelivery));
  }

  // Until the list reports its viewport, it shows the newest cached row.
  function getViewport(conversationId, lastMessage) {
    const isRetained = windowCache.isRetained(conversationId);
    if (!isRetained) viewports.delete(conversationId);
    return (
      viewports.get(conversationId) ?? {
        oldestSequenceNumber:
          isRetained && lastMessage ? lastMessage.sequence_number : Infinity,
        isAtLatest: true,
      }
    );
  }

  /** Returns the pages from the newest to the row on screen, or null to postpone. */
  async function fetchPagesToViewport(conversationId) {
    const { messages } = getWindow(conversationId);
    const readViewport = () => getViewport(conversationId, messages.at(-1));
    const isOnScreenBefore = (start) =>
      readViewport().oldestSequenceNumber < start;
    function postponeIfUnreachable(start) {
      const isUnreachable =
        isOnScreenBefore(start) && !readViewport().isAtLatest;
      if (isUnreachable) reachableStarts.set(conversationId, start);
      return isUnreachable;
    }

    reachableStarts.delete(conversationId);
    const oldestReachableRow = messages.at(
      -MAX_CATCH_UP_PAGES * MESSAGE_PAGE_SIZE
    );
    if (postponeIfUnreachable(oldestReachableRow?.sequence_number ?? 0))
      return null;
    const pages = [await fetchPage(conversationId)];
    while (
      pages.length < MAX_CATCH_UP_PAGES &&
      isOnScreenBefore(pages.at(-1).start)
    ) {
      pages.push(await fetchPage(conversationId, pages.at(-1).start));
    }
    return postponeIfUnreachable(pages.at(-1).start) ? null : pages;
  }

  async function runCatchUp(conversationId) {
    if (!getWindow(conversationId)) return true;
    if (getWindow(conversationId).error?.code !== "not_found") {
      setFields(conversationId, { error: null });
    }
    try {
      const pages = await fetchPagesToViewport(conversationId);
      if (!pages) return true;
      commitPages(conversationId, pages, (window, currentPages) => ({
        ...replacePages(window, currentPages),
        error: null,
        olderError: null,
      }));
      lists.verifyPreview(
        conversationId,
        getWindow(conversationId)?.messages.at(-1)
      );
      await quotes.refreshQuotes(conversationId);
      return true;
    } catch (error) {
      const isInaccessible = error.code === "not_found";
      setFields(
        conversationId,
        isInaccessible ? { ...EMPTY_WINDOW, error } : { error }
      );
      if (isInaccessible) lists.verifyPreview(conversationId, undefined);
      return isInaccessible;
    } finally {
      await memberStorage.flushWrites();
    }
  }

  /** Refetches a cached window. Resolves with false when it should be repeated. */
  function catchUp(conversationId) {
    return runCoalesced(conversationId, () => runCatchUp(conversationId));
  }

  async function prependOlderPage(conversationId) {
    const start = getWindowStart(getWindow(conversationId) ?? EMPTY_WINDOW);
    if (!start) return;
    const pages = [await fetchPage(conversationId, start)];
    // Leaving the conversation trims the window, and the page no longer adjoins it.
    commitPages(conversationId, pages, (window, [page]) =>
      getWindowStart(window) === start ? prependPage(window, page) : window
    );
  }

  return {
    catchUp,

    /** Adds one older page. A failure is stored as the window's `olderError`. */
    async loadOlderMessages(conversationId) {
      const window = getWindow(conversationId) ?? EMPTY_WINDOW;
      if (window.isLoadingOlder || !getWindowStart(window)) return;
      setFields(conversationId, { isLoadingOlder: true, olderError: null });
      try {
        await runExclusive(conversationId, () =>
          prependOlderPage(conversationId)
        );
        setFields(conversationId, { isLoadingOlder: false });
      } catch (olderError) {
        setFields(conversationId, { isLoadingOlder: false, olderError });
      }
    },

    /** Records `{oldestSequenceNumber, isAtLatest}` of the rows on screen. */
    setViewport(conversationId, viewport) {
      viewports.set(conversationId, viewport);
      const reachableStart = reachableStarts.get(conversationId);
      if (reachableStart === undefined) return;
      if (
        viewport.isAtLatest ||
        viewport.oldestSequenceNumber >= reachableStart
      ) {
        reachableStarts.delete(conversationId);
        catchUp(conversationId);
      }
    },

    /** Keeps a window's rows and viewport until the returned function is called. */
    retainWindow(conversationId) {
      const releaseWindow = windowCache.retainWindow(conversationId);
      return () => {
        releaseWindow();
        if (windowCache.isRetained(conversationId)) return;
        viewports.delete(conversationId);
        if (reachableStarts.delete(conversationId)) catchUp(conversationId);
      };
    },
  };
}
