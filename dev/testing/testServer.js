import { createApiServer } from "../server/apiServer.js";
import { createTestClock } from "./clock.js";
import { createServerHandle } from "./serverHandle.js";
import { waitUntil } from "./waitUntil.js";

/**
 * Starts the real server in this process. `env` overrides settings. Pass the
 * `environment` and `clock` of another server to share its database and time.
 */
export function startTestServer({
  clock = createTestClock(),
  ...options
} = {}) {
  const pushes = [];
  const logs = [];
  const logStream = { write: (line) => logs.push(JSON.parse(line)) };

  return createServerHandle(options, async (env) => {
    const server = await createApiServer({ env, clock, pushes, logStream });
    return {
      url: await server.listen(),
      stop: server.close,
      context: server.context,
      clock,
      logs,
      pushes,
      waitForPush: (predicate) =>
        waitUntil(() => pushes.find(predicate), {
          description: `a push matching ${predicate}`,
        }),
    };
  });
}
