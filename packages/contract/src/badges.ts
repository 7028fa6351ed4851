import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema } from './text';
import { userSummarySchema } from './users';

export const MAX_BADGE_REASON_LENGTH = 500;

const badgeRequestStatusSchema = z.enum(['pending', 'approved', 'rejected']);

const badgeRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  user: userSummarySchema,
  reason: z.string(),
  status: badgeRequestStatusSchema,
  createdAt: timestampSchema,
});
export type BadgeRequest = z.infer<typeof badgeRequestSchema>;

export const newBadgeRequestSchema = z.object({
  id: idSchema,
  reason: createRequiredTextSchema(MAX_BADGE_REASON_LENGTH),
});
export type NewBadgeRequest = z.infer<typeof newBadgeRequestSchema>;

const badgeDecisionSchema = badgeRequestStatusSchema.exclude(['pending']);
export type BadgeDecision = z.infer<typeof badgeDecisionSchema>;

export const badgeRoutes = {
  createBadgeRequest: defineRoute({
    method: 'POST',
    path: '/v1/badge-requests',
    body: newBadgeRequestSchema,
    response: badgeRequestSchema,
  }),
  getLatestBadgeRequest: defineRoute({
    method: 'GET',
    path: '/v1/me/badge-request',
    response: z.object({ request: badgeRequestSchema.nullable() }),
  }),
  /** Oldest first. */
  listBadgeRequests: defineRoute({
    method: 'GET',
    path: '/v1/staff/badge-requests',
    access: 'moderator',
    query: pageQuerySchema.extend({ status: badgeRequestStatusSchema.default('pending') }),
    response: createPageSchema(badgeRequestSchema),
  }),
  decideBadgeRequest: defineRoute({
    method: 'PATCH',
    path: '/v1/staff/badge-requests/:id',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ status: badgeDecisionSchema }),
  }),
  revokeBadge: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/users/:id/badge',
    access: 'moderator',
    params: idParamsSchema,
  }),
};
