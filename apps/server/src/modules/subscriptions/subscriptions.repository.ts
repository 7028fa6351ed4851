import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { Subscriptions } from '../../infra/database/schema.generated';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export interface SubscriptionKey {
  subscriberId: string;
  creatorId: string;
}

export type SubscriptionRow = Selectable<Subscriptions> & { creator: UserSummaryRow };

const LATEST_RENEWAL_FIRST = { sortColumn: 'renewsAt', sortType: 'time', idColumn: 'id' } as const;

function selectSubscriptions({ db }: QueryContext, subscriberId: string) {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .select(selectUserSummary(subscriberId, 'subscriptions.creatorId').as('creator'))
    .where('subscriberId', '=', subscriberId);
}

/** Applies no access check. */
export function findSubscription(context: QueryContext, key: SubscriptionKey): Promise<SubscriptionRow | undefined> {
  return selectSubscriptions(context, key.subscriberId).where('creatorId', '=', key.creatorId).executeTakeFirst();
}

export function fetchCurrentSubscriptions(
  context: QueryContext,
  subscriberId: string,
  query: PageQuery,
): Promise<Page<SubscriptionRow>> {
  const subscriptions = selectSubscriptions(context, subscriberId)
    .where('renewsAt', '>', context.clock.now())
    .where(isVisibleUser(context, subscriberId, 'subscriptions.creatorId'));
  return fetchPage(subscriptions, query, LATEST_RENEWAL_FIRST);
}

export function fetchSubscribers(
  context: QueryContext,
  creatorId: string,
  query: PageQuery,
): Promise<Page<{ subscriber: UserSummaryRow }>> {
  const subscribers = context.db
    .selectFrom('subscriptions')
    .select(selectUserSummary(creatorId, 'subscriptions.subscriberId').as('subscriber'))
    .where('creatorId', '=', creatorId)
    .where('renewsAt', '>', context.clock.now())
    .where(isVisibleUser(context, creatorId, 'subscriptions.subscriberId'));
  return fetchPage(subscribers, query, LATEST_RENEWAL_FIRST);
}

export function listDueSubscriptions({ db }: QueryContext, dueAt: Date, limit: number): Promise<SubscriptionKey[]> {
  return db
    .selectFrom('subscriptions')
    .select(['subscriberId', 'creatorId'])
    .where('status', '<>', sql.lit('expired'))
    .where('renewsAt', '<=', dueAt)
    .orderBy('renewsAt')
    .limit(sql.lit(limit))
    .execute();
}

export async function upsertSubscription({ db }: QueryContext, subscription: Insertable<Subscriptions>): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) => conflict.columns(['subscriberId', 'creatorId']).doUpdateSet(subscription))
    .execute();
}

/** Leaves an expired subscription as it is. */
export async function updateSubscriptionStatus(
  { db }: QueryContext,
  { subscriberId, creatorId }: SubscriptionKey,
  status: SubscriptionRow['status'],
): Promise<void> {
  await db
    .updateTable('subscriptions')
    .set({ status })
    .where((eb) => eb.and({ subscriberId, creatorId }))
    .where('status', '<>', 'expired')
    .execute();
}

/** Deletes the subscriptions of both directions. The caller holds `lockUserPair`. */
export async function deleteSubscriptionsBetween({ db }: QueryContext, userIds: [string, string]): Promise<void> {
  await db.deleteFrom('subscriptions').where('subscriberId', 'in', userIds).where('creatorId', 'in', userIds).execute();
}
