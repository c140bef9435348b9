import { after } from "node:test";

import { startTestServer } from "@porchside/dev/testing/index.js";

/** Starts a server with a frozen clock for the tests of the enclosing describe(). */
export async function startSuiteServer() {
  const server = await startTestServer();
  after(server.close);
  server.clock.freeze();
  return server;
}
