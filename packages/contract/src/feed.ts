import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema } from './route';
import { videoPageSchema } from './videos';

export const MIN_COUNTED_VIEW_MS = 2000;

export const feedRoutes = {
  getForYouFeed: defineRoute({
    method: 'GET',
    path: '/v1/feeds/for-you',
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  getFollowingFeed: defineRoute({
    method: 'GET',
    path: '/v1/feeds/following',
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  /** Marks the video as seen. It counts as a view when `watchedMs` reaches MIN_COUNTED_VIEW_MS. */
  recordView: defineRoute({
    method: 'POST',
    path: '/v1/videos/:id/views',
    params: idParamsSchema,
    body: z.object({ watchedMs: z.int().min(0) }),
  }),
};
