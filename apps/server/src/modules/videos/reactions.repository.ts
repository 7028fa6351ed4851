import type { QueryContext } from '../../infra/database/database';
import type { VideoParams } from './videos.repository';

type ReactionTable = 'likes' | 'saves' | 'shares';

/** Returns false when the row exists. A trigger updates the counters. */
export async function insertReaction(
  { db, clock }: QueryContext,
  table: ReactionTable,
  { viewerId, videoId }: VideoParams,
): Promise<boolean> {
  const result = await db
    .insertInto(table)
    .values({ userId: viewerId, videoId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Returns false when the row does not exist. */
export async function deleteReaction(
  { db }: QueryContext,
  table: ReactionTable,
  { viewerId, videoId }: VideoParams,
): Promise<boolean> {
  const result = await db
    .deleteFrom(table)
    .where('userId', '=', viewerId)
    .where('videoId', '=', videoId)
    .executeTakeFirst();
  return result.numDeletedRows === 1n;
}
