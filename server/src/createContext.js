import { createMessageRelay } from "./controllers/messageRelay.js";
import { createBroadcaster } from "./gateways/broadcaster.js";
import { createJobQueue } from "./gateways/jobQueue.js";
import { createMediaStore } from "./gateways/mediaStore.js";
import { createRateLimiter } from "./gateways/rateLimiter.js";
import { createKeyedHasher } from "./utils/hashing.js";

/** Returns the first argument of every controller. */
export async function createContext(
  { config, pool, logger, mailer, createPushGateway, clock },
  io
) {
  const broadcaster = createBroadcaster(io);
  const hashWithSecret = createKeyedHasher(config.appSecret);
  return {
    config,
    pool,
    logger,
    mailer,
    clock,
    broadcaster,
    hashWithSecret,
    jobQueue: await createJobQueue(pool, logger),
    mediaStore: await createMediaStore(config.mediaDirectory),
    messageRelay: createMessageRelay({ pool, broadcaster, logger }),
    pushGateway: createPushGateway(broadcaster),
    rateLimiter: createRateLimiter(pool, hashWithSecret),
  };
}
