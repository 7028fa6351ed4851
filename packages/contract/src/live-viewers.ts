import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineServerEvent } from './realtime';
import { defineRoute, idParamsSchema, idSchema } from './route';
import { userSummarySchema } from './users';

export const MAX_GUEST_COUNT = 4;
const MAX_GUEST_CHANGES_PER_MINUTE = 30;

export const guestStateSchema = z.enum(['none', 'requested', 'invited', 'accepted']);
export type GuestState = z.infer<typeof guestStateSchema>;

const liveViewerSchema = z.object({ user: userSummarySchema, guestState: guestStateSchema, isMuted: z.boolean() });
export type LiveViewer = z.infer<typeof liveViewerSchema>;

const params = idParamsSchema.extend({ userId: idSchema });

export const liveViewerRoutes = {
  listLiveViewers: defineRoute({
    method: 'GET',
    path: '/v1/live-streams/:id/viewers',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(liveViewerSchema),
  }),
  /** The viewers whose guestState is not `none`. */
  listLiveGuests: defineRoute({
    method: 'GET',
    path: '/v1/live-streams/:id/guests',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(liveViewerSchema),
  }),
  /** A viewer sets `requested`, the host sets `invited`, and an invited viewer sets `accepted`. */
  setGuestState: defineRoute({
    method: 'PUT',
    path: '/v1/live-streams/:id/guests/:userId',
    params,
    body: z.object({ state: guestStateSchema.exclude(['none']) }),
    maxRequestsPerMinute: MAX_GUEST_CHANGES_PER_MINUTE,
  }),
  /** For the host and for that viewer, in any guestState. */
  removeGuest: defineRoute({ method: 'DELETE', path: '/v1/live-streams/:id/guests/:userId', params }),
  muteLiveViewer: defineRoute({ method: 'PUT', path: '/v1/live-streams/:id/viewers/:userId/mute', params }),
  unmuteLiveViewer: defineRoute({ method: 'DELETE', path: '/v1/live-streams/:id/viewers/:userId/mute', params }),
  /** Removes the viewer for the rest of the stream. */
  banLiveViewer: defineRoute({ method: 'PUT', path: '/v1/live-streams/:id/viewers/:userId/ban', params }),
};

/** Sent to the host and to that viewer. */
export const liveViewerUpdateEvent = defineServerEvent({
  name: 'viewer:update',
  payload: liveViewerSchema.extend({ streamId: z.string() }),
});
