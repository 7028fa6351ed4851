import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Carousel } from '../../ui/Carousel';
import { spacing } from '../../ui/theme';
import { useListingsQuery } from './listing-queries';
import { ListingTile } from './ListingTile';

const MAX_TILE_COUNT = 5;

/** The newest listings on a seller's profile. Renders nothing for a user without listings. */
export function SellerListings({ sellerId }: { sellerId: string }): ReactNode {
  const { data: listings = [] } = useListingsQuery(sellerId);
  if (listings.length === 0) return null;

  return (
    <Carousel aria-label="Listings" contentContainerStyle={styles.content}>
      {listings.slice(0, MAX_TILE_COUNT).map((listing) => (
        <ListingTile key={listing.id} listing={listing} isCompact />
      ))}
      {listings.length > MAX_TILE_COUNT && (
        <Button
          label="See all"
          accessibilityLabel="See all listings"
          variant="plain"
          onPress={() => router.push(`/shop?sellerId=${sellerId}`)}
        />
      )}
    </Carousel>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md } });
