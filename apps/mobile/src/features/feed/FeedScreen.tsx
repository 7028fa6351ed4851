import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../ui/theme';
import { type FeedName, videoQueryKeys } from '../videos/video-queries';
import { Feed } from './Feed';
import { FeedHeader } from './FeedHeader';
import { useCachedFeed } from './use-cached-feed';

export function FeedScreen(): ReactNode {
  const queryClient = useQueryClient();
  const cachedFeed = useCachedFeed();
  const [selectedName, setSelectedName] = useState<FeedName>('for-you');
  // A feed is mounted when it is first selected, and then keeps its position. A refresh mounts it again.
  const [mountedFeeds, setMountedFeeds] = useState([{ name: selectedName, refreshCount: 0 }]);

  async function refreshFeed(name: FeedName): Promise<void> {
    setMountedFeeds((feeds) =>
      feeds.map((feed) => (feed.name === name ? { name, refreshCount: feed.refreshCount + 1 } : feed)),
    );
    await queryClient.resetQueries({ queryKey: videoQueryKeys.feed(name) });
  }

  function selectFeed(name: FeedName): void {
    if (name === selectedName) void refreshFeed(name);
    if (mountedFeeds.every((feed) => feed.name !== name)) setMountedFeeds([...mountedFeeds, { name, refreshCount: 0 }]);
    setSelectedName(name);
  }

  return (
    <View style={styles.screen}>
      {cachedFeed &&
        mountedFeeds.map(({ name, refreshCount }) => (
          <View
            key={`${name}:${refreshCount}`}
            aria-hidden={name !== selectedName}
            style={[StyleSheet.absoluteFill, name !== selectedName && styles.hiddenFeed]}
          >
            <Feed
              feedName={name}
              cachedFeed={cachedFeed}
              isSelected={name === selectedName}
              onRefresh={() => refreshFeed(name)}
            />
          </View>
        ))}
      <FeedHeader feedName={selectedName} onSelectFeed={selectFeed} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  hiddenFeed: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
