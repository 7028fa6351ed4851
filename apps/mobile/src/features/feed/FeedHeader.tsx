import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { TabStrip } from '../../ui/TabStrip';
import { colors, spacing } from '../../ui/theme';
import { UploadIndicator } from '../post/UploadIndicator';
import type { FeedName } from '../videos/video-queries';

const FEED_TABS = [
  { value: 'following', label: 'Following' },
  { value: 'for-you', label: 'For You' },
] as const;

export function FeedHeader({
  feedName,
  onSelectFeed,
}: {
  feedName: FeedName;
  onSelectFeed: (feedName: FeedName) => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={styles.gradient} />
      <TabStrip tabs={FEED_TABS} value={feedName} onChange={onSelectFeed} isOverVideo />
      <OfflineBanner message="You’re offline. Playing videos you’ve watched." />
      <UploadIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
