import type { Notice, NoticeTargetType } from '@short-video/contract/moderation';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, type Insertable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage, mapPage } from '../../infra/database/pagination';
import type { DB } from '../../infra/database/schema.generated';

export type NewNoticeRow = Omit<Insertable<DB['notices']>, 'createdAt'>;

/** For a query that joins `notices` and `reportCases`. */
export const noticeTargetType = sql<NoticeTargetType | null>`
  coalesce(report_cases.target_type::text, notices.target_type)`.as('targetType');

function selectNotices({ db }: QueryContext, userId: string) {
  return db
    .selectFrom('notices')
    .leftJoin('reportCases', 'reportCases.id', 'notices.caseId')
    .select([
      'notices.id',
      'notices.type',
      'notices.reason',
      'notices.note',
      'notices.suspendedUntil',
      'notices.appealToken',
      'notices.createdAt',
      noticeTargetType,
      sql<string>`case
        when report_cases.author_id = notices.user_id then report_cases.evidence ->> 'text' else notices.content_text
      end`.as('contentText'),
      sql<Notice['appeal']>`(
        select json_build_object('status', status, 'response', response) from appeals where notice_id = notices.id
      )`.as('appeal'),
    ])
    .where('notices.userId', '=', userId);
}

function toNotice(row: InferResult<ReturnType<typeof selectNotices>>[number]): Notice {
  return { ...row, suspendedUntil: row.suspendedUntil?.toISOString() ?? null, createdAt: row.createdAt.toISOString() };
}

export async function listNotices(
  context: QueryContext,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<Notice>> {
  const page = await fetchPage(selectNotices(context, viewerId), query, {
    sortColumn: 'notices.createdAt',
    sortType: 'time',
    idColumn: 'notices.id',
  });
  return mapPage(page, toNotice);
}

/** The notice of the user's latest suspension. It is the `data` of the error `account_suspended`. */
export async function getSuspensionNotice(context: QueryContext, userId: string): Promise<Notice | undefined> {
  const row = await selectNotices(context, userId)
    .where('notices.type', '=', 'account_suspended')
    .orderBy('notices.createdAt', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return row && toNotice(row);
}

export async function insertNotice({ db, clock }: QueryContext, notice: NewNoticeRow): Promise<void> {
  await db
    .insertInto('notices')
    .values({ ...notice, createdAt: clock.now() })
    .execute();
}

/** Inserts one notice for each reporter of the case. */
export function insertReporterNotices(
  { db, clock }: QueryContext,
  { caseId, type }: { caseId: string; type: 'report_actioned' | 'report_dismissed' },
): Promise<{ userId: string }[]> {
  const reporterRows = db
    .selectFrom('reports')
    .select(['reporterId', 'caseId', 'reason', sql.lit(type).as('type'), sql.val(clock.now()).as('createdAt')])
    .where('caseId', '=', caseId);
  return db
    .insertInto('notices')
    .columns(['userId', 'caseId', 'reason', 'type', 'createdAt'])
    .expression(reporterRows)
    .returning('userId')
    .execute();
}
