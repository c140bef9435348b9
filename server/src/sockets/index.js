import { EVENTS, MINUTE_MS } from "@porchside/common";

import {
  authenticateMember,
  disconnectRevokedSessions,
} from "../controllers/sessions.js";
import { serializeError } from "../serializers/errors.js";
import { RequestError } from "../utils/RequestError.js";
import { createTaskTracker } from "../utils/taskTracker.js";
import { createSendHandler } from "./sendHandler.js";

const MAX_SOCKETS_PER_MEMBER = 10;
const SESSION_CHECK_INTERVAL_MS = 15_000;

// A WebSocket upgrade bypasses Express, whose `request.ip` applies TRUST_PROXY.
function getIpAddress(app, { headers, socket }) {
  return Object.assign(Object.create(app.request), { headers, socket }).ip;
}

async function authenticateSocket(context, app, socket) {
  const viewer = await authenticateMember(context, {
    token: socket.handshake.auth.token,
    ipAddress: getIpAddress(app, socket.request),
  });
  if (socket.nsp.adapter.rooms.get(viewer.id)?.size >= MAX_SOCKETS_PER_MEMBER) {
    throw new RequestError("rate_limited", {
      message: "Porchside is open on too many devices.",
      retry_after_ms: MINUTE_MS,
    });
  }
  socket.data = { userId: viewer.id, sessionId: viewer.session_id };
  socket.join([viewer.id, viewer.session_id]);
}

/**
 * Handles connections and events. Returns a function that stops accepting sends
 * and resolves when those in progress are acknowledged.
 */
export function mountSocketHandlers(io, app, context) {
  const handleSend = createSendHandler(context);
  const { trackTask, waitForTasks } = createTaskTracker();
  let isStopping = false;

  io.use((socket, next) =>
    authenticateSocket(context, app, socket).then(next, (cause) => {
      const data = serializeError(cause, context.logger);
      next(Object.assign(new Error(data.code), { data }));
    })
  );
  io.on("connection", (socket) => {
    socket.on(EVENTS.messageSend, (...eventArguments) => {
      // The client repeats an unacknowledged send after it reconnects.
      if (!isStopping) trackTask(handleSend(socket.data, eventArguments));
    });
  });

  // A revocation is missed while this process's LISTEN connection is down.
  const timer = setInterval(() => {
    const sessionIds = Array.from(
      io.sockets.sockets.values(),
      (socket) => socket.data.sessionId
    );
    disconnectRevokedSessions(context, sessionIds).catch((error) =>
      context.logger.warn(error, "session check failed")
    );
  }, SESSION_CHECK_INTERVAL_MS);

  return async function stopSocketHandlers() {
    isStopping = true;
    clearInterval(timer);
    await waitForTasks();
  };
}
