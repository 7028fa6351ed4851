import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema } from './route';
import { followStateSchema, userPageSchema } from './users';

const userListParts = { method: 'GET', query: pageQuerySchema, response: userPageSchema } as const;

export const followRoutes = {
  followUser: defineRoute({
    method: 'PUT',
    path: '/v1/users/:id/follow',
    params: idParamsSchema,
    response: z.object({ followState: followStateSchema }),
  }),
  unfollowUser: defineRoute({ method: 'DELETE', path: '/v1/users/:id/follow', params: idParamsSchema }),
  listFollowers: defineRoute({ ...userListParts, path: '/v1/users/:id/followers', params: idParamsSchema }),
  listFollowing: defineRoute({ ...userListParts, path: '/v1/users/:id/following', params: idParamsSchema }),
  /** Also declines a follow request. */
  removeFollower: defineRoute({ method: 'DELETE', path: '/v1/me/followers/:id', params: idParamsSchema }),
  listFollowRequests: defineRoute({ ...userListParts, path: '/v1/me/follow-requests' }),
  approveFollowRequest: defineRoute({ method: 'PUT', path: '/v1/me/followers/:id', params: idParamsSchema }),
};
