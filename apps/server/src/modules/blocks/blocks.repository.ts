import type { Page, PageQuery } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { isActiveUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export interface BlockParams {
  blockerId: string;
  blockedId: string;
}

/** Returns false when the block exists or the blocked user does not. */
export async function insertBlock(
  { db, clock }: QueryContext,
  { blockerId, blockedId }: BlockParams,
): Promise<boolean> {
  const result = await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select ${blockerId}, id, ${clock.now()} from users where id = ${blockedId}
    on conflict do nothing`.execute(db);
  return result.numAffectedRows === 1n;
}

export async function deleteBlock({ db }: QueryContext, block: BlockParams): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and(block))
    .execute();
}

/** Of a mutual block, only the earlier one is listed: its blocker stays hidden, and can still lift it. */
export function fetchBlockedUsers(
  context: QueryContext,
  viewerId: string,
  query: PageQuery,
): Promise<Page<{ user: UserSummaryRow }>> {
  const users = context.db
    .selectFrom('blocks')
    .select(selectUserSummary(viewerId, 'blocks.blockedId').as('user'))
    .where('blockerId', '=', viewerId)
    .where(isActiveUser(context, 'blocks.blockedId')).where(sql<boolean>`not exists (
      select from blocks earlier
      where earlier.blocker_id = blocks.blocked_id and earlier.blocked_id = blocks.blocker_id
        and earlier.created_at < blocks.created_at
    )`);
  return fetchPage(users, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'blockedId' });
}
