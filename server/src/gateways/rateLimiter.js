import { MINUTE_MS, RATE_LIMITS, SECOND_MS } from "@porchside/common";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

import { RequestError } from "../utils/RequestError.js";

// Flood guards. They count in memory so that a refusal costs no query.
const REQUEST_LIMITS = {
  requestsPerMember: { count: 1200, windowMs: MINUTE_MS },
  requestsPerIpAddress: { count: 3000, windowMs: MINUTE_MS },
};

function createLimiters(limits, Limiter, options) {
  return Object.fromEntries(
    Object.entries(limits).map(([name, { count, windowMs }]) => [
      name,
      new Limiter({
        ...options,
        keyPrefix: name,
        points: count,
        duration: windowMs / SECOND_MS,
      }),
    ])
  );
}

function throwRefusal(rejection) {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  throw new RequestError("rate_limited", {
    retry_after_ms: Math.max(rejection.msBeforeNext, 1),
  });
}

/** Fixed-window limits. Each method that counts rejects with `rate_limited`. */
export function createRateLimiter(pool, hashWithSecret) {
  const requestLimiters = createLimiters(REQUEST_LIMITS, RateLimiterMemory);
  const actionLimiters = createLimiters(RATE_LIMITS, RateLimiterPostgres, {
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  function countAction(name, key) {
    return actionLimiters[name]
      .consume(hashWithSecret(key))
      .catch(throwRefusal);
  }

  return {
    countRequest: (name, key) =>
      requestLimiters[name].consume(key).catch(throwRefusal),
    countAction,
    /** Counts and runs `action`, and takes the count back when `action` rejects. */
    async runCountedAction(name, key, action) {
      await countAction(name, key);
      try {
        return await action();
      } catch (error) {
        await actionLimiters[name].reward(hashWithSecret(key));
        throw error;
      }
    },
  };
}
