import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useListingsQuery } from './listing-queries';
import { ListingTile } from './ListingTile';

function openNewListing(): void {
  router.push('/listings/new');
}

function ListingGrid({ sellerId, ...emptyState }: { sellerId?: string } & Omit<EmptyStateProps, 'icon'>): ReactNode {
  const query = useListingsQuery(sellerId);
  return (
    <View style={styles.grid}>
      <PagedList
        label="Listings"
        query={query}
        columnCount={2}
        estimatedItemSize={255}
        getKey={(listing) => listing.id}
        renderItem={(listing) => <ListingTile listing={listing} />}
        emptyState={{ icon: 'bag-handle-outline', ...emptyState }}
      />
    </View>
  );
}

/** The featured listings, or with the parameter `sellerId` one seller's. */
export function ShopScreen(): ReactNode {
  const { sellerId } = useLocalSearchParams<{ sellerId?: string }>();
  const me = useMe();
  const canSell = me.ageBand === 'adult';

  if (sellerId === me.id && canSell) {
    return (
      <Screen
        title="Your listings"
        headerRight={<IconButton icon="add" label="New listing" onPress={openNewListing} />}
      >
        <ListingGrid
          sellerId={sellerId}
          title="Show what you sell"
          message="Listings appear on your profile and link to your own store."
          action={{ label: 'Create a listing', onPress: openNewListing }}
        />
      </Screen>
    );
  }
  if (sellerId) {
    return (
      <Screen title="Listings">
        <ListingGrid sellerId={sellerId} title="No listings" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Shop"
      headerRight={
        canSell && (
          <IconButton
            icon="storefront-outline"
            label="Your listings"
            onPress={() => router.push(`/shop?sellerId=${me.id}`)}
          />
        )
      }
    >
      <ListingGrid title="Nothing is featured yet" message="Look for listings on your favourite creators’ profiles." />
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, paddingHorizontal: spacing.sm } });
