import os from "node:os";
import pg from "pg";

/** A missing prerequisite. Its one-line message says how to fix it. */
export class SetupError extends Error {}

function getMaintenanceUrl() {
  // $USER, which pg falls back on, is unset in many containers.
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432/postgres`
  );
}

/** Returns the URL of `databaseName` on the configured PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `callback(client)` on a connection that can create and drop databases. */
export async function withMaintenanceClient(callback) {
  const client = new pg.Client({
    connectionString: getMaintenanceUrl(),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres.`
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Creates the empty database `databaseName` through a maintenance client. */
export async function createDatabase(client, databaseName) {
  try {
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`
    );
  } catch (error) {
    throw new SetupError(
      `Cannot create the database ${databaseName} (${error.message}). Set DATABASE_URL to a PostgreSQL user with the CREATEDB privilege.`
    );
  }
}

/** Drops `databaseName` and terminates its remaining connections. */
export async function dropDatabase(client, databaseName) {
  await client.query(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`
  );
}

/** Returns true when `databaseName` exists. */
export async function hasDatabase(databaseName) {
  const { rowCount } = await withMaintenanceClient((client) =>
    client.query("SELECT FROM pg_database WHERE datname = $1", [databaseName])
  );
  return rowCount > 0;
}
