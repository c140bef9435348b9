import { setTimeout as delay } from "node:timers/promises";

import { EVENTS } from "@porchside/common";

import { selectBroadcastRange } from "../queries/messages.js";
import { serializeMessage } from "../serializers/messages.js";
import { createBatchQueue } from "../utils/batchQueue.js";

// The pause after a broadcast. Messages committed meanwhile share one socket write.
const COALESCING_DELAY_MS = 5;
const MAX_TRACKED_CONVERSATIONS = 10_000;

/**
 * Emits `message:new`. Processes exchange only committed sequence number ranges;
 * each reads the rows itself and emits to its own sockets, in order.
 */
export function createMessageRelay({ pool, broadcaster, logger }) {
  // The contiguous range already emitted per conversation, least recently used first.
  const emittedRanges = new Map();

  // Extends the emitted range to cover `first` to `last`; returns the added parts.
  function claimRanges(conversationId, first, last) {
    const emitted = emittedRanges.get(conversationId) ?? {
      first,
      last: first - 1,
    };
    emittedRanges.delete(conversationId);
    emittedRanges.set(conversationId, {
      first: Math.min(first, emitted.first),
      last: Math.max(last, emitted.last),
    });
    if (emittedRanges.size > MAX_TRACKED_CONVERSATIONS) {
      emittedRanges.delete(emittedRanges.keys().next().value);
    }
    return [
      { conversationId, first, last: emitted.first - 1 },
      { conversationId, first: emitted.last + 1, last },
    ].filter((range) => range.first <= range.last);
  }

  const enqueueRange = createBatchQueue(async (conversationId, ranges) => {
    const first = Math.min(...ranges.map((range) => range.first));
    const last = Math.max(...ranges.map((range) => range.last));
    try {
      for (const range of claimRanges(conversationId, first, last)) {
        for (const row of await selectBroadcastRange(pool, range)) {
          broadcaster.emitToLocalAudience(
            row.audience,
            EVENTS.messageNew,
            serializeMessage(row)
          );
        }
      }
    } catch (error) {
      logger.warn(error, "message broadcast failed; clients will catch up");
    }
    await delay(COALESCING_DELAY_MS);
  });

  function relayRange(range) {
    enqueueRange(range.conversationId, range);
  }

  broadcaster.subscribeToCommittedRanges(relayRange);
  return {
    publishRange(range) {
      relayRange(range);
      broadcaster.publishCommittedRange(range);
    },
  };
}
