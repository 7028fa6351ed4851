import { SUBSCRIPTION_PERIOD_DAYS, type SubscriptionOffer } from '@short-video/contract/subscriptions';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FactRow } from '../../ui/FactRow';
import { FormSheet } from '../../ui/FormSheet';
import { playHaptic } from '../../ui/haptics';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { videoQueryKeys } from '../videos/video-queries';
import { formatCoins } from '../wallet/format-coins';
import { handlePaymentError } from '../wallet/wallet-mutations';
import { walletQueryKeys } from '../wallet/wallet-queries';
import { describeRenewal, subscriptionQueryKeys, useSubscriptionOfferQuery } from './subscription-queries';

function OfferDetails({ creatorId, offer }: { creatorId: string; offer: SubscriptionOffer }): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { subscription } = offer;
  const priceCoins = subscription?.priceCoins ?? offer.priceCoins;

  async function refreshQueries(): Promise<void> {
    const queryKeys = [subscriptionQueryKeys.all, walletQueryKeys.all, videoQueryKeys.byUser(creatorId)];
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  const cancellation = useMutation({ mutationFn: api.cancelSubscription, onSettled: refreshQueries });
  const payment = useMutation({
    mutationFn: (coins: number) => api.subscribeToCreator(creatorId, coins),
    meta: { hasInlineError: true },
    onSuccess: playHaptic,
    onSettled: refreshQueries,
  });

  if (priceCoins === null) return <EmptyState icon="star-outline" title="This account isn’t taking subscribers" />;
  return (
    <>
      <Text variant="title" isCentered>
        {subscription ? 'You’re subscribed' : `${formatCoins(priceCoins)} every ${SUBSCRIPTION_PERIOD_DAYS} days`}
      </Text>
      <FactRow icon="lock-open-outline" title="Watch subscriber-only posts" />
      <FactRow icon="star-outline" title="Get a badge in their comments and live streams" />
      <FactRow icon="heart-outline" title="Half of your coins go to the creator" />
      <Text variant="caption" color="textMuted" isCentered>
        {subscription ? describeRenewal(subscription) : 'Renews from your coin balance. Cancel any time.'}
      </Text>
      {subscription?.status === 'active' ? (
        <Button
          label="Cancel subscription"
          variant="danger"
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(creatorId)}
        />
      ) : (
        <Button
          label={subscription ? 'Resume subscription' : `Subscribe for ${formatCoins(priceCoins)}`}
          isLoading={payment.isPending}
          onPress={() => payment.mutate(priceCoins, { onError: handlePaymentError })}
        />
      )}
    </>
  );
}

export function SubscribeSheet(): ReactNode {
  const { creatorId } = useLocalSearchParams<{ creatorId: string }>();
  const offerQuery = useSubscriptionOfferQuery(creatorId);
  return (
    <FormSheet title={offerQuery.data?.subscription?.creator.name ?? 'Subscription'}>
      <QueryView query={offerQuery}>{(offer) => <OfferDetails creatorId={creatorId} offer={offer} />}</QueryView>
    </FormSheet>
  );
}
