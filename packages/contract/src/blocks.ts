import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { defineServerEvent } from './realtime';
import { defineRoute, idParamsSchema } from './route';
import { userPageSchema } from './users';

export const blockRoutes = {
  blockUser: defineRoute({ method: 'PUT', path: '/v1/users/:id/block', params: idParamsSchema }),
  unblockUser: defineRoute({ method: 'DELETE', path: '/v1/users/:id/block', params: idParamsSchema }),
  listBlockedUsers: defineRoute({
    method: 'GET',
    path: '/v1/me/blocks',
    query: pageQuerySchema,
    response: userPageSchema,
  }),
};

/** Sent to both sides of a block, so that their devices drop what they have loaded of `userId`. */
export const hideUserEvent = defineServerEvent({ name: 'user:hide', payload: z.object({ userId: z.string() }) });
