import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { format as formatUrl } from "node:url";

import express from "express";

import { createContext } from "./createContext.js";
import { createSocketServer } from "./gateways/socketServer.js";
import { startJobWorkers } from "./jobs/index.js";
import { prioritizeAccepts } from "./middlewares/acceptPriority.js";
import { mountRoutes } from "./routes/index.js";
import { mountSocketHandlers } from "./sockets/index.js";

const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

/**
 * Composes the HTTP API, the socket server and the job workers.
 * `dependencies` is `{config, pool, logger, mailer, createPushGateway, clock}`.
 * The caller migrates the database first and ends `pool` after `close()`.
 */
export async function createServer(dependencies) {
  const { config, pool, logger } = dependencies;
  const app = express();
  const httpServer = createHttpServer(app);
  const io = createSocketServer(httpServer, pool, logger);
  const context = await createContext(dependencies, io);
  app.use(prioritizeAccepts(httpServer));
  mountRoutes(app, context);
  const stopSocketHandlers = mountSocketHandlers(io, app, context);
  await startJobWorkers(context);

  async function drainConnections() {
    await stopSocketHandlers();
    // Ends each busy connection after its response, and a stalled one at the timeout.
    httpServer.keepAliveTimeout = 1;
    const timer = setTimeout(
      () => httpServer.closeAllConnections(),
      REQUEST_DRAIN_TIMEOUT_MS
    );
    await io.close();
    clearTimeout(timer);
  }

  return {
    context,
    async listen() {
      // The backlog admits every client reconnecting at once after a restart.
      httpServer.listen({
        port: config.port,
        host: config.host,
        backlog: 8192,
      });
      await once(httpServer, "listening").catch((cause) => {
        throw new Error(
          `Cannot listen (${cause.message}). Correct HOST or PORT.`,
          { cause }
        );
      });
      const { address, port } = httpServer.address();
      return formatUrl({ protocol: "http", hostname: address, port });
    },
    async close() {
      await Promise.all([drainConnections(), context.jobQueue.stop()]);
    },
  };
}
