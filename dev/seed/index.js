import { MEETING_RESOURCE_ID, MINUTE_MS } from "@porchside/common";
import { createEnvironment } from "../testing/environment.js";
import { startTestServer } from "../testing/testServer.js";
import { TIMELINE } from "./timeline.js";

export { TEST_LOGINS } from "./members.js";

const MEETING_URL = "https://meet.example.com/porchside-weekly";

/**
 * Replays the sample history through the API of an empty startTestServer()
 * server, moving its clock to the time of each step. Returns the `members` and
 * `messages` by key.
 */
export async function seedSampleData(server) {
  const members = {};
  const messages = {};
  for (const { minutesAgo, runStep } of TIMELINE) {
    server.clock.advance(-minutesAgo * MINUTE_MS);
    await runStep({ server, members, messages });
    server.clock.advance(minutesAgo * MINUTE_MS);
  }
  await server.pool.query("UPDATE resources SET value = $2 WHERE id = $1", [
    MEETING_RESOURCE_ID,
    MEETING_URL,
  ]);
  return { members, messages };
}

/** Migrates and seeds the empty database in `settings`, through a temporary server. */
export async function seedDatabase(settings) {
  const environment = await createEnvironment(settings);
  const server = await startTestServer({ environment });
  await seedSampleData(server);
  await server.close();
  await environment.close();
}
