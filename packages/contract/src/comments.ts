import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

export const MAX_COMMENT_LENGTH = 300;

export const commentErrorStatuses = { comments_off: 403 } as const;

export const commentTextSchema = createRequiredTextSchema(MAX_COMMENT_LENGTH);

const commentSchema = z.object({
  id: z.string(),
  videoId: z.string(),
  /** The top-level comment that this one replies to. */
  parentId: z.string().nullable(),
  authorId: z.string(),
  author: userSummarySchema,
  /** The comment's author subscribes to the video's author. */
  isSubscriber: z.boolean(),
  text: z.string(),
  /** A removed comment is never returned. */
  status: z.literal('visible'),
  counts: z.object({ likes: z.number(), replies: z.number() }),
  isLiked: z.boolean(),
  isPinned: z.boolean(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

const newCommentSchema = z.object({
  id: idSchema,
  text: commentTextSchema,
  /** A reply to a reply joins the thread of its top-level comment. */
  parentId: idSchema.nullish(),
});
export type NewComment = z.infer<typeof newCommentSchema>;

const commentListParts = {
  method: 'GET',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(commentSchema),
} as const;

export const commentRoutes = {
  /** The top-level comments, newest first. The pinned one precedes the first page and does not count toward `limit`. */
  listComments: defineRoute({ ...commentListParts, path: '/v1/videos/:id/comments' }),
  /** Oldest first. */
  listReplies: defineRoute({ ...commentListParts, path: '/v1/comments/:id/replies' }),
  createComment: defineRoute({
    method: 'POST',
    path: '/v1/videos/:id/comments',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
  }),
  deleteComment: defineRoute({ method: 'DELETE', path: '/v1/comments/:id', params: idParamsSchema }),
  likeComment: defineRoute({ method: 'PUT', path: '/v1/comments/:id/like', params: idParamsSchema }),
  unlikeComment: defineRoute({ method: 'DELETE', path: '/v1/comments/:id/like', params: idParamsSchema }),
  pinComment: defineRoute({ method: 'PUT', path: '/v1/comments/:id/pin', params: idParamsSchema }),
  unpinComment: defineRoute({ method: 'DELETE', path: '/v1/comments/:id/pin', params: idParamsSchema }),
};
