import { createPool, migrateDatabase } from "./gateways/database.js";
import { createLogger } from "./gateways/logger.js";
import { createMailer } from "./gateways/mailer.js";
import { createPushGateway } from "./gateways/pushGateway.js";

/** Applies pending migrations and returns the real gateways for `config`. */
export async function createProductionDependencies(config) {
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  await migrateDatabase(pool, logger);
  return {
    config,
    logger,
    pool,
    mailer: createMailer(config),
    createPushGateway,
    clock: { now: () => new Date() },
  };
}
