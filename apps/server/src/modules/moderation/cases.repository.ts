import { ApiError } from '@short-video/contract/errors';
import type { ReportReason, ReportTarget } from '@short-video/contract/moderation';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { CaseFilter } from '@short-video/contract/staff';
import { type InferResult, type Insertable, sql, type Updateable } from 'kysely';
import { acquireLock, type QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { ReportCases } from '../../infra/database/schema.generated';
import { selectUserSummary } from '../access/access.selections';
import type { StoredEvidence } from './evidence';

export type CaseRow = InferResult<ReturnType<typeof selectCases>>[number];

function selectCases({ db }: QueryContext) {
  return db
    .selectFrom('reportCases')
    .select(['id', 'targetType', 'targetId', 'authorId', 'status', 'reportCount', 'isHidden', 'createdAt'])
    .select([
      sql<StoredEvidence>`evidence`.as('evidence'),
      // pg does not parse an array of an enum type.
      sql<ReportReason[]>`reasons::text[]`.as('reasons'),
      selectUserSummary(null, 'reportCases.authorId').as('author'),
    ]);
}

/** Serializes the reports on one target with each other and with the resolution of their case. */
export function lockTarget(transaction: QueryContext, { targetType, targetId }: ReportTarget): Promise<void> {
  return acquireLock(transaction, `report-target:${targetType}:${targetId}`);
}

export function requireCase(context: QueryContext, caseId: string): Promise<CaseRow> {
  return selectCases(context)
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `caseId=${caseId} not found`));
}

export function findOpenCase(
  context: QueryContext,
  { targetType, targetId }: ReportTarget,
): Promise<CaseRow | undefined> {
  return selectCases(context)
    .where((eb) => eb.and({ targetType, targetId, status: sql.lit('open' as const) }))
    .executeTakeFirst();
}

export function listCaseRows(
  context: QueryContext,
  { status, targetType, authorId, reason, ...pageQuery }: PageQuery & CaseFilter & { authorId?: string },
): Promise<Page<CaseRow>> {
  const cases = selectCases(context)
    .where((eb) => eb.and({ status, targetType, authorId }))
    .$if(reason !== undefined, (query) => query.where(sql<boolean>`${reason} = any(report_cases.reasons)`));
  const direction = status === 'open' ? 'asc' : 'desc';
  return fetchPage(cases, pageQuery, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id', direction });
}

export async function insertCase({ db }: QueryContext, reportCase: Insertable<ReportCases>): Promise<void> {
  await db.insertInto('reportCases').values(reportCase).execute();
}

export async function updateCase(
  { db }: QueryContext,
  caseId: string,
  changes: Updateable<ReportCases>,
): Promise<void> {
  await db.updateTable('reportCases').set(changes).where('id', '=', caseId).execute();
}
