import { ApiError } from '@short-video/contract/errors';
import type { QueryContext } from '../../infra/database/database';

export interface SubscriptionKey {
  /** The room of the subscriber, which in a battle is not always the room of the feed. */
  roomId: string;
  userId: string;
  feedId: string;
}

function createStateError({ feedId }: SubscriptionKey, description: string): ApiError {
  return new ApiError('invalid_state', `the subscription to feedId=${feedId} ${description}`);
}

export async function insertSubscription({ db }: QueryContext, key: SubscriptionKey, sfuHandle: string): Promise<void> {
  await db
    .insertInto('roomSubscriptions')
    .values({ ...key, sfuHandle })
    .execute();
}

/** Succeeds once for each subscription. */
export function markSubscriptionAnswered({ db }: QueryContext, key: SubscriptionKey): Promise<{ sfuHandle: string }> {
  return db
    .updateTable('roomSubscriptions')
    .set({ isAnswered: true })
    .where((eb) => eb.and({ ...key, isAnswered: false }))
    .returning('sfuHandle')
    .executeTakeFirstOrThrow(() => createStateError(key, 'has no pending offer'));
}

export function requireAnsweredSubscription(
  { db }: QueryContext,
  key: SubscriptionKey,
): Promise<{ sfuHandle: string }> {
  return db
    .selectFrom('roomSubscriptions')
    .select('sfuHandle')
    .where((eb) => eb.and({ ...key, isAnswered: true }))
    .executeTakeFirstOrThrow(() => createStateError(key, 'has not been answered'));
}

/** Returns the SFU handles of the deleted rows. */
export async function deleteSubscriptions({ db }: QueryContext, filter: Partial<SubscriptionKey>): Promise<string[]> {
  const rows = await db
    .deleteFrom('roomSubscriptions')
    .where((eb) => eb.and(filter))
    .returning('sfuHandle')
    .execute();
  return rows.map((row) => row.sfuHandle);
}
