import type { Page } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';
import { type FeedName, videoQueryKeys } from '../videos/video-queries';

const FEED_PAGE_SIZE = 10;

/** `leadingVideoId` is the cached video that is already on screen. It stays first if it is still visible. */
export function useFeedQuery(feedName: FeedName, leadingVideoId: string | undefined): PagedQuery<Video> {
  const { api } = useDependencies();
  const getFeed = feedName === 'for-you' ? api.getForYouFeed : api.getFollowingFeed;

  async function fetchPage({ cursor }: { cursor?: string }): Promise<Page<Video>> {
    const [page, leadingVideo] = await Promise.all([
      getFeed({ cursor, limit: FEED_PAGE_SIZE }),
      leadingVideoId && !cursor ? api.getVideo(leadingVideoId).catch(() => undefined) : undefined,
    ]);
    if (leadingVideo?.status !== 'published') return page;
    return { ...page, items: [leadingVideo, ...page.items.filter((video) => video.id !== leadingVideo.id)] };
  }

  // A background refetch would replace the video that is playing.
  return usePagedQuery({ queryKey: videoQueryKeys.feed(feedName), fetchPage, staleTime: Infinity });
}
