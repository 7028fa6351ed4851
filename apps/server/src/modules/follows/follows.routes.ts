import { followRoutes } from '@short-video/contract/follows';
import { handleRoute } from '../../infra/http/route-handler';
import { approveFollowRequest, endFollow, followUser, listFollows } from './follows.service';

export const followHandlers = [
  handleRoute(followRoutes.followUser, (context, { viewerId, params }) =>
    followUser(context, { followerId: viewerId, followeeId: params.id }),
  ),
  handleRoute(followRoutes.unfollowUser, (context, { viewerId, params }) =>
    endFollow(context, { followerId: viewerId, followeeId: params.id }),
  ),
  handleRoute(followRoutes.removeFollower, (context, { viewerId, params }) =>
    endFollow(context, { followerId: params.id, followeeId: viewerId }),
  ),
  handleRoute(followRoutes.approveFollowRequest, (context, { viewerId, params }) =>
    approveFollowRequest(context, { followerId: params.id, followeeId: viewerId }),
  ),
  handleRoute(followRoutes.listFollowers, (context, { viewerId, params, query }) =>
    listFollows(context, { viewerId, userId: params.id, list: 'followers', query }),
  ),
  handleRoute(followRoutes.listFollowing, (context, { viewerId, params, query }) =>
    listFollows(context, { viewerId, userId: params.id, list: 'following', query }),
  ),
  handleRoute(followRoutes.listFollowRequests, (context, { viewerId, query }) =>
    listFollows(context, { viewerId, userId: viewerId, list: 'requests', query }),
  ),
];
