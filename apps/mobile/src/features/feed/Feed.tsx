import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useIsOnline } from '../../hooks/use-is-online';
import { loadNextPage } from '../../queries/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { VideoPager } from '../player/VideoPager';
import type { FeedName } from '../videos/video-queries';
import { restartFeeds } from './feed-store';
import { addPlayedVideo, type CachedFeed, setUpcomingVideos } from './use-cached-feed';
import { useFeedQuery } from './use-feed-query';

const REFRESH_INDICATOR_OFFSET = 90;

interface FeedProps {
  feedName: FeedName;
  cachedFeed: CachedFeed;
  isSelected: boolean;
}

export function Feed({ feedName, cachedFeed, isSelected }: FeedProps): ReactNode {
  const isForYou = feedName === 'for-you';
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const query = useFeedQuery(feedName);
  const refreshControl = useRefreshControl(() => restartFeeds(queryClient, [feedName]), REFRESH_INDICATOR_OFFSET);
  // The number of rows that were reached while online. Later rows have no cached media.
  const [reachedRowCount, setReachedRowCount] = useState(0);

  const videos = useMemo(() => {
    if (query.data && isOnline) return query.data;
    const playedVideos = cachedFeed.playedVideos.filter(({ author }) => isForYou || author.followState === 'following');
    if (query.data) return [...query.data.slice(0, reachedRowCount), ...playedVideos];
    if (!isOnline) return playedVideos;
    return isForYou && !query.isError ? cachedFeed.upcomingVideos : [];
  }, [query.data, query.isError, isOnline, isForYou, cachedFeed, reachedRowCount]);

  function handleActiveIndexChange(index: number): void {
    if (!query.data || !isOnline || index + 1 < reachedRowCount) return;
    setReachedRowCount(index + 1);
    if (isForYou) setUpcomingVideos(queryClient, query.data.slice(index + 1, index + 2));
  }

  if (videos.length === 0) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="people-outline"
            title="Follow creators or explore trending."
            action={{ label: 'Explore', onPress: () => router.navigate('/discover') }}
          />
        )}
      </QueryView>
    );
  }
  return (
    <VideoPager
      videos={videos}
      isEnabled={isSelected}
      refreshControl={refreshControl}
      onEndApproached={() => loadNextPage(query)}
      onActiveIndexChange={handleActiveIndexChange}
      onPlayToEnd={(video) => isOnline && addPlayedVideo(queryClient, video)}
    />
  );
}
