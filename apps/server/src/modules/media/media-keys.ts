import { randomBytes } from 'node:crypto';

/** The top-level directories of the media layout: `COLLECTION/OWNER_ID/RESOURCE_ID/FILE_NAME`. */
export const MEDIA_COLLECTIONS = [
  'avatars',
  'videos',
  'sounds',
  'stories',
  'messages',
  'listings',
  'reports',
  'exports',
] as const;
export type MediaCollection = (typeof MEDIA_COLLECTIONS)[number];

export interface MediaLocation {
  collection: MediaCollection;
  /** The user whose purge deletes the files. */
  ownerId: string;
  resourceId: string;
}

export function getMediaKeyPrefix({ collection, ownerId, resourceId }: MediaLocation): string {
  return `${collection}/${ownerId}/${resourceId}`;
}

/** Every file gets a new key, because replacing a file corrupts range requests in progress and phone caches. */
export function createMediaKey(location: MediaLocation, extension: string): string {
  return `${getMediaKeyPrefix(location)}/${randomBytes(8).toString('hex')}.${extension}`;
}
