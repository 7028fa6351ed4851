import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type Selectable, sql, type Updateable } from 'kysely';
import { formatUtcDate } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { FundPools } from '../../infra/database/schema.generated';
import { isActiveUser } from '../access/access.predicates';

export type FundPoolRow = Selectable<FundPools>;

/** `endsAt` is the start of the next month. */
export interface Month {
  startsAt: Date;
  endsAt: Date;
}

function selectViewCount({ db }: QueryContext, { startsAt, endsAt }: Month) {
  return db
    .selectFrom('dailyStats')
    .select(sql<number>`coalesce(sum(views), 0)`.as('viewCount'))
    .where('date', '>=', formatUtcDate(startsAt))
    .where('date', '<', formatUtcDate(endsAt));
}

export async function getMonthViewCount(context: QueryContext, userId: string, month: Month): Promise<number> {
  const { viewCount } = await selectViewCount(context, month).where('userId', '=', userId).executeTakeFirstOrThrow();
  return viewCount;
}

/** The active users who enrolled before the end of `month`, with their counted views in it. */
export function listFundMembers(context: QueryContext, month: Month) {
  return selectViewCount(context, month)
    .innerJoin('users', 'users.id', 'dailyStats.userId')
    .innerJoin('creatorSettings', 'creatorSettings.userId', 'users.id')
    .select(['users.id as userId', 'birthDate', 'countryCode'])
    .where('fundEnrolledAt', '<', month.endsAt)
    .where(isActiveUser(context, 'users.id'))
    .groupBy('users.id')
    .execute();
}

export function findFundPool({ db }: QueryContext, { startsAt }: Month): Promise<FundPoolRow | undefined> {
  return db.selectFrom('fundPools').selectAll().where('startsAt', '=', startsAt).executeTakeFirst();
}

export function fetchFundPools({ db }: QueryContext, query: PageQuery): Promise<Page<FundPoolRow>> {
  const pools = db.selectFrom('fundPools').selectAll();
  return fetchPage(pools, query, { sortColumn: 'startsAt', sortType: 'time', idColumn: 'id' });
}

export function upsertFundPool({ db }: QueryContext, { startsAt }: Month, poolCoins: number): Promise<FundPoolRow> {
  return db
    .insertInto('fundPools')
    .values({ startsAt, poolCoins })
    .onConflict((conflict) => conflict.column('startsAt').doUpdateSet({ poolCoins }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Locks the undistributed pools of the months before `currentMonth`. */
export function lockDueFundPools({ db }: QueryContext, currentMonth: Month): Promise<FundPoolRow[]> {
  return db
    .selectFrom('fundPools')
    .selectAll()
    .where('startsAt', '<', currentMonth.startsAt)
    .where('distributedAt', 'is', null)
    .orderBy('startsAt')
    .forUpdate()
    .execute();
}

export async function updateFundPool({ db }: QueryContext, id: string, changes: Updateable<FundPools>): Promise<void> {
  await db.updateTable('fundPools').set(changes).where('id', '=', id).execute();
}
