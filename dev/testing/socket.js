import { randomUUID } from "node:crypto";
import { EVENTS, REQUEST_TIMEOUT_MS } from "@porchside/common";
import { io } from "socket.io-client";
import { waitUntil } from "./waitUntil.js";

/**
 * Connects a Socket.IO client that records its events and never reconnects.
 * A refusal rejects with the connect_error, whose `data` is `{code, message}`.
 */
export async function connectSocket(url, token, headers) {
  const socket = io(url, {
    auth: { token },
    extraHeaders: headers,
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    ackTimeout: REQUEST_TIMEOUT_MS,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });

  const getEvents = (name) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload);

  return Object.assign(socket, {
    events,
    getEvents,
    /** Resolves to the first matching payload, including one already received. */
    waitForEvent: (name, predicate = () => true) =>
      waitUntil(() => getEvents(name).find(predicate), {
        description: `the event ${name} matching ${predicate}`,
      }),
    /** Resolves to the acknowledgement: `{message}` or `{error}`. */
    sendMessage: (conversationId, body, fields) =>
      socket.emitWithAck(EVENTS.messageSend, {
        conversation_id: conversationId,
        client_id: randomUUID(),
        body,
        ...fields,
      }),
  });
}
