import { feedRoutes } from '@short-video/contract/feed';
import { handleRoute } from '../../infra/http/route-handler';
import { getFollowingFeed, getForYouFeed } from './feed.service';
import { recordView } from './views.service';

export const feedHandlers = [
  handleRoute(feedRoutes.getForYouFeed, (context, { viewerId, sessionId, query }) =>
    getForYouFeed(context, { viewerId, sessionId, query }),
  ),
  handleRoute(feedRoutes.getFollowingFeed, (context, { viewerId, query }) =>
    getFollowingFeed(context, { viewerId, query }),
  ),
  handleRoute(feedRoutes.recordView, (context, { viewerId, params, body }) =>
    recordView(context, { viewerId, videoId: params.id, watchedMs: body.watchedMs }),
  ),
];
