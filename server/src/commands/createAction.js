import { createServer as createHttpServer } from "node:http";
import { setImmediate } from "node:timers/promises";

import { readConfig } from "../config.js";
import { createContext } from "../createContext.js";
import { createProductionDependencies } from "../createProductionDependencies.js";
import { createSocketServer } from "../gateways/socketServer.js";

// Socket.IO does not return the promise of a broadcast, and pool.end() discards
// queries that have no client yet, so the adapter's queries are tracked here.
function createPublisherPool(pool) {
  const pendingQueries = [];
  return {
    query(text, values) {
      const result = pool.query(text, values);
      pendingQueries.push(result);
      return result;
    },
    // A command has no sockets, so the adapter gets no LISTEN client.
    connect: () => new Promise(() => {}),
    async waitForQueries() {
      while (pendingQueries.length > 0) {
        await Promise.allSettled(pendingQueries.splice(0));
        // A large payload takes a second query.
        await setImmediate();
      }
    },
  };
}

/**
 * Returns a commander action that prints the result of
 * `handleCommand(context, ...arguments, options)`, publishes its broadcasts to
 * the running servers and closes every connection.
 */
export function createAction(handleCommand) {
  return async (...commandArguments) => {
    const dependencies = await createProductionDependencies({
      ...readConfig(process.env),
      logLevel: "warn",
    });
    const { pool, logger } = dependencies;
    const publisherPool = createPublisherPool(pool);
    const io = createSocketServer(createHttpServer(), publisherPool, logger);
    const context = await createContext(dependencies, io);
    try {
      // Scheduling is left to the servers, so no poll is in flight at pool.end().
      await context.jobQueue.stop();
      console.log(await handleCommand(context, ...commandArguments));
    } finally {
      await io.close();
      await publisherPool.waitForQueries();
      await pool.end();
    }
  };
}
