import type { Listing } from '@short-video/contract/shop';
import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { UserRow } from '../../ui/UserRow';
import { openReportSheet } from '../moderation/open-report-sheet';
import { useDeleteListing } from './listing-mutations';
import { useListingQuery } from './listing-queries';

function ListingActions({ listing: { id, sellerId } }: { listing: Listing }): ReactNode {
  const deletion = useDeleteListing();

  function confirmRemoval(): void {
    confirmAction({
      title: 'Remove this listing?',
      confirmLabel: 'Remove',
      onConfirm: () => deletion.mutate(id, { onSuccess: goBack }),
    });
  }

  if (useMe().id !== sellerId) {
    const reportListing = (): void => openReportSheet({ targetType: 'listing', targetId: id }, sellerId);
    return <IconButton icon="flag-outline" label="Report listing" onPress={reportListing} />;
  }
  return (
    <>
      <IconButton icon="create-outline" label="Edit listing" onPress={() => router.push(`/listings/${id}/edit`)} />
      <IconButton
        icon="trash-outline"
        label="Remove listing"
        isDisabled={deletion.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}

function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  return (
    <>
      <ScrollView>
        <Image source={listing.imageUrl} accessibilityLabel={listing.title} style={styles.image} />
        <View style={styles.texts}>
          <Text variant="display">{listing.priceText}</Text>
          <Text variant="heading">{listing.title}</Text>
        </View>
        <UserRow user={listing.seller} />
      </ScrollView>
      <ScreenFooter>
        <Button
          label={`View on ${listing.domain}`}
          icon="open-outline"
          onPress={() => openBrowserAsync(listing.externalUrl).catch(showErrorToast)}
        />
        <Text variant="caption" color="textMuted" isCentered>
          You order and pay on the seller’s site.
        </Text>
      </ScreenFooter>
    </>
  );
}

export function ListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingQuery(id);
  return (
    <Screen title="Listing" headerRight={query.isSuccess && <ListingActions listing={query.data} />}>
      <QueryView query={query}>{(listing) => <ListingDetails listing={listing} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, backgroundColor: colors.surface },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
