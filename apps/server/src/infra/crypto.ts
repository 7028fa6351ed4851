import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Config } from '../config';
import type { Clock } from './clock';

interface SigningContext {
  config: Config;
  clock: Clock;
}

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For values with enough entropy that a hash cannot be reversed by enumeration. */
export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** `parts` starts with a purpose, so that a hash for one purpose is never valid for another. */
export function computeKeyedHash(config: Config, parts: string[]): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(JSON.stringify(parts)).digest('base64url');
}

export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(computeHash(first)), Buffer.from(computeHash(second)));
}

/** Returns an absolute URL whose token is valid for one `path` and one `userId` until `expiresAt`. */
export function createSignedUrl(
  config: Config,
  { path, userId, expiresAt }: { path: string; userId: string; expiresAt: Date },
): string {
  const claims = [userId, String(expiresAt.getTime())];
  const signature = computeKeyedHash(config, ['url', path, ...claims]);
  return `${config.PUBLIC_URL}${path}?token=${[...claims, signature].join('.')}`;
}

/** Returns the userId that `token` was signed for, or null when it is absent, invalid or expired. */
export function verifyUrlToken({ config, clock }: SigningContext, path: string, token: unknown): string | null {
  if (typeof token !== 'string') return null;
  const [userId = '', expiresAtMs = '', signature = ''] = token.split('.');
  const isAuthentic = areSecretsEqual(signature, computeKeyedHash(config, ['url', path, userId, expiresAtMs]));
  return isAuthentic && Number(expiresAtMs) > clock.now().getTime() ? userId : null;
}
