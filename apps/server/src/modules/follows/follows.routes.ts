import { followRoutes } from '@short-video/contract/follows';
import { handleRoute } from '../../infra/http/route-handler';
import { followUser, unfollowUser } from './follows.service';

export const followHandlers = [
  handleRoute(followRoutes.followUser, (context, { viewerId, params }) =>
    followUser(context, { followerId: viewerId, followeeId: params.id }),
  ),
  handleRoute(followRoutes.unfollowUser, (context, { viewerId, params }) =>
    unfollowUser(context, { followerId: viewerId, followeeId: params.id }),
  ),
];
