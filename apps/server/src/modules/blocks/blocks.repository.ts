import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { isActiveUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export interface BlockParams {
  blockerId: string;
  blockedId: string;
}

export async function hasBlock({ db }: QueryContext, block: BlockParams): Promise<boolean> {
  const row = await db
    .selectFrom('blocks')
    .select('createdAt')
    .where((eb) => eb.and(block))
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertBlock({ db, clock }: QueryContext, block: BlockParams): Promise<void> {
  await db
    .insertInto('blocks')
    .values({ ...block, createdAt: clock.now() })
    .execute();
}

export async function deleteBlock({ db }: QueryContext, block: BlockParams): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and(block))
    .execute();
}

export function fetchBlockedUsers(
  context: QueryContext,
  viewerId: string,
  query: PageQuery,
): Promise<Page<{ user: UserSummaryRow }>> {
  const users = context.db
    .selectFrom('blocks')
    .select(selectUserSummary(viewerId, 'blocks.blockedId').as('user'))
    .where('blockerId', '=', viewerId)
    .where(isActiveUser(context, 'blocks.blockedId'));
  return fetchPage(users, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'blockedId' });
}
