import { replaceEqualDeep } from "@tanstack/react-query";

import { reuseArray } from "../../utils/data/collections.js";

/**
 * The contiguous messages of one conversation that end at its newest message.
 * The functions below keep the identity of every row that does not change.
 */
export const EMPTY_WINDOW = {
  // Oldest first.
  messages: [],
  // `{start, revision}` of each fetched page, newest first. `start` is the lowest
  // sequence number that the page covers, and 0 when no older message exists.
  ranges: [],
  // Originals of replies that are outside `messages`, by id; null when unavailable.
  quotes: {},
  error: null,
  isLoadingOlder: false,
  olderError: null,
};

const compareMessages = (left, right) =>
  left.sequence_number - right.sequence_number;
const selectRange = ({ start, revision }) => ({ start, revision });

/** Returns true when a page of `window` has been fetched. */
export function isWindowLoaded(window) {
  return window.ranges.length > 0;
}

/** Returns the lowest sequence number that `window` covers; undefined before it loads. */
export function getWindowStart(window) {
  return window.ranges.at(-1)?.start;
}

/** Returns `message` when it may be quoted, otherwise null. */
export function selectQuotable(message) {
  return message?.status === "visible" ? message : null;
}

/** Returns the original `messageId`: a Message, null (unavailable) or undefined (unknown). */
export function findQuote(window, messageId) {
  const row = window.messages.findLast(({ id }) => id === messageId);
  return row ? selectQuotable(row) : window.quotes[messageId];
}

// An original that leaves the rows stays quotable only if it is older than the range.
function replaceRows(window, messages, ranges) {
  const start = getWindowStart({ ranges });
  const rowIds = new Set(messages.map(({ id }) => id));
  const quotes = {};
  for (const { reply_to_message_id: originalId } of messages) {
    if (!originalId || rowIds.has(originalId)) continue;
    const quote = findQuote(window, originalId);
    if (quote === undefined) continue;
    quotes[originalId] = quote?.sequence_number < start ? quote : null;
  }
  return {
    ...window,
    messages: reuseArray(window.messages, messages),
    ranges,
    quotes,
  };
}

function mergeFetchedRow(row, message) {
  if (!row) return message;
  if (row.revision > message.revision) return row;
  // A report changes no revision, so the response may predate it.
  const viewer_has_reported =
    row.viewer_has_reported || message.viewer_has_reported;
  return replaceEqualDeep(row, { ...message, viewer_has_reported });
}

function mergePage(window, { messages, revision, start, end }) {
  const absentRows = new Map(
    window.messages
      .filter(
        (row) => row.sequence_number >= start && row.sequence_number < end
      )
      .map((row) => [row.id, row])
  );
  const rows = messages.map((message) => {
    const row = absentRows.get(message.id);
    absentRows.delete(message.id);
    return mergeFetchedRow(row, message);
  });
  const newerRows = [...absentRows.values()].filter(
    (row) => row.revision > revision
  );
  return [...rows, ...newerRows].sort(compareMessages);
}

/** Replaces all rows with the contiguous `pages`, which are ordered newest first. */
export function replacePages(window, pages) {
  const messages = [...pages]
    .reverse()
    .flatMap((page) => mergePage(window, page));
  return replaceRows(window, messages, pages.map(selectRange));
}

/** Adds `page`, which must end at the start of `window`. */
export function prependPage(window, page) {
  return {
    ...window,
    messages: [...mergePage(window, page), ...window.messages],
    ranges: [...window.ranges, selectRange(page)],
  };
}

/** Keeps the newest `rowCount` rows. */
export function trimWindow(window, rowCount) {
  if (window.messages.length <= rowCount) return window;
  const messages = window.messages.slice(-rowCount);
  const start = messages[0].sequence_number;
  const lastIndex = window.ranges.findIndex((range) => range.start <= start);
  const ranges = window.ranges
    .slice(0, lastIndex + 1)
    .map((range) => ({ ...range, start: Math.max(range.start, start) }));
  return replaceRows(window, messages, ranges);
}

/** Applies `transform` to each row and quote. A null result removes the message. */
export function mapMessages(window, transform) {
  const messages = reuseArray(
    window.messages,
    window.messages.map(transform).filter(Boolean)
  );
  const changedQuotes = Object.entries(window.quotes)
    .map(([id, quote]) => [id, quote && selectQuotable(transform(quote))])
    .filter(([id, quote]) => quote !== window.quotes[id]);
  if (messages === window.messages && changedQuotes.length === 0) return window;
  const quotes = { ...window.quotes, ...Object.fromEntries(changedQuotes) };
  return messages.length === window.messages.length
    ? { ...window, messages, quotes }
    : replaceRows({ ...window, quotes }, messages, window.ranges);
}

/** Applies the `message` of an event if it is above the row's and the page's revision. */
export function upsertMessage(window, message) {
  const messages = [...window.messages];
  const index = messages.findLastIndex(
    (row) => compareMessages(row, message) <= 0
  );
  const row = messages[index];
  if (row?.id === message.id) {
    if (message.revision <= row.revision) return window;
    // The viewer_ fields of a broadcast are empty.
    const { viewer_reactions, viewer_has_reported } = row;
    messages[index] = { ...message, viewer_reactions, viewer_has_reported };
    return { ...window, messages };
  }
  if (isWindowLoaded(window)) {
    const range = window.ranges.find(
      ({ start }) => start <= message.sequence_number
    );
    if (!range || message.revision <= range.revision) return window;
  }
  messages.splice(index + 1, 0, message);
  return { ...window, messages };
}
