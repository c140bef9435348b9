import { readConfig } from "@porchside/server/src/config.js";
import { createServer } from "@porchside/server/src/createServer.js";
import {
  createPool,
  migrateDatabase,
} from "@porchside/server/src/gateways/database.js";
import { createLogger } from "@porchside/server/src/gateways/logger.js";
import { createMailer } from "@porchside/server/src/gateways/mailer.js";
import { createRecordingPushGateway } from "./recordingPushGateway.js";

export const SYSTEM_CLOCK = { now: () => new Date() };

export const MAIL_SETTINGS = {
  MAIL_FROM: "Porchside <no-reply@porchside.test>",
  SUPPORT_EMAIL: "support@porchside.test",
};

/**
 * The development counterpart of server/index.js: migrates the database and
 * builds the real server from `env`, with `clock` and the recording push gateway.
 */
export async function createApiServer({ env, clock, pushes, logStream }) {
  const config = readConfig(env);
  const logger = createLogger(config.logLevel, logStream);
  const pool = createPool(config.databaseUrl, logger);
  await migrateDatabase(pool, logger);
  const server = await createServer({
    config,
    pool,
    logger,
    clock,
    mailer: createMailer(config),
    createPushGateway: (broadcaster) =>
      createRecordingPushGateway(broadcaster, pushes),
  });

  return {
    pool,
    context: server.context,
    listen: server.listen,
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
