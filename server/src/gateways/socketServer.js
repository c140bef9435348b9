import { createAdapter } from "@socket.io/postgres-adapter";
import { Server } from "socket.io";

const MAX_FRAME_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 30_000;
const CLOSE_TIMEOUT_MS = 1000;

// The adapter replaces its client after a termination or a failed LISTEN, and
// never releases the old one, so each replacement would leak a pool slot.
function createAdapterPool(pool) {
  let listenClient = null;

  function releaseListenClient() {
    // The adapter's "end" listener would schedule another replacement.
    listenClient?.removeAllListeners("end").release(true);
    listenClient = null;
  }

  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      releaseListenClient();
      listenClient = client.once("end", releaseListenClient);
      return client;
    },
  };
}

/** Attaches Socket.IO to `httpServer`, linked to other processes through PostgreSQL. */
export function createSocketServer(httpServer, pool, logger) {
  const io = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    adapter: createAdapter(createAdapterPool(pool), {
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
