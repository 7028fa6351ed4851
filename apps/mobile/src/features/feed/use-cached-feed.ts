import { type Video, videoSchema } from '@short-video/contract/videos';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { readCacheEntry, writeCacheEntry } from '../../storage/cache-entries';
import { useLocalDatabase } from '../../storage/local-database';

const CACHE_KEY = 'cached-feed';
const MAX_PLAYED_VIDEO_COUNT = 30;

const cachedFeedSchema = z.object({
  /** Unseen and preloaded when the app was last used. A cold start begins with it. */
  upcomingVideos: z.array(videoSchema),
  /** Played to the end, and so complete in the player's cache, which is keyed by the exact mediaUrl. */
  playedVideos: z.array(videoSchema),
});
export type CachedFeed = z.infer<typeof cachedFeedSchema>;

/** It lives in the query cache, so that a like, a deletion or a block changes the stored copy too. */
export function useCachedFeed(): CachedFeed | undefined {
  const database = useLocalDatabase();
  const { data: cachedFeed } = useQuery({
    queryKey: [CACHE_KEY],
    queryFn: async () =>
      (await readCacheEntry(database, CACHE_KEY, cachedFeedSchema)) ?? { upcomingVideos: [], playedVideos: [] },
    staleTime: 'static',
    networkMode: 'always',
  });
  useEffect(() => {
    if (cachedFeed) void writeCacheEntry(database, CACHE_KEY, cachedFeed);
  }, [database, cachedFeed]);
  return cachedFeed;
}

export function getUpcomingVideo(queryClient: QueryClient): Video | undefined {
  return queryClient.getQueryData<CachedFeed>([CACHE_KEY])?.upcomingVideos[0];
}

export function setUpcomingVideos(queryClient: QueryClient, upcomingVideos: Video[]): void {
  queryClient.setQueryData<CachedFeed>([CACHE_KEY], (feed) => feed && { ...feed, upcomingVideos });
}

export function addPlayedVideo(queryClient: QueryClient, video: Video): void {
  queryClient.setQueryData<CachedFeed>([CACHE_KEY], (feed) => {
    if (!feed || feed.playedVideos.some(({ id }) => id === video.id)) return feed;
    return { ...feed, playedVideos: [...feed.playedVideos, video].slice(-MAX_PLAYED_VIDEO_COUNT) };
  });
}
