import { ApiError } from '@short-video/contract/errors';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';

interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export interface RateLimiter {
  /** Counts one use of `key`, and throws `rate_limited` past the limit. */
  consumeQuota: (key: string, limit: RateLimit) => Promise<void>;
}

/** Without Redis, and while Redis is down, each process counts for itself. */
export function createRateLimiter(redis?: Redis): RateLimiter {
  const options = { points: Number.MAX_SAFE_INTEGER, duration: 60 };
  const localCounters = new RateLimiterMemory(options);
  const counters = redis
    ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: localCounters })
    : localCounters;
  return {
    consumeQuota: async (key, { maxCount, windowSec }) => {
      const { consumedPoints, msBeforeNext } = await counters.consume(key, 1, { customDuration: windowSec });
      if (consumedPoints > maxCount) {
        throw new ApiError('rate_limited', `exceeded maxCount=${maxCount} per windowSec=${windowSec}`, {
          retryAfterSec: Math.ceil(msBeforeNext / 1000),
        });
      }
    },
  };
}
