const HEARTBEAT_INTERVAL_MS = 5000;

/**
 * Wraps `pool` for the Socket.IO adapter, which replaces its LISTEN client
 * without releasing it, cannot detect a silent connection, and completes a
 * replacement after it is closed. Calls `onListen()` after each LISTEN.
 */
export function createAdapterPool(pool, logger, onListen) {
  let listenClient = null;
  let heartbeatTimer = null;
  let isEnded = false;

  function releaseListenClient() {
    clearTimeout(heartbeatTimer);
    // The adapter's "end" listener would schedule another replacement.
    listenClient?.removeAllListeners("end").release(true);
    listenClient = null;
  }

  function scheduleHeartbeat(client) {
    if (client !== listenClient) return;
    heartbeatTimer = setTimeout(async () => {
      try {
        await client.query("SELECT 1");
        scheduleHeartbeat(client);
      } catch {
        await client.end();
      }
    }, HEARTBEAT_INTERVAL_MS);
  }

  async function connectListenClient() {
    logger.info("broadcast connection opening");
    const client = await pool.connect();
    releaseListenClient();
    listenClient = client.once("end", releaseListenClient);
    return {
      on: client.on.bind(client),
      removeAllListeners: client.removeAllListeners.bind(client),
      release: releaseListenClient,
      async query(listenStatement) {
        await client.query(listenStatement);
        scheduleHeartbeat(client);
        onListen();
      },
    };
  }

  // The adapter retries after a rejection, so after end() a call never settles.
  async function suspendIfEnded() {
    if (!isEnded) return;
    releaseListenClient();
    await new Promise(() => {});
  }

  return {
    query: (text, values) => pool.query(text, values),
    connect: () =>
      suspendIfEnded().then(connectListenClient).finally(suspendIfEnded),
    end() {
      isEnded = true;
      releaseListenClient();
    },
  };
}
