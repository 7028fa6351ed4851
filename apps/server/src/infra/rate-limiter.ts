import { ApiError } from '@short-video/contract/errors';
import { RateLimiterMemory } from 'rate-limiter-flexible';

interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export interface RateLimiter {
  /** Counts one use of `key`, and throws `rate_limited` past the limit. */
  consumeQuota: (key: string, limit: RateLimit) => Promise<void>;
}

export function createRateLimiter(): RateLimiter {
  const counters = new RateLimiterMemory({ points: Number.MAX_SAFE_INTEGER, duration: 60 });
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
