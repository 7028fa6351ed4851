import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { colors } from '../../ui/theme';
import type { FeedName } from '../videos/video-queries';
import { Feed } from './Feed';
import { feedRestartCounts, restartFeeds } from './feed-store';
import { FeedHeader } from './FeedHeader';
import { useCachedFeed } from './use-cached-feed';
import { useVideoRevalidation } from './use-video-revalidation';

export function FeedScreen(): ReactNode {
  const queryClient = useQueryClient();
  const cachedFeed = useCachedFeed();
  useVideoRevalidation(cachedFeed?.playedVideos);
  const restartCounts = useSnapshot(feedRestartCounts);
  const [selectedName, setSelectedName] = useState<FeedName>('for-you');
  // A feed is mounted when it is first selected, and then keeps its position.
  const [mountedNames, setMountedNames] = useState([selectedName]);

  function selectFeed(name: FeedName): void {
    if (name === selectedName) void restartFeeds(queryClient, [name]);
    if (!mountedNames.includes(name)) setMountedNames([...mountedNames, name]);
    setSelectedName(name);
  }

  return (
    <View style={styles.screen}>
      {cachedFeed &&
        mountedNames.map((name) => (
          <View
            key={`${name}:${restartCounts[name]}`}
            aria-hidden={name !== selectedName}
            style={[StyleSheet.absoluteFill, name !== selectedName && styles.hiddenFeed]}
          >
            <Feed feedName={name} cachedFeed={cachedFeed} isSelected={name === selectedName} />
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
