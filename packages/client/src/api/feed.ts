import { feedRoutes } from '@short-video/contract/feed';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createFeedApi(sendRequest: SendRequest) {
  return {
    getForYouFeed: (query: PageQueryInput = {}) => sendRequest(feedRoutes.getForYouFeed, { query }),
    getFollowingFeed: (query: PageQueryInput = {}) => sendRequest(feedRoutes.getFollowingFeed, { query }),
    recordView: (id: string, watchedMs: number) =>
      sendRequest(feedRoutes.recordView, { params: { id }, body: { watchedMs } }),
  };
}
