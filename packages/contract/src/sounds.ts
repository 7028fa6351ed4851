import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';
import { videoPageSchema } from './videos';

export const MAX_SOUND_TITLE_LENGTH = 80;
const MAX_TRACKS_PER_MINUTE = 10;

export const soundErrorStatuses = { sound_unavailable: 422 } as const;

export const soundSchema = z.object({
  id: z.string(),
  title: z.string(),
  ownerId: z.string(),
  owner: userSummarySchema,
  /** null for an uploaded track, as is `coverUrl`. */
  sourceVideoId: z.string().nullable(),
  coverUrl: z.string().nullable(),
  /** An MP4 file with one AAC stream. */
  audioUrl: z.string(),
  durationSec: z.number(),
  /** The number of public videos that use the Sound. */
  useCount: z.number(),
});
export type Sound = z.infer<typeof soundSchema>;

export const soundPageSchema = createPageSchema(soundSchema);

export const newTrackSchema = z.object({
  id: idSchema,
  uploadId: idSchema,
  title: createRequiredTextSchema(MAX_SOUND_TITLE_LENGTH),
});
export type NewTrack = z.infer<typeof newTrackSchema>;

export const soundRoutes = {
  createTrack: defineRoute({
    method: 'POST',
    path: '/v1/sounds',
    body: newTrackSchema,
    response: soundSchema,
    maxRequestsPerMinute: MAX_TRACKS_PER_MINUTE,
  }),
  getSound: defineRoute({ method: 'GET', path: '/v1/sounds/:id', params: idParamsSchema, response: soundSchema }),
  deleteTrack: defineRoute({ method: 'DELETE', path: '/v1/sounds/:id', params: idParamsSchema }),
  listMyTracks: defineRoute({
    method: 'GET',
    path: '/v1/me/tracks',
    query: pageQuerySchema,
    response: soundPageSchema,
  }),
  listSoundVideos: defineRoute({
    method: 'GET',
    path: '/v1/sounds/:id/videos',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  removeSound: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/sounds/:id',
    access: 'moderator',
    params: idParamsSchema,
  }),
};
