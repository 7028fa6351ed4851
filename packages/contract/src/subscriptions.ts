import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, timestampSchema } from './route';
import { userSummarySchema } from './users';

export const SUBSCRIPTION_PERIOD_DAYS = 30;
const MAX_SUBSCRIPTION_PRICE_COINS = 10_000;
const PRICE_ERROR = `Use an even number from 2 to ${MAX_SUBSCRIPTION_PRICE_COINS}`;

/** Even, so that the creator's half is exact. */
export const subscriptionPriceSchema = z
  .int(PRICE_ERROR)
  .min(2, PRICE_ERROR)
  .max(MAX_SUBSCRIPTION_PRICE_COINS, PRICE_ERROR)
  .multipleOf(2, PRICE_ERROR);

const subscriptionSchema = z.object({
  id: z.string(),
  subscriberId: z.string(),
  creatorId: z.string(),
  creator: userSummarySchema,
  status: z.enum(['active', 'cancelled', 'expired']),
  priceCoins: z.number(),
  renewsAt: timestampSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const subscriptionOfferSchema = z.object({
  /** The price for a new subscriber, or null when the creator takes none. */
  priceCoins: z.number().nullable(),
  /** The caller's subscription to this creator. */
  subscription: subscriptionSchema.nullable(),
});
export type SubscriptionOffer = z.infer<typeof subscriptionOfferSchema>;

const creatorPath = { path: '/v1/users/:id/subscription', params: idParamsSchema };

export const subscriptionRoutes = {
  getSubscriptionOffer: defineRoute({ method: 'GET', ...creatorPath, response: subscriptionOfferSchema }),
  subscribeToCreator: defineRoute({
    method: 'PUT',
    ...creatorPath,
    /** `priceCoins` is the price that the caller was shown. The request fails if the creator has changed it. */
    body: z.object({ priceCoins: subscriptionPriceSchema }),
  }),
  cancelSubscription: defineRoute({ method: 'DELETE', ...creatorPath }),
  listSubscriptions: defineRoute({
    method: 'GET',
    path: '/v1/me/subscriptions',
    query: pageQuerySchema,
    response: createPageSchema(subscriptionSchema),
  }),
  listSubscribers: defineRoute({
    method: 'GET',
    path: '/v1/me/subscribers',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  }),
};
