import { ApiError } from '@short-video/contract/errors';
import type { ReportTarget } from '@short-video/contract/moderation';
import type { PageQuery } from '@short-video/contract/pagination';
import type { Insertable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { Reports } from '../../infra/database/schema.generated';
import { selectUserSummary } from '../access/access.selections';
import type { StoredEvidence } from './evidence';

export type ReportRow = NonNullable<Awaited<ReturnType<typeof findLatestReport>>>;

export function findLatestReport(
  { db }: QueryContext,
  filter: { id: string } | (ReportTarget & { reporterId: string }),
) {
  return db
    .selectFrom('reports')
    .select(['id', 'reporterId', 'requestHash', 'targetType', 'targetId', 'reason', 'note', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('reportCases')
        .select('status')
        .whereRef('id', '=', 'reports.caseId')
        .$asScalar()
        .$notNull()
        .as('status'),
    )
    .where((eb) => eb.and(filter))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

export async function insertReport({ db }: QueryContext, report: Insertable<Reports>): Promise<ReportRow> {
  const row = await db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('id_conflict', `id=${report.id} was already used for another target`));
  return { ...row, status: 'open' };
}

export async function countReportsSince({ db }: QueryContext, caseId: string, since: Date): Promise<number> {
  const { reportCount } = await db
    .selectFrom('reports')
    .select(db.fn.countAll<number>().as('reportCount'))
    .where('caseId', '=', caseId)
    .where('createdAt', '>=', since)
    .executeTakeFirstOrThrow();
  return reportCount;
}

export function listCaseReportRows({ db }: QueryContext, caseId: string, query: PageQuery) {
  const reports = db
    .selectFrom('reports')
    .select(['id', 'reason', 'note', 'createdAt', selectUserSummary(null, 'reports.reporterId').as('reporter')])
    .select((eb) => eb.ref('evidence').$castTo<StoredEvidence | null>().as('evidence'))
    .where('caseId', '=', caseId);
  return fetchPage(reports, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id', direction: 'asc' });
}
