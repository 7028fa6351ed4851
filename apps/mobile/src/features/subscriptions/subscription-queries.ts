import type { Subscription, SubscriptionOffer } from '@short-video/contract/subscriptions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useDependencies } from '../../dependencies/app-dependencies';
import { formatCoins } from '../wallet/format-coins';

export const subscriptionQueryKeys = {
  all: ['subscriptions'],
  own: ['subscriptions', 'own'],
  subscribers: ['subscriptions', 'subscribers'],
  getOffer: (creatorId: string) => ['subscriptions', 'offer', creatorId],
};

export function useSubscriptionOfferQuery(creatorId: string, isEnabled = true): UseQueryResult<SubscriptionOffer> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: subscriptionQueryKeys.getOffer(creatorId),
    queryFn: () => api.getSubscriptionOffer(creatorId),
    // To the screens, an expired subscription is the same as none.
    select: (offer) => (offer.subscription?.status === 'expired' ? { ...offer, subscription: null } : offer),
    enabled: isEnabled,
  });
}

export function describeRenewal({ status, priceCoins, renewsAt }: Subscription): string {
  const date = dayjs(renewsAt).format('MMM D');
  return status === 'active' ? `Renews ${date} for ${formatCoins(priceCoins)}` : `Ends ${date}`;
}
