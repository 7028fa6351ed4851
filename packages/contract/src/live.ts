import { z } from 'zod';
import { battleSchema } from './battles';
import { liveCommentSchema } from './live-activity';
import { guestStateSchema } from './live-viewers';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema } from './text';
import { audienceSchema, userSummarySchema } from './users';

export const MAX_STREAM_TITLE_LENGTH = 80;
const MAX_STREAM_STARTS_PER_MINUTE = 5;
const MAX_END_REASON_LENGTH = 500;

const liveStreamSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  host: userSummarySchema,
  title: z.string(),
  audience: audienceSchema,
  status: z.enum(['live', 'ended']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  guestIds: z.array(z.string()),
  /** Watching now. */
  viewerCount: z.number(),
  peakViewers: z.number(),
  totalViewers: z.number(),
  likes: z.number(),
  comments: z.number(),
  /** The host's half of the gifts. Returned to the host only. */
  coinsEarned: z.number().nullable(),
});
export type LiveStream = z.infer<typeof liveStreamSchema>;

/** A stream with the caller's own standing in it. */
const liveStreamDetailSchema = liveStreamSchema.extend({
  guestState: guestStateSchema,
  isMuted: z.boolean(),
  /** The active battle. The host also gets an open invitation. */
  battle: battleSchema.nullable(),
});
export type LiveStreamDetail = z.infer<typeof liveStreamDetailSchema>;

const streamSummarySchema = liveStreamSchema.extend({
  durationSec: z.number(),
  gifts: z.number(),
  coinsEarned: z.number(),
  topSenders: z.array(z.object({ user: userSummarySchema, coins: z.number() })),
});
export type StreamSummary = z.infer<typeof streamSummarySchema>;

export const newLiveStreamSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(MAX_STREAM_TITLE_LENGTH),
  audience: audienceSchema.exclude(['only_me']),
});
export type NewLiveStream = z.infer<typeof newLiveStreamSchema>;

const streamListRoute = { query: pageQuerySchema, response: createPageSchema(liveStreamSchema) };

export const liveRoutes = {
  startLiveStream: defineRoute({
    method: 'POST',
    path: '/v1/live-streams',
    body: newLiveStreamSchema,
    response: liveStreamDetailSchema,
    maxRequestsPerMinute: MAX_STREAM_STARTS_PER_MINUTE,
  }),
  listLiveStreams: defineRoute({ method: 'GET', path: '/v1/live-streams', ...streamListRoute }),
  getLiveStream: defineRoute({
    method: 'GET',
    path: '/v1/live-streams/:id',
    params: idParamsSchema,
    response: liveStreamDetailSchema,
  }),
  endLiveStream: defineRoute({ method: 'POST', path: '/v1/live-streams/:id/end', params: idParamsSchema }),
  getStreamSummary: defineRoute({
    method: 'GET',
    path: '/v1/live-streams/:id/summary',
    params: idParamsSchema,
    response: streamSummarySchema,
  }),
  listLiveComments: defineRoute({
    method: 'GET',
    path: '/v1/live-streams/:id/comments',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(liveCommentSchema),
  }),
  listStaffLiveStreams: defineRoute({
    method: 'GET',
    path: '/v1/staff/live-streams',
    access: 'moderator',
    ...streamListRoute,
  }),
  endLiveStreamAsStaff: defineRoute({
    method: 'POST',
    path: '/v1/staff/live-streams/:id/end',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: createRequiredTextSchema(MAX_END_REASON_LENGTH) }),
  }),
};
