import { addMs, DAY_MS } from '../../src/infra/clock';
import { upsertSubscription } from '../../src/modules/subscriptions/subscriptions.repository';
import { server } from '../current-server';

/** An active subscription for which no coins were paid. */
export function insertSubscription(subscriber: { id: string }, creator: { id: string }) {
  return upsertSubscription(server.context, {
    subscriberId: subscriber.id,
    creatorId: creator.id,
    status: 'active',
    priceCoins: 2,
    renewsAt: addMs(server.clock.now(), 30 * DAY_MS),
  });
}
