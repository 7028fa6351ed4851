import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { CaseFilter, CaseReport, ReportCase } from '@short-video/contract/staff';
import { isStaffRole } from '@short-video/contract/staff-users';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import type { ViewerId } from '../access/access.predicates';
import { toUserSummary } from '../users/users.mappers';
import { getUser } from '../users/users.repository';
import { type CaseRow, listCaseRows, requireCase } from './cases.repository';
import { toEvidence } from './evidence';
import { listCaseReportRows } from './reports.repository';

interface CaseParams {
  viewerId: string;
  caseId: string;
}

function toReportCase(context: Context, viewerId: string, row: CaseRow): ReportCase {
  return {
    ...row,
    author: toUserSummary(context, row.author),
    evidence: toEvidence(context, viewerId, row.evidence),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listReportCases(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery & CaseFilter & { authorId?: string } },
): Promise<Page<ReportCase>> {
  return mapPage(await listCaseRows(context, query), (row) => toReportCase(context, viewerId, row));
}

export async function getReportCase(context: Context, { viewerId, caseId }: CaseParams): Promise<ReportCase> {
  return toReportCase(context, viewerId, await requireCase(context, caseId));
}

export async function listCaseReports(
  context: Context,
  { viewerId, caseId, query }: CaseParams & { query: PageQuery },
): Promise<Page<CaseReport>> {
  return mapPage(await listCaseReportRows(context, caseId, query), (row) => ({
    ...row,
    reporter: toUserSummary(context, row.reporter),
    evidence: row.evidence && toEvidence(context, viewerId, row.evidence),
    createdAt: row.createdAt.toISOString(),
  }));
}

/** A signed URL outlives the role, so the role is checked on every request for a file. */
export async function assertEvidenceAccess(context: Context, { viewerId }: { viewerId: ViewerId }): Promise<void> {
  const isStaff = viewerId !== null && isStaffRole((await getUser(context, viewerId)).role);
  if (!isStaff) throw new ApiError('not_found', 'evidence file not found');
}
