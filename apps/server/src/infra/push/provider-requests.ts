import { MINUTE_MS, SECOND_MS } from '../clock';

export const PROVIDER_TIMEOUT_MS = 10 * SECOND_MS;

/** Both providers accept a token for an hour, and APNs refuses one that is renewed within 20 minutes. */
const BEARER_TOKEN_LIFETIME_MS = 50 * MINUTE_MS;

export function isTemporaryStatus(status: number): boolean {
  return status === 429 || status >= 500;
}

/** Concurrent callers share one call of `createToken`. A failure is not cached. */
export function cacheBearerToken(createToken: () => Promise<string>): () => Promise<string> {
  let cache: { tokenPromise: Promise<string>; expiresAtMs: number } | undefined;
  return () => {
    if (cache && cache.expiresAtMs > Date.now()) return cache.tokenPromise;
    const tokenPromise = createToken().catch((error: unknown) => {
      cache = undefined;
      throw error;
    });
    cache = { tokenPromise, expiresAtMs: Date.now() + BEARER_TOKEN_LIFETIME_MS };
    return tokenPromise;
  };
}
