import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema, createTextSchema } from './text';
import { userSummarySchema } from './users';
import { amountSchema } from './wallet';

export const MAX_PAYEE_DETAILS_LENGTH = 300;
const MAX_PAYOUT_NOTE_LENGTH = 300;
const MAX_PAYOUT_COINS = 100_000_000;

/** In minor currency units, rounded down. */
export function getPayoutAmount(coins: number, amountPer1000Coins: number): number {
  return Math.floor((coins * amountPer1000Coins) / 1000);
}

const payoutStatusSchema = z.enum(['requested', 'paid', 'rejected']);

const payoutSchema = z.object({
  id: z.string(),
  coins: z.number(),
  amount: amountSchema,
  currency: z.string(),
  payeeDetails: z.string(),
  status: payoutStatusSchema,
  /** From staff to the payee: a payment reference, or the reason for a rejection. */
  note: z.string(),
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

const staffPayoutSchema = payoutSchema.extend({ user: userSummarySchema });
export type StaffPayout = z.infer<typeof staffPayoutSchema>;

export const newPayoutSchema = z.object({
  id: idSchema,
  coins: z
    .int('Enter a whole number of coins')
    .positive('Enter a whole number of coins')
    .max(MAX_PAYOUT_COINS, 'That is more than one payout can hold'),
  payeeDetails: createRequiredTextSchema(MAX_PAYEE_DETAILS_LENGTH),
});
export type NewPayout = z.infer<typeof newPayoutSchema>;

const payoutDecisionSchema = z.object({
  status: payoutStatusSchema.exclude(['requested']),
  note: createTextSchema(MAX_PAYOUT_NOTE_LENGTH).optional(),
});
export type PayoutDecision = z.infer<typeof payoutDecisionSchema>;

export const payoutRoutes = {
  requestPayout: defineRoute({ method: 'POST', path: '/v1/payouts', body: newPayoutSchema, response: payoutSchema }),
  listPayouts: defineRoute({
    method: 'GET',
    path: '/v1/payouts',
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
  }),
  listStaffPayouts: defineRoute({
    method: 'GET',
    path: '/v1/staff/payouts',
    access: 'admin',
    query: pageQuerySchema.extend({ status: payoutStatusSchema.default('requested') }),
    response: createPageSchema(staffPayoutSchema),
  }),
  decidePayout: defineRoute({
    method: 'PUT',
    path: '/v1/staff/payouts/:id/decision',
    access: 'admin',
    params: idParamsSchema,
    body: payoutDecisionSchema,
  }),
};
