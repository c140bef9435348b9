import { SECOND_MS } from "@porchside/common";

import { isTransientError } from "../../services/api/ApiError.js";
import { omitKey } from "../../utils/data/collections.js";
import {
  createCoalescer,
  createThrottle,
  ignoreError,
} from "../../utils/data/tasks.js";

const MIN_SEND_INTERVAL_MS = SECOND_MS;

/** Applies reading at once, and stores each read cursor until the server has it. */
export function createReadCursors({ api, stores, memberStorage, lists }) {
  const store = stores.readCursors;
  const runCoalesced = createCoalescer();
  const sendThrottle = createThrottle(sendCursors, MIN_SEND_INTERVAL_MS);

  function saveCursors(cursors) {
    store.setState(cursors, true);
    memberStorage.writeValue("readCursors", cursors).catch(ignoreError);
  }

  async function sendCursor([conversationId, sequenceNumber]) {
    try {
      await api.conversations.setReadCursor(conversationId, sequenceNumber);
      lists.confirmReadCursor(conversationId, sequenceNumber);
    } catch (error) {
      if (isTransientError(error) || error.code === "rate_limited") return;
    }
    if (store.getState()[conversationId] === sequenceNumber) {
      saveCursors(omitKey(store.getState(), conversationId));
    }
  }

  /** Sends the unsent cursors. One that fails stays for the next call. */
  function sendCursors() {
    sendThrottle.cancelCall();
    return runCoalesced("cursors", () =>
      Promise.all(Object.entries(store.getState()).map(sendCursor))
    );
  }

  return {
    sendCursors,

    start(storedValues) {
      store.setState(storedValues.readCursors ?? {}, true);
      return sendThrottle.cancelCall;
    },

    markRead(conversationId, sequenceNumber) {
      if (!stores.session.getState().user) return;
      const currentCursor =
        store.getState()[conversationId] ??
        lists.findConversation(conversationId)?.read_sequence_number ??
        0;
      if (sequenceNumber <= currentCursor) return;
      saveCursors({ ...store.getState(), [conversationId]: sequenceNumber });
      lists.applyUnsentCursor(conversationId);
      if (stores.device.getState().isOnline) sendThrottle.scheduleCall();
    },
  };
}
