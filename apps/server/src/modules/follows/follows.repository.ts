import type { QueryContext } from '../../infra/database/database';

export interface FollowParams {
  followerId: string;
  followeeId: string;
}

type FollowTable = 'follows' | 'followRequests';

export async function hasFollow({ db }: QueryContext, { followerId, followeeId }: FollowParams): Promise<boolean> {
  const row = await db
    .selectFrom('follows')
    .select('createdAt')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns false when the row exists. */
export async function insertFollow(
  { db, clock }: QueryContext,
  table: FollowTable,
  { followerId, followeeId }: FollowParams,
): Promise<boolean> {
  const result = await db
    .insertInto(table)
    .values({ followerId, followeeId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Returns false when the row does not exist. */
export async function deleteFollow(
  { db }: QueryContext,
  table: FollowTable,
  { followerId, followeeId }: FollowParams,
): Promise<boolean> {
  const result = await db
    .deleteFrom(table)
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .executeTakeFirst();
  return result.numDeletedRows === 1n;
}
