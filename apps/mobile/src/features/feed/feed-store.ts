import type { QueryClient } from '@tanstack/react-query';
import { proxy } from 'valtio';
import { type FeedName, videoQueryKeys } from '../videos/video-queries';
import { setUpcomingVideos } from './use-cached-feed';

/** A feed is mounted again, at its first row, when its count changes. */
export const feedRestartCounts = proxy<Record<FeedName, number>>({ 'for-you': 0, following: 0 });

export async function restartFeeds(queryClient: QueryClient, feedNames: FeedName[]): Promise<void> {
  if (feedNames.includes('for-you')) setUpcomingVideos(queryClient, []);
  for (const feedName of feedNames) feedRestartCounts[feedName] += 1;
  await Promise.all(feedNames.map((feedName) => queryClient.resetQueries({ queryKey: videoQueryKeys.feed(feedName) })));
}
