import { SUBSCRIPTION_PERIOD_DAYS } from '@short-video/contract/subscriptions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { ListRow, SectionHeader } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { UserRow } from '../../ui/UserRow';
import { formatCoins } from '../wallet/format-coins';
import { useWalletQuery } from '../wallet/wallet-queries';
import { subscriptionQueryKeys } from './subscription-queries';

export function SubscribersScreen(): ReactNode {
  const { api } = useDependencies();
  const priceCoins = useWalletQuery().data?.subscriptionPriceCoins;
  const query = usePagedQuery({ queryKey: subscriptionQueryKeys.subscribers, fetchPage: api.listSubscribers });
  return (
    <Screen title="Subscribers">
      {priceCoins !== undefined && (
        <ListRow
          icon="pricetag-outline"
          label="Your price"
          description={`Every ${SUBSCRIPTION_PERIOD_DAYS} days`}
          value={priceCoins === null ? 'Not set' : formatCoins(priceCoins)}
          onPress={() => router.push('/sheets/subscription-price')}
        />
      )}
      <SectionHeader title="Current subscribers" />
      <PagedList
        label="Subscribers"
        query={query}
        getKey={(subscriber) => subscriber.id}
        renderItem={(subscriber) => <UserRow user={subscriber} />}
        emptyState={{
          icon: 'people-outline',
          title: 'No subscribers yet',
          message:
            'While you have a price, your profile shows a Subscribe button and you can post for subscribers only.',
        }}
      />
    </Screen>
  );
}
