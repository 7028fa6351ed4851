import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, timestampSchema } from './route';

const MAX_POOL_COINS = 1_000_000_000;

/** A UTC month. */
const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Use the format YYYY-MM');

const creatorFundSchema = z.object({
  isEnrolled: z.boolean(),
  /** The current month's pool. */
  poolCoins: z.number(),
  /** The caller's counted views in the current month. */
  viewCount: z.number(),
});
export type CreatorFund = z.infer<typeof creatorFundSchema>;

const fundPoolSchema = z.object({
  id: z.string(),
  month: monthSchema,
  poolCoins: z.number(),
  distributedCoins: z.number(),
  recipientCount: z.number(),
  distributedAt: timestampSchema.nullable(),
});
export type FundPool = z.infer<typeof fundPoolSchema>;

export const creatorFundRoutes = {
  getCreatorFund: defineRoute({ method: 'GET', path: '/v1/creator-fund', response: creatorFundSchema }),
  joinCreatorFund: defineRoute({ method: 'PUT', path: '/v1/creator-fund/enrollment' }),
  leaveCreatorFund: defineRoute({ method: 'DELETE', path: '/v1/creator-fund/enrollment' }),
  listFundPools: defineRoute({
    method: 'GET',
    path: '/v1/staff/fund-pools',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(fundPoolSchema),
  }),
  setFundPool: defineRoute({
    method: 'PUT',
    path: '/v1/staff/fund-pools/:month',
    access: 'admin',
    params: z.object({ month: monthSchema }),
    body: z.object({ poolCoins: z.int().min(0).max(MAX_POOL_COINS) }),
    response: fundPoolSchema,
  }),
};
