import { readConfig } from "./src/config.js";
import { createProductionDependencies } from "./src/createProductionDependencies.js";
import { createServer } from "./src/createServer.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main() {
  const dependencies = await createProductionDependencies(
    readConfig(process.env)
  );
  const { logger, pool } = dependencies;
  // pg-boss does not await the query that completes or fails a job, so a
  // database outage at that moment would otherwise end the process.
  process.on("unhandledRejection", (error) =>
    logger.error(error, "unhandled rejection")
  );
  const server = await createServer(dependencies);
  const stopSignal = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  logger.info({ url: await server.listen() }, "server listening");

  logger.info({ signal: await stopSignal }, "server stopping");
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await pool.end();
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
