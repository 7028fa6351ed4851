import { z } from 'zod';
import { defineRoute, idParamsSchema } from './route';
import { followStateSchema } from './users';

export const followRoutes = {
  followUser: defineRoute({
    method: 'PUT',
    path: '/v1/users/:id/follow',
    params: idParamsSchema,
    response: z.object({ followState: followStateSchema }),
  }),
  unfollowUser: defineRoute({ method: 'DELETE', path: '/v1/users/:id/follow', params: idParamsSchema }),
};
