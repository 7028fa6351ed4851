import { type DailyStat, MAX_PERIOD_DAYS } from '@short-video/contract/analytics';
import { type RawBuilder, sql } from 'kysely';
import { formatUtcDate } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { selectVideos, type VideoRow } from '../access/access.selections';

const TOP_VIDEO_COUNT = 5;

interface PeriodTotals {
  views: number;
  completionSum: number;
}

function selectToday({ clock }: QueryContext): RawBuilder<string> {
  return sql`${formatUtcDate(clock.now())}::date`;
}

/** Returns the `dayCount` UTC days that end today, oldest first, with zeros for a day without a row. */
export async function listDailyStats(context: QueryContext, userId: string, dayCount: number): Promise<DailyStat[]> {
  const today = selectToday(context);
  const { rows } = await sql<DailyStat>`
    with days as (
      select ${today} - age_days as date from generate_series(0, ${sql.lit(dayCount - 1)}) age_days
    ), stats as (
      select * from daily_stats where user_id = ${userId} and date > ${today} - ${sql.lit(dayCount)}
    )
    select ${userId}::uuid as user_id, date, coalesce(views, 0) as views, coalesce(likes, 0) as likes,
      coalesce(followers_gained, 0) as followers_gained
    from days left join stats using (date)
    order by date
  `.execute(context.db);
  return rows;
}

/** The author's most viewed videos in the `dayCount` UTC days that end today, without those that staff have removed. */
export function listTopVideos(
  context: QueryContext,
  authorId: string,
  dayCount: number,
): Promise<(VideoRow & PeriodTotals)[]> {
  // The inner ORDER BY lets the join stop at the limit, instead of reading every viewed video.
  const topVideos = sql<PeriodTotals & { videoId: string }>`(
    select totals.* from (
      select video_id, sum(views) as views, sum(completion_sum) as completion_sum from daily_video_stats
      where author_id = ${authorId} and date > ${selectToday(context)} - ${sql.lit(dayCount)}
      group by video_id order by views desc, video_id
    ) totals, lateral (select from videos where id = video_id and removed_at is null limit 1) unremoved_video
    order by views desc, video_id limit ${sql.lit(TOP_VIDEO_COUNT)}
  )`.as('topVideos');
  return selectVideos(context, authorId)
    .innerJoin(topVideos, 'topVideos.videoId', 'videos.id')
    .select(['topVideos.views', 'topVideos.completionSum'])
    .orderBy('topVideos.views', 'desc')
    .orderBy('topVideos.videoId')
    .execute();
}

/** Deletes the days that no period covers. */
export async function deleteOutdatedVideoStats(context: QueryContext): Promise<void> {
  await context.db
    .deleteFrom('dailyVideoStats')
    .where('date', '<=', sql<string>`${selectToday(context)} - ${sql.lit(MAX_PERIOD_DAYS)}`)
    .execute();
}
