import { z } from 'zod';
import { editSpecSchema } from './edit-spec';
import { createPageSchema, MAX_PAGE_SIZE, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { audienceSchema, userSummarySchema } from './users';

export const MAX_STORY_DURATION_SEC = 60;
export const STORY_LIFETIME_HOURS = 24;
/** Counted from `expiresAt`. */
export const STORY_INSIGHTS_LIFETIME_HOURS = 48;
/** One page holds all of a user's unexpired stories. */
export const MAX_ACTIVE_STORY_COUNT = MAX_PAGE_SIZE;
export const MAX_STORY_VIEWER_ID_COUNT = 20;

const storySchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: userSummarySchema,
  /** Other users than the author get `published` stories only. */
  status: z.enum(['processing', 'published', 'failed', 'expired', 'removed']),
  audience: audienceSchema,
  /** null unless the status is `published` or `expired`, as is `coverUrl`. A photo is rendered as a video. */
  mediaUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  durationSec: z.number(),
  width: z.number(),
  height: z.number(),
  isSeen: z.boolean(),
  /** Returned to the author only. */
  viewCount: z.number().nullable(),
  /** Returned to the author only: the first MAX_STORY_VIEWER_ID_COUNT users of `listStoryViewers`, latest first. */
  viewerIds: z.array(z.string()).nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Story = z.infer<typeof storySchema>;

const newStorySchema = z.object({ id: idSchema, editSpec: editSpecSchema });
export type NewStory = z.infer<typeof newStorySchema>;

const storyAuthorSchema = userSummarySchema.extend({ hasUnseenStory: z.boolean() });
export type StoryAuthor = z.infer<typeof storyAuthorSchema>;

const storyViewerSchema = userSummarySchema.extend({ viewedAt: timestampSchema });
export type StoryViewer = z.infer<typeof storyViewerSchema>;

const storyPageSchema = createPageSchema(storySchema);

export const storyRoutes = {
  createStory: defineRoute({ method: 'POST', path: '/v1/stories', body: newStorySchema, response: storySchema }),
  getStory: defineRoute({ method: 'GET', path: '/v1/stories/:id', params: idParamsSchema, response: storySchema }),
  deleteStory: defineRoute({ method: 'DELETE', path: '/v1/stories/:id', params: idParamsSchema }),
  recordStoryView: defineRoute({ method: 'PUT', path: '/v1/stories/:id/view', params: idParamsSchema }),
  listStoryViewers: defineRoute({
    method: 'GET',
    path: '/v1/stories/:id/viewers',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(storyViewerSchema),
  }),
  /** The followed accounts that have a story for the caller: unseen first, then by latest story. */
  listStoryAuthors: defineRoute({
    method: 'GET',
    path: '/v1/story-authors',
    query: pageQuerySchema,
    response: createPageSchema(storyAuthorSchema),
  }),
  /** Published and unexpired stories, oldest first. */
  listUserStories: defineRoute({
    method: 'GET',
    path: '/v1/users/:id/stories',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: storyPageSchema,
  }),
  /** The caller's stories in every status, newest first, for as long as their insights last. */
  listMyStories: defineRoute({
    method: 'GET',
    path: '/v1/me/stories',
    query: pageQuerySchema,
    response: storyPageSchema,
  }),
};
