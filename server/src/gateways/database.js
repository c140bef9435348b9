import path from "node:path";

import { runner } from "node-pg-migrate";
import pg from "pg";

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

// SQLSTATE classes: connection, rollback, resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
// pg gives these client-side failures no code.
const CONNECTION_FAILURE =
  /^(Connection terminated|timeout exceeded)|not queryable$/;

const statementNames = new Map();

export function createPool(databaseUrl, logger) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    types,
  });
  // An "error" event without a listener ends the process. A checked-out client
  // emits its own; the pool repeats those of idle clients.
  pool.on("connect", (client) => {
    client.on("error", (error) =>
      logger.warn(error, "database connection lost")
    );
  });
  pool.on("error", () => {});
  return pool;
}

async function connectAtStartup(pool) {
  try {
    // Throws synchronously when the URL is malformed.
    return await pool.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL (${cause.message || cause.code}). Start it, or correct DATABASE_URL.`,
      { cause }
    );
  }
}

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(pool, logger) {
  const client = await connectAtStartup(pool);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (line) => logger.debug(line),
    });
  } finally {
    client.release();
  }
}

/** Runs the constant SQL `text` as a prepared statement and returns its rows. */
export async function queryRows(database, text, values = []) {
  if (!statementNames.has(text))
    statementNames.set(text, `statement_${statementNames.size}`);
  const result = await database.query({
    name: statementNames.get(text),
    text,
    values,
  });
  return result.rows;
}

/** Like queryRows, but returns the first row or undefined. */
export async function queryRow(database, text, values) {
  const rows = await queryRows(database, text, values);
  return rows[0];
}

/**
 * Commits `callback(transaction)`, or rolls back when it rejects. Functions
 * passed to `transaction.afterCommit` run only after a successful commit.
 */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  try {
    await client.query("BEGIN");
    result = await callback({
      query: (query, values) => client.query(query, values),
      afterCommit: (commitCallback) => commitCallbacks.push(commitCallback),
    });
    await client.query("COMMIT");
  } catch (error) {
    // release(rollbackError) destroys the connection instead of reusing it.
    await client.query("ROLLBACK").then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  for (const commitCallback of commitCallbacks) commitCallback();
  return result;
}

/** Returns true when `error` means that a retry may succeed. */
export function isTransientDatabaseError(error) {
  if (error instanceof pg.DatabaseError) {
    return error.severity === "FATAL" || TRANSIENT_SQLSTATE.test(error.code);
  }
  return (
    /^E[A-Z]+$|^EAI_/.test(error.code) || CONNECTION_FAILURE.test(error.message)
  );
}
