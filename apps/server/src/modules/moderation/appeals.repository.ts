import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Appeal, AppealDecision } from '@short-video/contract/staff';
import { type InferResult, type Insertable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { Appeals } from '../../infra/database/schema.generated';
import { selectUserSummary } from '../access/access.selections';
import type { StoredEvidence } from './evidence';
import { noticeTargetType } from '../notices/notices.repository';

export type AppealRow = InferResult<ReturnType<typeof selectAppeals>>[number];

function selectAppeals({ db }: QueryContext) {
  return db
    .selectFrom('appeals')
    .innerJoin('notices', 'notices.id', 'appeals.noticeId')
    .leftJoin('reportCases', 'reportCases.id', 'notices.caseId')
    .selectAll('appeals')
    .select(['notices.userId', 'notices.type', 'notices.reason', 'notices.note', noticeTargetType])
    .select([
      sql<string | null>`coalesce(report_cases.target_id, notices.target_id)`.as('targetId'),
      sql<StoredEvidence | null>`case
        when notices.target_id is null then report_cases.evidence else jsonb_build_object('text', notices.content_text)
      end`.as('evidence'),
      selectUserSummary(null, 'notices.userId').as('user'),
    ]);
}

export function findAppeal(context: QueryContext, appealId: string): Promise<AppealRow | undefined> {
  return selectAppeals(context).where('appeals.id', '=', appealId).executeTakeFirst();
}

export function listAppealRows(
  context: QueryContext,
  { status, ...pageQuery }: PageQuery & Pick<Appeal, 'status'>,
): Promise<Page<AppealRow>> {
  return fetchPage(selectAppeals(context).where('appeals.status', '=', status), pageQuery, {
    sortColumn: 'appeals.createdAt',
    sortType: 'time',
    idColumn: 'appeals.id',
    direction: status === 'pending' ? 'asc' : 'desc',
  });
}

export function requireAppealableNotice({ db }: QueryContext, appealToken: string): Promise<{ id: string }> {
  return db
    .selectFrom('notices')
    .select('id')
    .where('appealToken', '=', appealToken)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'appealToken belongs to no notice'));
}

/** Does nothing when the id exists, or when the notice has an appeal. */
export async function insertAppeal({ db }: QueryContext, appeal: Insertable<Appeals>): Promise<void> {
  await db
    .insertInto('appeals')
    .values(appeal)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when the appeal is no longer pending. */
export async function storeDecision(
  { db }: QueryContext,
  appealId: string,
  decision: AppealDecision,
): Promise<boolean> {
  const result = await db
    .updateTable('appeals')
    .set(decision)
    .where('id', '=', appealId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}
