import { z } from 'zod';
import {
  appealStatusSchema,
  noteSchema,
  noticeSchema,
  reportReasonSchema,
  reportSchema,
  reportStatusSchema,
  reportTargetTypeSchema,
} from './moderation';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, timestampSchema } from './route';
import { suspensionSchema } from './staff-users';
import { userSummarySchema } from './users';

export const OVERVIEW_DAY_COUNT = 28;

/** The copy of a target that was made when it was reported. */
const evidenceSchema = z.object({
  text: z.string(),
  imageUrl: z.string().nullable(),
  videoUrl: z.string().nullable(),
  audioUrl: z.string().nullable(),
  /** For an account or a stream: the texts of its author's recent live comments, latest first. */
  liveComments: z.array(z.string()),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** The reports on one target that are reviewed together. */
const reportCaseSchema = z.object({
  id: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  author: userSummarySchema,
  evidence: evidenceSchema,
  status: reportStatusSchema,
  reportCount: z.number(),
  /** In the order in which they were first given. */
  reasons: z.array(reportReasonSchema),
  /** Hidden for everyone pending review. */
  isHidden: z.boolean(),
  createdAt: timestampSchema,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

const caseReportSchema = reportSchema.pick({ id: true, reason: true, note: true, createdAt: true }).extend({
  reporter: userSummarySchema,
  /** null unless the target had changed since the first report of the case. */
  evidence: evidenceSchema.nullable(),
});
export type CaseReport = z.infer<typeof caseReportSchema>;

const caseFilterSchema = z
  .object({ status: reportStatusSchema, targetType: reportTargetTypeSchema, reason: reportReasonSchema })
  .partial();
export type CaseFilter = z.infer<typeof caseFilterSchema>;

const resolutionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  suspensionSchema.omit({ durationDays: true }).extend({ action: z.literal('remove') }),
  suspensionSchema.extend({ action: z.literal('suspend') }),
]);
export type Resolution = z.infer<typeof resolutionSchema>;

const appealSchema = z.object({
  id: z.string(),
  user: userSummarySchema,
  text: z.string(),
  status: appealStatusSchema,
  response: z.string(),
  notice: noticeSchema.pick({ type: true, targetType: true, reason: true, note: true }),
  /** null for a suspension without a report. */
  evidence: evidenceSchema.nullable(),
  createdAt: timestampSchema,
});
export type Appeal = z.infer<typeof appealSchema>;

const appealDecisionSchema = z.object({
  status: appealStatusSchema.exclude(['pending']),
  /** Shown to the user who appealed. */
  response: noteSchema.optional(),
});
export type AppealDecision = z.infer<typeof appealDecisionSchema>;

const overviewSchema = z.object({
  /** One row per UTC day, oldest first, ending today. */
  days: z.array(z.object({ date: z.string(), signups: z.number(), posts: z.number(), reports: z.number() })),
  /** Open cases by age. A bucket ends where the next one starts. */
  queueAges: z.array(z.object({ minAgeHours: z.number(), caseCount: z.number() })),
  oldestOpenCaseAt: timestampSchema.nullable(),
  pendingAppealCount: z.number(),
});
export type Overview = z.infer<typeof overviewSchema>;

export const staffRoutes = {
  /** `status` defaults to `open`. Open cases are listed oldest first, and the others newest first. */
  listReportCases: defineRoute({
    method: 'GET',
    path: '/v1/staff/report-cases',
    access: 'moderator',
    query: pageQuerySchema.extend(caseFilterSchema.shape),
    response: createPageSchema(reportCaseSchema),
  }),
  listUserReportCases: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id/report-cases',
    access: 'moderator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reportCaseSchema),
  }),
  getReportCase: defineRoute({
    method: 'GET',
    path: '/v1/staff/report-cases/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: reportCaseSchema,
  }),
  listCaseReports: defineRoute({
    method: 'GET',
    path: '/v1/staff/report-cases/:id/reports',
    access: 'moderator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(caseReportSchema),
  }),
  resolveReportCase: defineRoute({
    method: 'POST',
    path: '/v1/staff/report-cases/:id/resolution',
    access: 'moderator',
    params: idParamsSchema,
    body: resolutionSchema,
  }),
  listAppeals: defineRoute({
    method: 'GET',
    path: '/v1/staff/appeals',
    access: 'moderator',
    query: pageQuerySchema.extend({ status: appealStatusSchema.default('pending') }),
    response: createPageSchema(appealSchema),
  }),
  decideAppeal: defineRoute({
    method: 'POST',
    path: '/v1/staff/appeals/:id/decision',
    access: 'moderator',
    params: idParamsSchema,
    body: appealDecisionSchema,
  }),
  getOverview: defineRoute({
    method: 'GET',
    path: '/v1/staff/overview',
    access: 'moderator',
    response: overviewSchema,
  }),
};
