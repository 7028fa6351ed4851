import { type Overview, OVERVIEW_DAY_COUNT } from '@short-video/contract/staff';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';

const QUEUE_AGE_THRESHOLDS_HOURS = [0, 1, 6, 24, 72];

export async function getOverview({ db, clock }: QueryContext): Promise<Overview> {
  const now = sql`${clock.now()}::timestamptz`;
  const selectDailyCount = (tableName: string) =>
    sql`coalesce((select sum(row_count) from daily_insert_counts where date = day and table_name = ${tableName}), 0)`;

  const overview = await db
    .selectNoFrom([
      sql<Overview['days']>`(
        select json_agg(json_build_object(
          'date', day,
          'signups', ${selectDailyCount('users')},
          'posts', ${selectDailyCount('videos')},
          'reports', ${selectDailyCount('reports')}
        ) order by day)
        from (select get_utc_date(${now}) - generate_series(0, ${sql.lit(OVERVIEW_DAY_COUNT - 1)})) days (day)
      )`.as('days'),
      // Each bucket is one range of the index on (status, created_at).
      sql<Overview['queueAges']>`(
        select json_agg(json_build_object('minAgeHours', hours, 'caseCount', (
          select count(*) from report_cases
          where status = 'open' and created_at <= ${now} - make_interval(hours => hours)
            and created_at > coalesce(${now} - make_interval(hours => next_hours), '-infinity')
        )) order by hours)
        from (
          select hours, lead(hours) over (order by hours) as next_hours
          from unnest(${QUEUE_AGE_THRESHOLDS_HOURS}::integer[]) hours
        ) buckets
      )`.as('queueAges'),
      sql<Date | null>`(select min(created_at) from report_cases where status = 'open')`.as('oldestOpenCaseAt'),
      sql<number>`(select count(*) from appeals where status = 'pending')`.as('pendingAppealCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...overview, oldestOpenCaseAt: overview.oldestOpenCaseAt?.toISOString() ?? null };
}
