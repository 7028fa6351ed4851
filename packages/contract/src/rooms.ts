/** The signalling protocol of calls, live streams and battles. A room has the id of its call or stream. */
import { z } from 'zod';
import { defineClientEvent, defineServerEvent } from './realtime';
import { defineRoute, idSchema, timestampSchema } from './route';
import { userSummarySchema } from './users';

export const RECONNECT_TIMEOUT_MS = 30_000;
/** Simulcast layers are numbered from 0, the smallest. */
export const TOP_SIMULCAST_LAYER = 2;
const MAX_SDP_LENGTH = 32_768;

export const roomErrorStatuses = {
  realtime_token_invalid: 403,
  publish_not_allowed: 403,
  viewer_muted: 403,
  already_in_call: 409,
  already_live: 409,
  callee_busy: 409,
  stream_ended: 409,
  guest_limit_reached: 409,
  guest_unavailable: 409,
  battle_unavailable: 409,
  sdp_rejected: 422,
  media_server_unavailable: 503,
} as const;

function hasSupportedMediaSections(sdp: string): boolean {
  return ['m=audio', 'm=audio,m=video'].includes(sdp.match(/^m=\S*/gm)?.join() ?? '');
}

const sdpSchema = z
  .string()
  .max(MAX_SDP_LENGTH, { abort: true })
  .regex(/^v=0\r\n([a-z]=[ -~]+\r\n)+$/, 'is not an SDP document')
  .refine(hasSupportedMediaSections, 'must have one audio section, followed by at most one video section');

export const roomCredentialsSchema = z.object({
  realtimeToken: z.string(),
  iceServers: z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })),
  /** Of both `realtimeToken` and `iceServers`. */
  credentialsExpireAt: timestampSchema,
});
export type RoomCredentials = z.infer<typeof roomCredentialsSchema>;

const mediaStateSchema = z.object({ isMicrophoneOn: z.boolean(), isCameraOn: z.boolean() });
export type MediaState = z.infer<typeof mediaStateSchema>;

/** The audio and video of one publisher. A publisher who reconnects gets a new feed id. */
const feedSchema = mediaStateSchema.extend({ id: z.string() });
export type Feed = z.infer<typeof feedSchema>;

/** `replaced` means that the same user has joined on another device. */
const closeReasonSchema = z.enum(['ended', 'removed', 'replaced']);
export type RoomCloseReason = z.infer<typeof closeReasonSchema>;

export const roomRoutes = {
  createRoomCredentials: defineRoute({ method: 'POST', path: '/v1/room-credentials', response: roomCredentialsSchema }),
};

const roomPayloadSchema = z.object({ roomId: idSchema });
const feedPayloadSchema = roomPayloadSchema.extend({ feedId: idSchema });

export const roomClientEvents = {
  join: defineClientEvent({
    name: 'room:join',
    payload: roomPayloadSchema.extend({ realtimeToken: z.string().max(128) }),
    response: z.object({ feeds: z.array(feedSchema) }),
  }),
  leave: defineClientEvent({ name: 'room:leave', payload: roomPayloadSchema }),
  publish: defineClientEvent({
    name: 'feed:publish',
    payload: roomPayloadSchema.extend({ offerSdp: sdpSchema, mediaState: mediaStateSchema }),
    response: z.object({ feedId: z.string(), answerSdp: z.string() }),
  }),
  unpublish: defineClientEvent({ name: 'feed:unpublish', payload: roomPayloadSchema }),
  setMediaState: defineClientEvent({
    name: 'feed:configure',
    payload: roomPayloadSchema.extend({ mediaState: mediaStateSchema }),
  }),
  subscribe: defineClientEvent({
    name: 'subscription:create',
    payload: feedPayloadSchema,
    response: z.object({ offerSdp: z.string(), user: userSummarySchema }),
  }),
  answer: defineClientEvent({
    name: 'subscription:answer',
    payload: feedPayloadSchema.extend({ answerSdp: sdpSchema }),
  }),
  selectLayer: defineClientEvent({
    name: 'subscription:configure',
    payload: feedPayloadSchema.extend({ layer: z.int().min(0).max(TOP_SIMULCAST_LAYER) }),
  }),
};

export const roomServerEvents = {
  /** A new feed, or a new media state of a known one. */
  feedUpdate: defineServerEvent({ name: 'feed:update', payload: roomPayloadSchema.extend({ feed: feedSchema }) }),
  feedRemove: defineServerEvent({ name: 'feed:remove', payload: feedPayloadSchema }),
  viewerCount: defineServerEvent({
    name: 'room:count',
    payload: roomPayloadSchema.extend({ viewerCount: z.number() }),
  }),
  close: defineServerEvent({ name: 'room:close', payload: roomPayloadSchema.extend({ reason: closeReasonSchema }) }),
};
