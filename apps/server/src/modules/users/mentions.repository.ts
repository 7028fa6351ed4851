import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { hasPrefix } from '../../infra/database/has-prefix';
import { isFollowing, isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';
import { hasHandleIn } from './users.repository';

const SUGGESTION_COUNT = 8;
/** Bounds the work for a viewer who follows thousands of accounts. */
const SEARCHED_FOLLOW_COUNT = 300;

export async function listUserIdsByHandles(
  context: QueryContext,
  { viewerId, handles }: { viewerId: string; handles: string[] },
): Promise<string[]> {
  const rows = await context.db
    .selectFrom('users')
    .select('id')
    .where(hasHandleIn(handles))
    .where(isVisibleUser(context, viewerId, 'users.id'))
    .execute();
  return rows.map((row) => row.id);
}

/** The accounts that the viewer follows come first. */
export async function listUsersByHandlePrefix(
  context: QueryContext,
  { viewerId, prefix }: { viewerId: string; prefix: string },
): Promise<UserSummaryRow[]> {
  const isMatch = hasPrefix('handle', prefix);
  const followedIds = sql`
    select followee_id from (
      select followee_id from follows where follower_id = ${viewerId}
      order by created_at desc limit ${sql.lit(SEARCHED_FOLLOW_COUNT)}
    ) recent_follows
    where (select ${isMatch} from users where id = followee_id) limit ${sql.lit(SUGGESTION_COUNT)}`;
  const otherIds = sql`
    select id from users where ${isMatch} order by handle collate "C" limit ${sql.lit(SUGGESTION_COUNT)}`;

  const rows = await context.db
    .selectFrom('users')
    .select(selectUserSummary(viewerId, 'users.id').as('user'))
    .where('id', '=', sql<string>`any(array(${followedIds}) || array(${otherIds}))`)
    .where('id', '<>', viewerId)
    .where(isVisibleUser(context, viewerId, 'users.id'))
    .orderBy(isFollowing(viewerId, 'users.id'), 'desc')
    .orderBy('handle')
    .limit(sql.lit(SUGGESTION_COUNT))
    .execute();
  return rows.map((row) => row.user);
}
