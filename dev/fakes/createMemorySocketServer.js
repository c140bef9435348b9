import { EVENTS } from "@porchside/common";

import { createEmitter } from "./createEmitter.js";

// Implements the part of socket.io-client's Socket that the app uses.
function createClientSocket(handleSend) {
  const emitter = createEmitter();
  const pendingRejections = new Set();
  const unsubscribers = [];
  let handleEvent = null;

  const socket = {
    connected: false,
    active: true,
    on(name, listener) {
      unsubscribers.push(
        emitter.subscribe((event) => event === name && listener())
      );
    },
    off() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      return socket;
    },
    onAny(listener) {
      handleEvent = listener;
    },
    offAny() {
      handleEvent = null;
      return socket;
    },
    disconnect() {
      socket.active = false;
      if (!socket.connected) return;
      socket.connected = false;
      emitter.emit("disconnect");
      pendingRejections.forEach((reject) =>
        reject(new Error("socket has been disconnected"))
      );
    },
    timeout: (timeoutMs) => ({
      emitWithAck(name, payload) {
        let timeoutId;
        return new Promise((resolve, reject) => {
          timeoutId = setTimeout(
            () => reject(new Error("operation has timed out")),
            timeoutMs
          );
          pendingRejections.add(reject);
          if (name === EVENTS.messageSend)
            queueMicrotask(() => handleSend(payload, resolve));
        }).finally(() => clearTimeout(timeoutId));
      },
    }),
  };

  queueMicrotask(() => {
    socket.connected = socket.active;
    if (socket.connected) emitter.emit("connect");
  });
  const deliverEvent = (name, payload) =>
    socket.connected && handleEvent?.(name, payload);
  return { socket, deliverEvent };
}

/**
 * An in-memory Socket.IO stand-in for one `sender`, with five events:
 * message:send, message:new, message:removed, message:hidden and
 * reaction:changed. Pass its `createSocket` in the app's services.
 */
export function createMemorySocketServer(sender) {
  const clients = [];
  let revision = 0;

  function broadcastEvent(name, payload) {
    if (!server.isSilent)
      clients.forEach((client) => client.deliverEvent(name, payload));
  }

  function broadcastChange(name, { id, conversation_id }, fields) {
    revision += 1;
    broadcastEvent(name, {
      conversation_id,
      message_id: id,
      revision,
      ...fields,
    });
  }

  function storeMessage(payload) {
    revision += 1;
    const message = {
      ...payload,
      id: crypto.randomUUID(),
      sequence_number: revision,
      revision,
      created_at: new Date().toISOString(),
      sender,
      status: "visible",
      reaction_counts: {},
      viewer_reactions: [],
    };
    server.messages.push(message);
    broadcastEvent(EVENTS.messageNew, message);
    return message;
  }

  function handleSend(payload, acknowledge) {
    server.sends.push(payload);
    const storedMessage = server.messages.find(
      ({ client_id }) => client_id === payload.client_id
    );
    const error = storedMessage ? null : server.findSendError(payload);
    const response = error
      ? { error }
      : { message: storedMessage ?? storeMessage(payload) };
    if (!server.isSilent) acknowledge(response);
  }

  const server = {
    messages: [],
    // The payload of every message:send, repeats and refusals included.
    sends: [],
    // While true, messages are stored but nothing reaches a client.
    isSilent: false,
    // Replace to refuse sends: return `{code, message, …}` or null.
    findSendError: () => null,
    createSocket() {
      const client = createClientSocket(handleSend);
      clients.push(client);
      return client.socket;
    },
    disconnectSockets: () =>
      clients.forEach(({ socket }) => socket.disconnect()),
    removeMessage: (message) => broadcastChange(EVENTS.messageRemoved, message),
    hideMessage: (message) => broadcastChange(EVENTS.messageHidden, message),
    setReactionCounts: (message, reaction_counts) =>
      broadcastChange(EVENTS.reactionChanged, message, { reaction_counts }),
  };
  return server;
}
