import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@short-video/contract/errors';
import {
  HIDING_REPORTER_COUNT,
  HIDING_WINDOW_HOURS,
  type NewReport,
  type Report,
  type ReportTarget,
} from '@short-video/contract/moderation';
import type { Context } from '../../context';
import { addMs, HOUR_MS } from '../../infra/clock';
import { runTransaction } from '../../infra/database/database';
import { assertSameRequest, hashRequest } from '../../infra/idempotency';
import { findOpenCase, insertCase, lockTarget, updateCase } from './cases.repository';
import { copyEvidence } from './evidence';
import { listReportedLiveComments } from './live-evidence.repository';
import { countReportsSince, findLatestReport, insertReport, type ReportRow } from './reports.repository';
import { requireReportableTarget, updateContentVisibility } from './targets.repository';

interface ReportParams {
  viewerId: string;
  body: NewReport;
}

/**
 * A user reports one piece of content once, so the same reporters cannot hide it again after a dismissal.
 * An account can be reported again once the earlier report is resolved.
 */
async function findRepeatedReport(
  transaction: Context,
  { viewerId, body }: ReportParams,
): Promise<ReportRow | undefined> {
  const { id, targetType, targetId } = body;
  const sameIdReport = await findLatestReport(transaction, { id });
  if (sameIdReport) {
    assertSameRequest(sameIdReport, hashRequest(viewerId, body));
    return sameIdReport;
  }
  const sameTargetReport = await findLatestReport(transaction, { reporterId: viewerId, targetType, targetId });
  return targetType !== 'user' || sameTargetReport?.status === 'open' ? sameTargetReport : undefined;
}

async function hideAfterEnoughReports(transaction: Context, caseId: string, target: ReportTarget): Promise<void> {
  if (target.targetType === 'user') return;
  const now = transaction.clock.now();
  const recentReportCount = await countReportsSince(transaction, caseId, addMs(now, -HIDING_WINDOW_HOURS * HOUR_MS));
  if (recentReportCount < HIDING_REPORTER_COUNT) return;

  await updateCase(transaction, caseId, { isHidden: true });
  await updateContentVisibility(transaction, target, { hiddenAt: now });
}

/** Adds the report to the open case of its target, or opens a case. */
async function addReport(transaction: Context, { viewerId, body }: ReportParams): Promise<ReportRow> {
  const { id, reason, note = '', ...target } = body;
  const { authorId, ...content } = await requireReportableTarget(transaction, { viewerId, ...target });
  if (authorId === viewerId)
    throw new ApiError('self_not_allowed', `targetId=${target.targetId} belongs to the caller`);

  const liveComments = await listReportedLiveComments(transaction, { viewerId, authorId, ...target });
  const original = { ...content, liveComments };
  const openCase = await findOpenCase(transaction, target);
  const caseId = openCase?.id ?? randomUUID();
  const copy = await copyEvidence(transaction, { caseId, authorId, original, existingCopy: openCase?.evidence });
  const evidence = JSON.stringify(copy);
  const createdAt = transaction.clock.now();
  if (!openCase) await insertCase(transaction, { id: caseId, ...target, authorId, evidence, createdAt });

  const report = await insertReport(transaction, {
    id,
    caseId,
    reporterId: viewerId,
    requestHash: hashRequest(viewerId, body),
    ...target,
    reason,
    note,
    evidence: openCase && !isDeepStrictEqual(copy, openCase.evidence) ? evidence : null,
    createdAt,
  });
  if (openCase && !openCase.isHidden) await hideAfterEnoughReports(transaction, caseId, target);
  return report;
}

/** Idempotent. The reported content is hidden from the reporter from now on. */
export async function createReport(context: Context, params: ReportParams): Promise<Report> {
  const report = await runTransaction(context, async (transaction) => {
    await lockTarget(transaction, params.body);
    return (await findRepeatedReport(transaction, params)) ?? addReport(transaction, params);
  });
  return { ...report, createdAt: report.createdAt.toISOString() };
}
