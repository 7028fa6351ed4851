import { z } from 'zod';
import { REMIX_TYPES, videoEditSpecSchema } from './edit-spec';
import { hashtagNameSchema, MAX_HASHTAG_LENGTH, normalizeHashtag } from './hashtags';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createTextSchema } from './text';
import { audienceSchema, userSummarySchema } from './users';

export const MAX_CAPTION_LENGTH = 2200;
const MAX_POSTS_PER_MINUTE = 60;

export const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

export const geoSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Geo = z.infer<typeof geoSchema>;

const remixSourceSchema = z.object({ id: z.string(), authorId: z.string(), authorHandle: z.string() });
export type RemixSource = z.infer<typeof remixSourceSchema>;

export const videoSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  status: z.enum(['processing', 'published', 'failed', 'removed']),
  /** null unless the status is `published`, and while `remix.source` is null, as is `coverUrl`. */
  mediaUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  durationSec: z.number(),
  width: z.number(),
  height: z.number(),
  caption: z.string(),
  hashtags: z.array(z.string()),
  /** null when the video has no Sound or the Sound is withdrawn, as is `sound`. */
  soundId: z.string().nullable(),
  sound: z.object({ id: z.string(), title: z.string() }).nullable(),
  audience: audienceSchema,
  commentsOn: z.boolean(),
  duetOn: z.boolean(),
  stitchOn: z.boolean(),
  /** `source` is null while the source is unavailable. Only the author of the remix gets the video then. */
  remix: z.object({ type: z.enum(REMIX_TYPES), source: remixSourceSchema.nullable() }).nullable(),
  /** Returned to the author only. */
  geo: geoSchema.nullable(),
  counts: z.object({
    views: z.number(),
    likes: z.number(),
    comments: z.number(),
    saves: z.number(),
    shares: z.number(),
  }),
  isLiked: z.boolean(),
  isSaved: z.boolean(),
  createdAt: timestampSchema,
});
export type Video = z.infer<typeof videoSchema>;

export const videoPageSchema = createPageSchema(videoSchema);

const newVideoSchema = z.object({
  id: idSchema,
  caption: captionSchema,
  editSpec: videoEditSpecSchema,
  /** Defaults to the author's `privacy.postDefault`. */
  audience: audienceSchema.optional(),
  commentsOn: z.boolean().optional(),
  /** Defaults to true, as does `stitchOn`. Both are always false for a teen's video and for a remix. */
  duetOn: z.boolean().optional(),
  stitchOn: z.boolean().optional(),
  geo: geoSchema.nullish(),
});
export type NewVideo = z.infer<typeof newVideoSchema>;

const videoUpdateSchema = newVideoSchema.omit({ id: true, editSpec: true }).partial();
export type VideoUpdate = z.infer<typeof videoUpdateSchema>;

export const hashtagSchema = z.object({ name: z.string(), videoCount: z.number() });
export type Hashtag = z.infer<typeof hashtagSchema>;

export const videoRoutes = {
  createVideo: defineRoute({
    method: 'POST',
    path: '/v1/videos',
    body: newVideoSchema,
    response: videoSchema,
    maxRequestsPerMinute: MAX_POSTS_PER_MINUTE,
  }),
  getVideo: defineRoute({ method: 'GET', path: '/v1/videos/:id', params: idParamsSchema, response: videoSchema }),
  updateVideo: defineRoute({
    method: 'PATCH',
    path: '/v1/videos/:id',
    params: idParamsSchema,
    body: videoUpdateSchema,
    response: videoSchema,
  }),
  deleteVideo: defineRoute({ method: 'DELETE', path: '/v1/videos/:id', params: idParamsSchema }),
  likeVideo: defineRoute({ method: 'PUT', path: '/v1/videos/:id/like', params: idParamsSchema }),
  unlikeVideo: defineRoute({ method: 'DELETE', path: '/v1/videos/:id/like', params: idParamsSchema }),
  saveVideo: defineRoute({ method: 'PUT', path: '/v1/videos/:id/save', params: idParamsSchema }),
  unsaveVideo: defineRoute({ method: 'DELETE', path: '/v1/videos/:id/save', params: idParamsSchema }),
  listUserVideos: defineRoute({
    method: 'GET',
    path: '/v1/users/:id/videos',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  listLikedVideos: defineRoute({
    method: 'GET',
    path: '/v1/me/liked-videos',
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  listSavedVideos: defineRoute({
    method: 'GET',
    path: '/v1/me/saved-videos',
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  listHashtagVideos: defineRoute({
    method: 'GET',
    path: '/v1/hashtags/:name/videos',
    params: z.object({ name: hashtagNameSchema }),
    query: pageQuerySchema,
    response: videoPageSchema,
  }),
  suggestHashtags: defineRoute({
    method: 'GET',
    path: '/v1/hashtag-suggestions',
    query: z.object({ prefix: createTextSchema(MAX_HASHTAG_LENGTH).overwrite(normalizeHashtag) }),
    response: z.object({ items: z.array(hashtagSchema) }),
  }),
};
