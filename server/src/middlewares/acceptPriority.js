import { setImmediate as waitForNextIteration } from "node:timers/promises";

import { createBatchQueue } from "../utils/batchQueue.js";

const MAX_DEFERRAL_MS = 1000;

/**
 * Defers requests while `httpServer` is accepting connections. libuv accepts one
 * per event loop iteration, so a busy loop would starve clients in a mass reconnect.
 */
export function prioritizeAccepts(httpServer) {
  let hasNewConnection = false;
  httpServer.on("connection", () => {
    hasNewConnection = true;
  });
  const enqueueRequest = createBatchQueue(async (key, callbacks) => {
    const deadline = performance.now() + MAX_DEFERRAL_MS;
    while (hasNewConnection && performance.now() < deadline) {
      hasNewConnection = false;
      await waitForNextIteration();
    }
    for (const next of callbacks) next();
  });
  return (request, response, next) => enqueueRequest("requests", next);
}
