import type { Context } from '../../context';
import { DAY_MS, HOUR_MS } from '../../infra/clock';
import { createSignedUrl } from '../../infra/crypto';
import type { ViewerId } from '../access/access.predicates';

const MIN_URL_LIFETIME_MS = 6 * HOUR_MS;

export function getMediaPath(key: string): string {
  return `/media/${key}`;
}

/** With a `viewerId` the URL is signed for that viewer. With null it is stable, and works while the file is public. */
export function getMediaUrl({ config, clock }: Context, key: string, viewerId: ViewerId): string {
  const path = getMediaPath(key);
  if (viewerId === null) return config.PUBLIC_URL + path;

  // Rounded up to a UTC day, so that the URL, which is the phone's cache key, stays the same for a day.
  const expiresAt = new Date(Math.ceil((clock.now().getTime() + MIN_URL_LIFETIME_MS) / DAY_MS) * DAY_MS);
  return createSignedUrl(config, { path, userId: viewerId, expiresAt });
}
