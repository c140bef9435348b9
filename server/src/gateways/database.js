import path from "node:path";

import { runner } from "node-pg-migrate";
import pg from "pg";

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

// Below the app's request timeout, so that a silent database gives a 503.
const DATABASE_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUTS = {
  query_timeout: DATABASE_TIMEOUT_MS,
  // Ends the backend of an abandoned query that is waiting for a lock.
  lock_timeout: DATABASE_TIMEOUT_MS,
};

// SQLSTATE classes: connection, rollback, resources, operator intervention; and lock_timeout.
const TRANSIENT_SQLSTATE = /^(08|40|53|57|55P03)/;
// pg gives these client-side failures no code.
const CONNECTION_FAILURE =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;

const statementNames = new Map();

export function createPool(databaseUrl, logger, timeouts = QUERY_TIMEOUTS) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    // Frees the locks of an unreachable process before other processes time out.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS / 2,
    ...timeouts,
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

/** Runs `callback(untimedPool)` on a temporary pool whose queries have no timeout. */
export async function runWithUntimedPool(pool, logger, callback) {
  const untimedPool = createPool(pool.options.connectionString, logger, {});
  try {
    return await callback(untimedPool);
  } finally {
    await untimedPool.end();
  }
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

async function applyMigrations(pool, logger) {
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

/** Applies pending migrations. Concurrent callers wait for each other. */
export function migrateDatabase(pool, logger) {
  return runWithUntimedPool(pool, logger, (untimedPool) =>
    applyMigrations(untimedPool, logger)
  );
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

// release(error) destroys the connection, which also rolls back.
async function rollBackTransaction(client, error) {
  // ROLLBACK would wait behind a query that timed out.
  if (CONNECTION_FAILURE.test(error.message)) return client.release(error);
  await client.query("ROLLBACK").then(() => client.release(), client.release);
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
    await rollBackTransaction(client, error);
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
