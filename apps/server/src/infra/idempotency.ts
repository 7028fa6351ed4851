import { ApiError } from '@short-video/contract/errors';
import { computeHash } from './crypto';
import type { QueryContext } from './database/database';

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

/** Whether the request has already created its row. Throws when another request has used the id. */
export async function isRepeatedRequest(
  { db }: QueryContext,
  table: 'videos' | 'sounds' | 'stories',
  { id, requestHash }: { id: string; requestHash: string },
): Promise<boolean> {
  const row = await db.selectFrom(table).select(['id', 'requestHash']).where('id', '=', id).executeTakeFirst();
  if (row) assertSameRequest(row, requestHash);
  return row !== undefined;
}
