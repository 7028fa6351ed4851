import { hasErrorCode } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { addMs, MINUTE_MS } from '../../infra/clock';
import { runTransaction } from '../../infra/database/database';
import { lockUserPair } from '../access/access.repository';
import { getRestriction } from '../wallet/eligibility';
import { findWalletOwner } from '../wallet/wallet.repository';
import {
  findSubscription,
  listDueSubscriptions,
  type SubscriptionKey,
  type SubscriptionRow,
  updateSubscriptionStatus,
} from './subscriptions.repository';
import { chargePeriod, getOfferedPrice } from './subscriptions.service';

/** Longer than the job's interval, so that access has no gap between two periods. */
const RENEWAL_LEAD_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 100;

async function isRenewable(
  context: Context,
  { subscriberId, creatorId, ...subscription }: SubscriptionRow,
): Promise<boolean> {
  const subscriber = await findWalletOwner(context, { viewerId: creatorId, userId: subscriberId });
  const creator = await findWalletOwner(context, { viewerId: subscriberId, userId: creatorId });
  if (subscription.status !== 'active' || !subscriber || !creator) return false;

  const canPay = !getRestriction(context, subscriber) && subscriber.coinBalance >= subscription.priceCoins;
  return canPay && getOfferedPrice(context, creator) !== null;
}

async function renewOrExpire(transaction: Context, key: SubscriptionKey, dueAt: Date): Promise<void> {
  await lockUserPair(transaction, [key.subscriberId, key.creatorId]);
  const subscription = await findSubscription(transaction, key);
  if (!subscription || subscription.renewsAt > dueAt) return;
  if (!(await isRenewable(transaction, subscription))) return updateSubscriptionStatus(transaction, key, 'expired');

  // After a late run the period starts now, because the subscriber has had no access since renewsAt.
  const now = transaction.clock.now();
  await chargePeriod(transaction, subscription, subscription.renewsAt > now ? subscription.renewsAt : now);
}

export async function renewSubscriptions(context: Context): Promise<void> {
  const dueAt = addMs(context.clock.now(), RENEWAL_LEAD_MS);
  for (;;) {
    const keys = await listDueSubscriptions(context, dueAt, BATCH_SIZE);
    if (keys.length === 0) return;

    for (const key of keys) {
      await runTransaction(context, (transaction) => renewOrExpire(transaction, key, dueAt)).catch((error: unknown) => {
        // A concurrent payment has spent the coins. The subscription is still due, so the next batch decides again.
        if (!hasErrorCode(error, 'insufficient_coins')) throw error;
      });
    }
  }
}
