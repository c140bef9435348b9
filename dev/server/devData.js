import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withMaintenanceClient,
} from "./postgres.js";

function createInitialState() {
  return {
    // A random name cannot be that of a database that something else created.
    databaseName: `porchside_dev_${randomBytes(6).toString("hex")}`,
    appSecret: randomBytes(32).toString("hex"),
    isSeeded: false,
  };
}

/**
 * Returns the server settings of the database and media that belong to
 * `dataDirectory`. They are first created and passed to `seedData` when they are
 * missing, when an earlier seed was interrupted, or when `shouldReset` is set.
 */
export async function prepareDevData({ dataDirectory, shouldReset, seedData }) {
  const statePath = path.join(dataDirectory, "state.json");
  const state = fs.existsSync(statePath)
    ? JSON.parse(fs.readFileSync(statePath))
    : createInitialState();
  const saveState = (isSeeded) =>
    fs.writeFileSync(statePath, JSON.stringify({ ...state, isSeeded }));
  const settings = {
    DATABASE_URL: getDatabaseUrl(state.databaseName),
    APP_SECRET: state.appSecret,
    MEDIA_DIRECTORY: path.join(dataDirectory, "media"),
  };

  const isUsable = (await hasDatabase(state.databaseName)) && state.isSeeded;
  if (isUsable && !shouldReset) return settings;

  fs.rmSync(settings.MEDIA_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(settings.MEDIA_DIRECTORY, { recursive: true });
  saveState(false);
  await withMaintenanceClient(async (client) => {
    await dropDatabase(client, state.databaseName);
    await createDatabase(client, state.databaseName);
  });
  await seedData(settings);
  saveState(true);
  return settings;
}
