import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idSchema, timestampSchema } from './route';
import { userSummarySchema } from './users';

export const staffActionSchema = z.enum([
  'report_dismissed',
  'content_removed',
  'user_suspended',
  'user_restored',
  'birth_date_corrected',
  'role_changed',
  'sessions_revoked',
  'appeal_approved',
  'appeal_rejected',
  'term_blocked',
  'term_unblocked',
  'badge_approved',
  'badge_rejected',
  'badge_revoked',
  'concept_created',
  'concept_updated',
  'concept_deleted',
  'sound_removed',
  'stream_ended',
  'listing_featured',
  'listing_unfeatured',
  'payout_paid',
  'payout_rejected',
  'fund_pool_set',
]);
export type StaffAction = z.infer<typeof staffActionSchema>;

const auditEntrySchema = z.object({
  id: z.string(),
  /** null for an operator command, and after the purge of the actor. */
  actor: userSummarySchema.nullable(),
  action: staffActionSchema,
  /** The affected user. */
  user: userSummarySchema.nullable(),
  targetId: z.string().nullable(),
  detail: z.string(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditFilterSchema = z.object({ action: staffActionSchema, actorId: idSchema, userId: idSchema }).partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditRoutes = {
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/v1/staff/audit-entries',
    access: 'moderator',
    query: pageQuerySchema.extend(auditFilterSchema.shape),
    response: createPageSchema(auditEntrySchema),
  }),
};
