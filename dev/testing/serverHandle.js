import { createTestEnvironment } from "./environment.js";

/**
 * Starts a server with `launch(env)`, which resolves to `{url, stop, …}`, and
 * returns one object with the fields of the environment and of that result.
 * close() also closes the environment, unless the caller passed it in.
 */
export async function createServerHandle(options, launch) {
  const environment = options.environment ?? (await createTestEnvironment());
  const env = { ...environment.env, ...options.env };
  let port = env.PORT;
  let stopInstance = null;

  const handle = {
    ...environment,
    environment,
    env,
    /** Starts the stopped server again on the same port. */
    async start() {
      const { stop, ...fields } = await launch({ ...env, PORT: port });
      stopInstance = stop;
      port = new URL(fields.url).port;
      Object.assign(handle, fields);
    },
    async stop(signal) {
      const stop = stopInstance;
      stopInstance = null;
      return stop?.(signal);
    },
    async close() {
      try {
        await handle.stop();
      } finally {
        if (!options.environment) await environment.close();
      }
    },
  };

  try {
    await handle.start();
  } catch (error) {
    await handle.close();
    throw error;
  }
  return handle;
}
