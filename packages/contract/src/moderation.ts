import { z } from 'zod';
import { tokenSchema } from './auth';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idSchema, timestampSchema } from './route';
import { createRequiredTextSchema, createTextSchema } from './text';

export const MAX_NOTE_LENGTH = 500;
export const MAX_APPEAL_LENGTH = 1000;
export const HIDING_REPORTER_COUNT = 3;
export const HIDING_WINDOW_HOURS = 24;
const MAX_REPORTS_PER_MINUTE = 30;

export const moderationErrorStatuses = {
  staff_protected: 403,
  already_resolved: 409,
  already_appealed: 409,
  blocked_term: 422,
} as const;

export const reportTargetTypeSchema = z.enum(['video', 'comment', 'user', 'stream', 'message', 'listing', 'story']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportReasonSchema = z.enum([
  'spam',
  'harassment',
  'hate',
  'violence',
  'sexual',
  'self_harm',
  'minor_safety',
  'misinformation',
  'impersonation',
  'illegal',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);
export const appealStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const appealTextSchema = createRequiredTextSchema(MAX_APPEAL_LENGTH);

export const reportTargetSchema = z.object({ targetType: reportTargetTypeSchema, targetId: idSchema });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const newReportSchema = reportTargetSchema.extend({
  id: idSchema,
  reason: reportReasonSchema,
  note: noteSchema.optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  reason: reportReasonSchema,
  note: z.string(),
  status: reportStatusSchema,
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** Staff can remove a Sound, which users cannot report. */
const noticeTargetTypeSchema = z.enum([...reportTargetTypeSchema.options, 'sound']);
export type NoticeTargetType = z.infer<typeof noticeTargetTypeSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  type: z.enum(['content_removed', 'account_suspended', 'report_actioned', 'report_dismissed']),
  /** null for a suspension without a report. */
  targetType: noticeTargetTypeSchema.nullable(),
  /** The text of the removed content. Empty in a reporter's notice. */
  contentText: z.string(),
  reason: reportReasonSchema,
  /** The moderator's explanation to the author. */
  note: z.string(),
  /** null for an indefinite suspension, and for the other types. */
  suspendedUntil: timestampSchema.nullable(),
  /** null for a notice that cannot be appealed. */
  appealToken: z.string().nullable(),
  appeal: z.object({ status: appealStatusSchema, response: z.string() }).nullable(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

const newAppealSchema = z.object({ id: idSchema, appealToken: tokenSchema, text: appealTextSchema });
export type NewAppeal = z.infer<typeof newAppealSchema>;

export const moderationRoutes = {
  createReport: defineRoute({
    method: 'POST',
    path: '/v1/reports',
    body: newReportSchema,
    response: reportSchema,
    maxRequestsPerMinute: MAX_REPORTS_PER_MINUTE,
  }),
  listNotices: defineRoute({
    method: 'GET',
    path: '/v1/me/notices',
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
  }),
  createAppeal: defineRoute({ method: 'POST', path: '/v1/appeals', access: 'anonymous', body: newAppealSchema }),
};
