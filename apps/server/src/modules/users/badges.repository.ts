import type { BadgeDecision } from '@short-video/contract/badges';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, type Insertable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { BadgeRequests, BadgeRequestStatus } from '../../infra/database/schema.generated';
import { isActiveUser } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';

function selectBadgeRequests({ db }: QueryContext) {
  return db.selectFrom('badgeRequests').selectAll().select(selectUserSummary(null, 'badgeRequests.userId').as('user'));
}

export type BadgeRequestRow = InferResult<ReturnType<typeof selectBadgeRequests>>[number];

export function findBadgeRequest(context: QueryContext, id: string): Promise<BadgeRequestRow | undefined> {
  return selectBadgeRequests(context).where('id', '=', id).executeTakeFirst();
}

export function findLatestBadgeRequest(context: QueryContext, userId: string): Promise<BadgeRequestRow | undefined> {
  return selectBadgeRequests(context)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
}

export function fetchBadgeRequests(
  context: QueryContext,
  { status, ...query }: PageQuery & { status: BadgeRequestStatus },
): Promise<Page<BadgeRequestRow>> {
  const requests = selectBadgeRequests(context)
    .where('status', '=', status)
    .where(isActiveUser(context, 'badgeRequests.userId'));
  return fetchPage(requests, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id', direction: 'asc' });
}

/** Does nothing when the id exists or the user has a pending request. */
export async function insertBadgeRequest({ db }: QueryContext, request: Insertable<BadgeRequests>): Promise<void> {
  await db
    .insertInto('badgeRequests')
    .values(request)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when the request is not pending. */
export async function closeBadgeRequest({ db }: QueryContext, id: string, status: BadgeDecision): Promise<boolean> {
  const result = await db
    .updateTable('badgeRequests')
    .set({ status })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
