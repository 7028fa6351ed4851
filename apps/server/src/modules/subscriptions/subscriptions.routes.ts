import { subscriptionRoutes } from '@short-video/contract/subscriptions';
import { handleRoute } from '../../infra/http/route-handler';
import {
  cancelSubscription,
  getSubscriptionOffer,
  listSubscribers,
  listSubscriptions,
  subscribeToCreator,
} from './subscriptions.service';

export const subscriptionHandlers = [
  handleRoute(subscriptionRoutes.getSubscriptionOffer, (context, { viewerId, params }) =>
    getSubscriptionOffer(context, { subscriberId: viewerId, creatorId: params.id }),
  ),
  handleRoute(subscriptionRoutes.subscribeToCreator, (context, { viewerId, params, body }) =>
    subscribeToCreator(context, { subscriberId: viewerId, creatorId: params.id, ...body }),
  ),
  handleRoute(subscriptionRoutes.cancelSubscription, (context, { viewerId, params }) =>
    cancelSubscription(context, { subscriberId: viewerId, creatorId: params.id }),
  ),
  handleRoute(subscriptionRoutes.listSubscriptions, listSubscriptions),
  handleRoute(subscriptionRoutes.listSubscribers, listSubscribers),
];
