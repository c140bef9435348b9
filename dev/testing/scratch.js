import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  withMaintenanceClient,
} from "../server/postgres.js";

const NAME_PREFIX = `porchside_test_${randomBytes(6).toString("hex")}`;
const ROOT_DIRECTORY = path.join(os.tmpdir(), NAME_PREFIX);
const REAPER_PATH = path.join(import.meta.dirname, "reaper.js");

let nameCount = 0;

function startReaper() {
  // Detached, so that Ctrl-C in the terminal does not reach it.
  spawn(process.execPath, [REAPER_PATH, NAME_PREFIX, ROOT_DIRECTORY], {
    detached: true,
    stdio: ["pipe", "ignore", "ignore"],
  }).unref();
}

function allocateName() {
  if (nameCount === 0) startReaper();
  nameCount += 1;
  return `${NAME_PREFIX}_${nameCount}`;
}

/**
 * Creates an empty database, dropped by drop() or else when this process ends.
 * Commits do not wait for the disk unless `isDurable` is set, as benchmarks need.
 */
export async function createScratchDatabase({ isDurable = false } = {}) {
  const name = allocateName();
  await withMaintenanceClient(async (client) => {
    await createDatabase(client, name);
    if (isDurable) return;
    await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => withMaintenanceClient((client) => dropDatabase(client, name)),
  };
}

/** Creates an empty directory that is deleted when this process ends. */
export async function createScratchDirectory() {
  const directory = path.join(ROOT_DIRECTORY, allocateName());
  await mkdir(directory, { recursive: true });
  return directory;
}
