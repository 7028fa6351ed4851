import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServerConfig } from '../../session/use-server-config';
import { IconButton } from '../../ui/IconButton';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { TabStrip } from '../../ui/TabStrip';
import { colors, MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { UploadIndicator } from '../post/UploadIndicator';
import { StoryRow } from '../stories/StoryRow';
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
  const hasLiveStreams = useServerConfig()?.features.rooms;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={styles.gradient} />
      <View style={styles.bar}>
        <View style={styles.barSide}>
          {hasLiveStreams && (
            <IconButton icon="tv-outline" label="Live streams" isOverVideo onPress={() => router.push('/live')} />
          )}
        </View>
        <TabStrip tabs={FEED_TABS} value={feedName} onChange={onSelectFeed} isOverVideo />
        <IconButton icon="search" label="Search" isOverVideo onPress={() => router.push('/search')} />
      </View>
      {feedName === 'following' && <StoryRow />}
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
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  barSide: { width: MIN_TARGET_SIZE },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
