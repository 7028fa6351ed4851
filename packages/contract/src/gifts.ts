import { z } from 'zod';
import { createPageSchema } from './pagination';
import { defineRoute, idSchema, timestampSchema } from './route';

/** The app has a drawing for each id. Names and prices come from the server. */
export const giftIdSchema = z.enum(['rose', 'heart', 'ice_cream', 'coffee', 'balloons', 'crown', 'diamond', 'rocket']);
export type GiftId = z.infer<typeof giftIdSchema>;

export const giftSchema = z.object({
  id: giftIdSchema,
  name: z.string(),
  coinCost: z.number(),
  animation: z.enum(['pop', 'rise', 'burst']),
});
export type Gift = z.infer<typeof giftSchema>;

const giftSendSchema = z.object({
  id: z.string(),
  giftId: giftIdSchema,
  fromId: z.string(),
  toId: z.string(),
  streamId: z.string().nullable(),
  coins: z.number(),
  createdAt: timestampSchema,
});
export type GiftSend = z.infer<typeof giftSendSchema>;

const newGiftSendSchema = z.object({
  id: idSchema,
  giftId: giftIdSchema,
  toId: idSchema,
  streamId: idSchema.nullish(),
  /** The recipient's video from which the gift is sent. */
  videoId: idSchema.nullish(),
});
export type NewGiftSend = z.infer<typeof newGiftSendSchema>;

export const giftRoutes = {
  listGifts: defineRoute({ method: 'GET', path: '/v1/gifts', response: createPageSchema(giftSchema) }),
  sendGift: defineRoute({ method: 'POST', path: '/v1/gift-sends', body: newGiftSendSchema, response: giftSendSchema }),
};
