import { randomUUID } from "node:crypto";

import {
  createTestClient,
  createTestEnvironment,
  startServerProcess,
  startTcpProxy,
} from "@porchside/dev/testing/index.js";

async function startProxiedProcess(environment, cleanups) {
  const applicationName = randomUUID();
  const url = new URL(environment.env.DATABASE_URL);
  url.port ||= "5432";
  url.searchParams.set("application_name", applicationName);
  const databaseProxy = await startTcpProxy({ url });
  cleanups.push(databaseProxy.close);
  const server = await startServerProcess({
    environment,
    env: { DATABASE_URL: databaseProxy.url },
  });
  cleanups.push(() => server.stop("SIGKILL"));
  return Object.assign(server, {
    databaseProxy,
    /** Terminates this process's connections to its scratch database. */
    terminateConnections: () =>
      environment.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1`,
        [applicationName]
      ),
  });
}

/**
 * Starts `processCount` server processes at once on one empty database, until
 * `test` ends. Each reaches the database through its own `databaseProxy`.
 */
export async function startCluster(test, processCount) {
  const environment = await createTestEnvironment();
  const cleanups = [environment.close];
  const starts = Array.from({ length: processCount }, () =>
    startProxiedProcess(environment, cleanups)
  );
  test.after(async () => {
    await Promise.allSettled(starts);
    for (const cleanup of cleanups.reverse()) await cleanup();
  });
  return Promise.all(starts);
}

/** Returns `member` with the same session and a client of `server`. */
export function routeMember(member, server) {
  return { ...member, ...createTestClient(server, member.token) };
}
