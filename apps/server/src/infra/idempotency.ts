import { ApiError } from '@short-video/contract/errors';
import { computeHash } from './crypto';

/** Stored in the `request_hash` column of a created row. */
export function hashRequest(viewerId: string, body: object): string {
  return computeHash(JSON.stringify([viewerId, body]));
}

/** Throws unless `row` was created by the same user with the same content. */
export function assertSameRequest(row: { id: string; requestHash: string }, requestHash: string): void {
  if (row.requestHash !== requestHash) {
    throw new ApiError('id_conflict', `id=${row.id} was already used with other content or by another user`);
  }
}
