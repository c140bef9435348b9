import { EVENTS, MINUTE_MS } from "@porchside/common";

import {
  authenticateMember,
  disconnectRevokedSessions,
} from "../controllers/sessions.js";
import { serializeError } from "../serializers/errors.js";
import { RequestError } from "../utils/RequestError.js";
import { createSendHandler } from "./sendHandler.js";

const MAX_SOCKETS_PER_MEMBER = 10;
const SESSION_CHECK_INTERVAL_MS = 15_000;

async function authenticateSocket(context, socket) {
  const { auth, address } = socket.handshake;
  const viewer = await authenticateMember(context, {
    token: auth.token,
    ipAddress: address,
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

/** Handles connections and events. Returns a function that stops the session checks. */
export function mountSocketHandlers(io, context) {
  const handleSend = createSendHandler(context);

  io.use((socket, next) =>
    authenticateSocket(context, socket).then(next, (cause) => {
      const data = serializeError(cause, context.logger);
      next(Object.assign(new Error(data.code), { data }));
    })
  );
  io.on("connection", (socket) => {
    socket.on(EVENTS.messageSend, (...eventArguments) =>
      handleSend(socket.data, eventArguments)
    );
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
  return () => clearInterval(timer);
}
