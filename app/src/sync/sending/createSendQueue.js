import { MAX_QUEUED_MESSAGES, SECOND_MS } from "@porchside/common";

import { subscribeToValue } from "../../stores/subscribeToValue.js";
import {
  combineCleanups,
  createTimer,
  ignoreError,
} from "../../utils/data/tasks.js";
import { deliverEntry } from "./deliverEntry.js";
import {
  createEntry,
  EnqueueError,
  getFailureFields,
  WAITING_FIELDS,
} from "./queueEntry.js";

const SERVER_ERROR_CODES = ["internal_error", "service_unavailable"];
const SERVER_ERROR_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS];
const DISCONNECT_DETECTION_MS = SECOND_MS;

/**
 * The only send path: stores each message, then delivers one at a time, in
 * order. `onAcknowledged(message)` receives each acknowledged message.
 */
export function createSendQueue(context, onAcknowledged) {
  const { stores, memberStorage, session, connection } = context;
  const store = stores.sendQueue;
  const unsavedIds = new Set();
  const pauseTimer = createTimer(sendNextEntry);
  let activeAttempt = null;
  let serverErrorCount = 0;

  const getEntries = () => store.getState().entries;
  const findEntry = (clientId) =>
    getEntries().find((entry) => entry.client_id === clientId);
  const writeEntries = () =>
    memberStorage.writeValue("sendQueue", getEntries());
  // An outdated stored queue only repeats a client_id, which the server ignores.
  const saveEntries = () => writeEntries().catch(ignoreError);

  function updateEntry(clientId, fields) {
    store.setState({
      entries: getEntries().map((entry) =>
        entry.client_id === clientId ? { ...entry, ...fields } : entry
      ),
    });
  }

  function abortAttempt() {
    if (!activeAttempt) return;
    const { clientId, controller } = activeAttempt;
    activeAttempt = null;
    controller.abort();
    updateEntry(clientId, WAITING_FIELDS);
  }

  function removeEntry(clientId) {
    store.setState({
      entries: getEntries().filter((entry) => entry.client_id !== clientId),
    });
    if (activeAttempt?.clientId === clientId) abortAttempt();
    serverErrorCount = 0;
    saveEntries();
    sendNextEntry();
  }

  /** Returns how long `error` pauses the queue, or undefined when it fails `entry` alone. */
  function getPauseMs(entry, error) {
    const isUploadError = entry.upload_progress !== null;
    if (isUploadError) return undefined;
    if (error.code === "rate_limited") return error.retry_after_ms;
    if (!SERVER_ERROR_CODES.includes(error.code)) return undefined;
    return SERVER_ERROR_DELAYS_MS[serverErrorCount];
  }

  function handleFailure(clientId, error) {
    activeAttempt = null;
    const pauseMs = getPauseMs(findEntry(clientId), error);
    if (pauseMs !== undefined) {
      pauseTimer.scheduleCall(pauseMs);
      updateEntry(clientId, WAITING_FIELDS);
      if (error.code === "rate_limited")
        store.setState({ isRateLimited: true });
      else serverErrorCount += 1;
      return;
    }
    serverErrorCount = 0;
    updateEntry(clientId, getFailureFields(error));
    saveEntries();
    // GET /me delivers the suspension, or the 401 that signs out.
    if (["suspended", "unauthorized"].includes(error.code)) {
      session.refreshUser().catch(ignoreError);
    }
    sendNextEntry();
  }

  async function sendEntry(entry) {
    const clientId = entry.client_id;
    const attempt = { clientId, controller: new AbortController() };
    activeAttempt = attempt;
    updateEntry(clientId, { status: "sending" });
    try {
      const message = await deliverEntry(context, entry, {
        signal: attempt.controller.signal,
        onProgress(upload_progress) {
          const isUploading =
            activeAttempt === attempt && !findEntry(clientId).photo_path;
          if (isUploading) updateEntry(clientId, { upload_progress });
        },
        onPhotoPath(photo_path) {
          updateEntry(clientId, { photo_path, upload_progress: null });
          return saveEntries();
        },
      });
      if (activeAttempt === attempt) onAcknowledged(message);
    } catch (error) {
      // An upload fails before the socket reports the disconnect that aborts the attempt.
      if (error.code === "unreachable" && activeAttempt === attempt) {
        await new Promise((resolve) =>
          setTimeout(resolve, DISCONNECT_DETECTION_MS)
        );
      }
      if (activeAttempt === attempt) handleFailure(clientId, error);
    }
  }

  function sendNextEntry() {
    if (activeAttempt) return;
    const entry = getEntries().find(({ status }) => status === "waiting");
    if (!entry) {
      pauseTimer.cancelCall();
      store.setState({ isRateLimited: false });
    } else if (
      connection.isConnected() &&
      !pauseTimer.isPending() &&
      !unsavedIds.has(entry.client_id)
    ) {
      sendEntry(entry);
    }
  }

  return {
    start(storedValues) {
      const entries = (storedValues.sendQueue ?? []).map((entry) =>
        entry.status === "sending" ? { ...entry, ...WAITING_FIELDS } : entry
      );
      store.setState({ entries });
      return combineCleanups([
        connection.subscribeToStatus((isConnected) =>
          isConnected ? sendNextEntry() : abortAttempt()
        ),
        abortAttempt,
        pauseTimer.cancelCall,
      ]);
    },

    /** Resolves with the entry once it is stored, or rejects with an EnqueueError. */
    async enqueueMessage(conversationId, draft) {
      const entry = createEntry(conversationId, draft);
      if (getEntries().length >= MAX_QUEUED_MESSAGES) {
        throw new EnqueueError(
          "queue_full",
          `The queue holds ${MAX_QUEUED_MESSAGES} entries`
        );
      }
      unsavedIds.add(entry.client_id);
      store.setState({ entries: [...getEntries(), entry] });
      try {
        await writeEntries();
      } catch (error) {
        removeEntry(entry.client_id);
        throw new EnqueueError("storage_failed", error.message);
      } finally {
        unsavedIds.delete(entry.client_id);
      }
      sendNextEntry();
      return entry;
    },

    /** Ends the entry whose client_id the member's own stored `message` echoes. */
    confirmDelivery({ client_id, sender }) {
      const isOwn = sender.id === stores.session.getState().user?.id;
      if (isOwn && findEntry(client_id)) removeEntry(client_id);
    },

    /** Requeues a failed or rejected entry; without its quote if the original is gone. */
    retryMessage(clientId) {
      const error = findEntry(clientId)?.error;
      if (!error) return;
      const isOriginalGone = error.field === "reply_to_message_id";
      updateEntry(clientId, {
        ...WAITING_FIELDS,
        ...(isOriginalGone && { reply_to_message_id: null }),
      });
      saveEntries();
      sendNextEntry();
    },

    discardMessage: removeEntry,

    /** Calls `listener` at the first rate-limit pause, and not again until the queue drains. */
    onRateLimit: (listener) =>
      subscribeToValue(
        store,
        ({ isRateLimited }) => isRateLimited,
        (isRateLimited) => isRateLimited && listener()
      ),
  };
}
