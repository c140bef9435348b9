// Usage: node reaper.js DATABASE_PREFIX DIRECTORY
// Removes the scratch data of the parent process once standard input closes,
// which also happens when the parent crashes or is killed.
import { rm } from "node:fs/promises";
import { finished } from "node:stream/promises";
import { dropDatabase, withMaintenanceClient } from "../server/postgres.js";

const [databasePrefix, directory] = process.argv.slice(2);

await finished(process.stdin.resume());
await withMaintenanceClient(async (client) => {
  const { rows } = await client.query(
    "SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
    [databasePrefix]
  );
  for (const { datname } of rows) await dropDatabase(client, datname);
}).finally(() => rm(directory, { recursive: true, force: true }));
