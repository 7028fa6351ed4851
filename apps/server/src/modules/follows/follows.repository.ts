import type { Page, PageQuery } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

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
export function insertFollow(
  { db, clock }: QueryContext,
  table: FollowTable,
  { followerId, followeeId }: FollowParams,
): Promise<boolean> {
  return insertIfAbsent(db.insertInto(table).values({ followerId, followeeId, createdAt: clock.now() }));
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

/** Deletes the follow or the follow request. */
export async function clearFollow({ db }: QueryContext, { followerId, followeeId }: FollowParams): Promise<void> {
  const isPair = sql`follower_id = ${followerId} and followee_id = ${followeeId}`;
  await sql`
    with deleted_request as (delete from follow_requests where ${isPair})
    delete from follows where ${isPair}`.execute(db);
}

const FOLLOW_LISTS = {
  followers: { table: 'follows', ownerColumn: 'followeeId', userColumn: 'listed.followerId' },
  following: { table: 'follows', ownerColumn: 'followerId', userColumn: 'listed.followeeId' },
  requests: { table: 'followRequests', ownerColumn: 'followeeId', userColumn: 'listed.followerId' },
} as const;

export interface FollowListParams {
  viewerId: string;
  userId: string;
  list: keyof typeof FOLLOW_LISTS;
  query: PageQuery;
}

/** Newest first. */
export function fetchFollowList(
  context: QueryContext,
  { viewerId, userId, list, query }: FollowListParams,
): Promise<Page<{ user: UserSummaryRow }>> {
  const { table, ownerColumn, userColumn } = FOLLOW_LISTS[list];
  const users = context.db
    .selectFrom(context.db.selectFrom(table).selectAll().where(ownerColumn, '=', userId).as('listed'))
    .select(selectUserSummary(viewerId, userColumn).as('user'))
    .where(isVisibleUser(context, viewerId, userColumn));
  return fetchPage(users, query, { sortColumn: 'listed.createdAt', sortType: 'time', idColumn: userColumn });
}
