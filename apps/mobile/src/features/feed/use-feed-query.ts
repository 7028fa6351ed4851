import type { Page } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';
import { type FeedName, videoQueryKeys } from '../videos/video-queries';
import { getUpcomingVideo } from './use-cached-feed';

const FEED_PAGE_SIZE = 10;

export function useFeedQuery(feedName: FeedName): PagedQuery<Video> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const getFeed = feedName === 'for-you' ? api.getForYouFeed : api.getFollowingFeed;

  async function fetchPage({ cursor }: { cursor?: string }): Promise<Page<Video>> {
    // The cached video that is already on screen stays first, if it is still visible.
    const leadingVideoId = feedName === 'for-you' && !cursor ? getUpcomingVideo(queryClient)?.id : undefined;
    const [page, leadingVideo] = await Promise.all([
      getFeed({ cursor, limit: FEED_PAGE_SIZE }),
      leadingVideoId ? api.getVideo(leadingVideoId).catch(() => undefined) : undefined,
    ]);
    if (leadingVideo?.status !== 'published') return page;
    return { ...page, items: [leadingVideo, ...page.items.filter((video) => video.id !== leadingVideo.id)] };
  }

  // A background refetch would replace the video that is playing.
  return usePagedQuery({ queryKey: videoQueryKeys.feed(feedName), fetchPage, staleTime: Infinity });
}
