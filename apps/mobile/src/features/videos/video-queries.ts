import type { Video } from '@short-video/contract/videos';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PagedSource } from '../../queries/use-paged-query';

export type FeedName = 'for-you' | 'following';

export const videoQueryKeys = {
  byId: (videoId: string) => ['video', videoId],
  byUser: (userId: string) => ['user-videos', userId],
  feed: (feedName: FeedName) => ['feed', feedName],
};

export function useVideoQuery(videoId: string): UseQueryResult<Video> {
  const { api } = useDependencies();
  return useQuery({ queryKey: videoQueryKeys.byId(videoId), queryFn: () => api.getVideo(videoId) });
}

export function useUserVideosSource(userId: string): PagedSource<Video> {
  const { api } = useDependencies();
  return { queryKey: videoQueryKeys.byUser(userId), fetchPage: (query) => api.listUserVideos(userId, query) };
}
