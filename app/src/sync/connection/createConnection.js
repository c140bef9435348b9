import { EVENTS, REQUEST_TIMEOUT_MS, SECOND_MS } from "@porchside/common";

import { ApiError } from "../../services/api/ApiError.js";
import { subscribeToValue } from "../../stores/subscribeToValue.js";
import {
  combineCleanups,
  createTimer,
  ignoreError,
} from "../../utils/data/tasks.js";

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

const selectSocketToken = ({ status, token }) =>
  status === "signed_in" ? token : null;

/** Keeps one socket connected while a member is signed in and the device is online. */
export function createConnection({ services, stores, session }) {
  const subscriptions = new Set();
  const retryTimer = createTimer(updateSocket);
  let socket = null;
  let retryCount = 0;
  let isFirstAttempt = false;

  const setStatus = (status) => stores.connection.setState({ status });

  function handleInterruption(error) {
    if (error?.code === "unauthorized") {
      session.expireSession();
      return;
    }
    isFirstAttempt = false;
    setStatus("reconnecting");
    // Socket.IO retries by itself, except after a refusal or a server-side disconnect.
    if (socket.active) return;
    const delayMs = Math.min(
      MIN_RETRY_DELAY_MS * 2 ** retryCount,
      MAX_RETRY_DELAY_MS
    );
    retryCount += 1;
    retryTimer.scheduleCall(delayMs * (0.5 + Math.random()));
  }

  function openSocket(token) {
    isFirstAttempt = true;
    socket = services.createSocket(services.apiUrl, {
      auth: { token },
      transports: ["websocket"],
      forceNew: true,
    });
    socket.on("connect", () => {
      retryCount = 0;
      setStatus("connected");
    });
    socket.on("connect_error", (error) => handleInterruption(error.data));
    socket.on("disconnect", () => handleInterruption());
    socket.onAny((eventName, payload) => {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName)
          subscription.listener(payload);
      }
    });
  }

  function closeSocket() {
    retryTimer.cancelCall();
    socket?.off().offAny().disconnect();
    socket = null;
  }

  /** Connects without waiting for the backoff, or disconnects when offline. */
  function updateSocket() {
    const token = selectSocketToken(stores.session.getState());
    const { isOnline } = stores.device.getState();
    if (isOnline && socket && (socket.connected || isFirstAttempt)) return;
    closeSocket();
    if (!isOnline) setStatus("reconnecting");
    else if (token) openSocket(token);
    // The keychain may have been locked at start.
    else session.getToken().catch(ignoreError);
  }

  return {
    start: () =>
      combineCleanups([
        subscribeToValue(stores.session, selectSocketToken, updateSocket),
        stores.device.subscribe(updateSocket),
        closeSocket,
        () => setStatus("connecting"),
      ]),

    isConnected: () => stores.connection.getState().status === "connected",

    /** Calls `listener(isConnected)` on each change. */
    subscribeToStatus: (listener) =>
      subscribeToValue(
        stores.connection,
        ({ status }) => status === "connected",
        listener
      ),

    /** Calls `listener(payload)` for a server event, across reconnects and sessions. */
    subscribeToEvent(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },

    /** Emits message:send. Resolves with the stored message or rejects with an ApiError. */
    async sendMessage(payload) {
      const { message, error } = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(EVENTS.messageSend, payload)
        .catch((cause) => ({
          error: { code: "timeout", message: cause.message },
        }));
      if (error) throw new ApiError(error);
      return message;
    },
  };
}
