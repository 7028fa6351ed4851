import { z } from 'zod';
import { giftIdSchema } from './gifts';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineServerEvent } from './realtime';
import { defineRoute, idSchema, timestampSchema } from './route';
import { subscriptionPriceSchema } from './subscriptions';
import { createTextSchema } from './text';
import { userSummarySchema } from './users';

const MAX_PURCHASES_PER_MINUTE = 60;
const MAX_PROVIDER_REF_LENGTH = 255;

export const walletErrorStatuses = {
  signature_invalid: 401,
  insufficient_coins: 402,
  insufficient_earnings: 402,
  country_unsupported: 403,
  /** One code for every cause, so that it reveals neither the recipient's age band nor their country. */
  recipient_unavailable: 403,
  price_changed: 409,
  pack_unknown: 422,
  payout_below_minimum: 422,
} as const;

/** An integer count of minor currency units, such as cents. */
export const amountSchema = z.number();

const coinPackSchema = z.object({ packCoins: z.number(), amount: amountSchema });

const creatorSettingsSchema = z.object({
  giftsOn: z.boolean(),
  /** null offers no subscription. */
  subscriptionPriceCoins: subscriptionPriceSchema.nullable(),
});
export type CreatorSettings = z.infer<typeof creatorSettingsSchema>;

const walletSchema = creatorSettingsSchema.extend({
  userId: z.string(),
  coinBalance: z.number(),
  /** Earnings for which no payout has been requested. */
  earnedCoins: z.number(),
  /** Refunded coins that had already been spent. The next purchase settles them. */
  debtCoins: z.number(),
  /** Why this user can neither buy, spend nor earn coins. */
  restriction: z.enum(['age', 'country']).nullable(),
  currency: z.string(),
  /** Empty when this user cannot buy coins. */
  coinPacks: z.array(coinPackSchema),
  payoutTerms: z.object({ minCoins: z.number(), amountPer1000Coins: amountSchema }),
});
export type Wallet = z.infer<typeof walletSchema>;

const walletEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['purchase', 'refund', 'gift', 'subscription', 'fund', 'payout_request', 'payout_rejection']),
  account: z.enum(['coins', 'earnings', 'debt']),
  /** Positive in the user's favour. */
  coins: z.number(),
  /** The other user of a gift or subscription, while the caller may see them. */
  counterparty: userSummarySchema.nullable(),
  giftId: giftIdSchema.nullable(),
  createdAt: timestampSchema,
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

const coinPurchaseSchema = coinPackSchema.extend({
  id: z.string(),
  userId: z.string(),
  currency: z.string(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  providerRef: z.string().nullable(),
  createdAt: timestampSchema,
});
export type CoinPurchase = z.infer<typeof coinPurchaseSchema>;

const newCoinPurchaseSchema = z.object({ id: idSchema, packCoins: z.int().positive() });
export type NewCoinPurchase = z.infer<typeof newCoinPurchaseSchema>;

const paymentCallbackSchema = z.object({
  purchaseId: idSchema,
  /** Any value other than `paid` and `refunded` means that the payment failed. */
  status: z.string().min(1),
  providerRef: createTextSchema(MAX_PROVIDER_REF_LENGTH),
});
export type PaymentCallback = z.infer<typeof paymentCallbackSchema>;

export const walletRoutes = {
  getWallet: defineRoute({ method: 'GET', path: '/v1/wallet', response: walletSchema }),
  updateCreatorSettings: defineRoute({
    method: 'PATCH',
    path: '/v1/wallet',
    body: creatorSettingsSchema.partial(),
    response: walletSchema,
  }),
  listWalletEntries: defineRoute({
    method: 'GET',
    path: '/v1/wallet/entries',
    query: pageQuerySchema,
    response: createPageSchema(walletEntrySchema),
  }),
  createCoinPurchase: defineRoute({
    method: 'POST',
    path: '/v1/coin-purchases',
    body: newCoinPurchaseSchema,
    response: coinPurchaseSchema.extend({ checkoutUrl: z.string() }),
    maxRequestsPerMinute: MAX_PURCHASES_PER_MINUTE,
  }),
  listCoinPurchases: defineRoute({
    method: 'GET',
    path: '/v1/coin-purchases',
    query: pageQuerySchema,
    response: createPageSchema(coinPurchaseSchema),
  }),
  /** Called by the checkout, which signs the request as Standard Webhooks specifies. */
  receivePaymentCallback: defineRoute({
    method: 'POST',
    path: '/v1/payments/callback',
    access: 'anonymous',
    body: paymentCallbackSchema,
  }),
};

export const walletEvents = {
  /** The status of one of the user's purchases or payouts has changed. */
  walletUpdated: defineServerEvent({ name: 'wallet:update', payload: z.object({}) }),
};
