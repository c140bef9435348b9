import { createAdapter } from "@socket.io/postgres-adapter";
import { Server } from "socket.io";

import { createAdapterPool } from "./adapterPool.js";

const MAX_FRAME_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 1000;

/** Attaches Socket.IO to `httpServer`, linked to other processes through PostgreSQL. */
export function createSocketServer(httpServer, pool, logger) {
  // Sockets that predate a LISTEN have missed events. Clients reconnect and catch up.
  const adapterPool = createAdapterPool(pool, logger, () =>
    io.sockets.sockets.forEach((socket) => socket.conn.close())
  );
  httpServer.once("close", adapterPool.end);
  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn(error, "broadcast failed"),
    }),
  });
  // Write all frames of one flush with a single system call.
  io.engine.on("flush", (connection) => connection.request.socket.cork());
  io.engine.on("drain", (connection) => connection.request.socket.uncork());
  // ws waits 30 s for an unreachable client's close frame, which delays shutdown.
  io.engine.on("connection", (connection) => {
    const { socket } = connection.request;
    connection.once("close", () =>
      socket.setTimeout(CLOSE_TIMEOUT_MS, () => socket.destroy())
    );
  });
  return io;
}
