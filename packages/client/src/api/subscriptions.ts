import type { PageQueryInput } from '@short-video/contract/pagination';
import { subscriptionRoutes } from '@short-video/contract/subscriptions';
import type { SendRequest } from '../send-request';

export function createSubscriptionsApi(sendRequest: SendRequest) {
  return {
    getSubscriptionOffer: (creatorId: string) =>
      sendRequest(subscriptionRoutes.getSubscriptionOffer, { params: { id: creatorId } }),
    subscribeToCreator: (creatorId: string, priceCoins: number) =>
      sendRequest(subscriptionRoutes.subscribeToCreator, { params: { id: creatorId }, body: { priceCoins } }),
    cancelSubscription: (creatorId: string) =>
      sendRequest(subscriptionRoutes.cancelSubscription, { params: { id: creatorId } }),
    listSubscriptions: (query: PageQueryInput = {}) => sendRequest(subscriptionRoutes.listSubscriptions, { query }),
    listSubscribers: (query: PageQueryInput = {}) => sendRequest(subscriptionRoutes.listSubscribers, { query }),
  };
}
