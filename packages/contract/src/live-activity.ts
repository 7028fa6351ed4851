import { z } from 'zod';
import { giftSchema } from './gifts';
import { defineClientEvent, defineServerEvent } from './realtime';
import { idSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

const MAX_LIVE_COMMENT_LENGTH = 150;
export const MAX_LIVE_COMMENTS_PER_10_SEC = 10;
export const MAX_CHEERS_PER_10_SEC = 5;
export const MAX_LIKES_PER_EVENT = 20;

export const liveCommentTextSchema = createRequiredTextSchema(MAX_LIVE_COMMENT_LENGTH);

/** One copy goes to the whole room, so it has no followState. */
const liveAuthorSchema = userSummarySchema.omit({ followState: true });

export const liveCommentSchema = z.object({
  id: z.string(),
  /** A cheer has an empty text, counts as a like and is not stored. */
  type: z.enum(['comment', 'cheer']),
  author: liveAuthorSchema,
  /** The author subscribes to the host. */
  isSubscriber: z.boolean(),
  text: z.string(),
});
export type LiveComment = z.infer<typeof liveCommentSchema>;

const streamPayloadSchema = z.object({ streamId: idSchema });

const liveGiftSchema = streamPayloadSchema.extend({
  /** Of the GiftSend. */
  id: z.string(),
  sender: liveAuthorSchema,
  gift: giftSchema,
});

/** Each requires a socket that has joined the room of the stream. */
export const liveClientEvents = {
  comment: defineClientEvent({
    name: 'live:comment',
    payload: streamPayloadSchema.extend({ id: idSchema, text: liveCommentTextSchema }),
  }),
  like: defineClientEvent({
    name: 'live:like',
    payload: streamPayloadSchema.extend({ count: z.int().min(1).max(MAX_LIKES_PER_EVENT) }),
  }),
  cheer: defineClientEvent({ name: 'live:cheer', payload: streamPayloadSchema }),
};

export const liveServerEvents = {
  /** The comments and cheers since the previous batch, with the stored totals. */
  activity: defineServerEvent({
    name: 'live:update',
    payload: streamPayloadSchema.extend({
      newComments: z.array(liveCommentSchema),
      likes: z.number(),
      comments: z.number(),
    }),
  }),
  gift: defineServerEvent({ name: 'live:gift', payload: liveGiftSchema }),
};
