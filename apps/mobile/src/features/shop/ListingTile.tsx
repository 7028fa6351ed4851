import type { Listing } from '@short-video/contract/shop';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** A compact tile has its picture beside the text. */
export function ListingTile({ listing, isCompact }: { listing: Listing; isCompact?: boolean }): ReactNode {
  return (
    <Touchable
      aria-label={`${listing.title}, ${listing.priceText}`}
      onPress={() => router.push(`/listings/${listing.id}`)}
      style={isCompact ? styles.compactTile : styles.tile}
    >
      <Image
        source={listing.imageUrl}
        recyclingKey={listing.id}
        transition={120}
        style={[styles.image, isCompact && styles.compactImage]}
      />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'caption' : 'body'} numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant={isCompact ? 'label' : 'heading'} numberOfLines={1}>
          {listing.priceText}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {listing.seller.name}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: spacing.sm },
  compactTile: {
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  image: { aspectRatio: 1, borderRadius: radii.md, backgroundColor: colors.surface },
  compactImage: { width: 44, borderRadius: radii.sm },
  texts: { flexShrink: 1 },
});
