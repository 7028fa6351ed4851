import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { UserRow } from '../../ui/UserRow';
import { describeRenewal, subscriptionQueryKeys } from './subscription-queries';

export function SubscriptionsScreen(): ReactNode {
  const { api } = useDependencies();
  const query = usePagedQuery({ queryKey: subscriptionQueryKeys.own, fetchPage: api.listSubscriptions });
  return (
    <Screen title="Subscriptions">
      <PagedList
        label="Subscriptions"
        query={query}
        getKey={(subscription) => subscription.id}
        renderItem={(subscription) => (
          <UserRow
            user={subscription.creator}
            subtitle={describeRenewal(subscription)}
            subtitleLineCount={2}
            accessory={
              <IconButton
                icon="ellipsis-horizontal"
                label={`Manage subscription to ${subscription.creator.name}`}
                onPress={() => router.push(`/sheets/subscribe?creatorId=${subscription.creatorId}`)}
              />
            }
          />
        )}
        emptyState={{
          icon: 'star-outline',
          title: 'No subscriptions',
          message: 'Tap Subscribe on a creator’s profile to support them.',
        }}
      />
    </Screen>
  );
}
