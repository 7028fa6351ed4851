import { type DailyStat, TOP_VIDEO_CANDIDATE_COUNT } from '@short-video/contract/analytics';
import { sql } from 'kysely';
import { formatUtcDate } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { selectVideos, type VideoRow } from '../access/access.selections';

const TOP_VIDEO_COUNT = 5;

/** Returns the `dayCount` UTC days that end today, oldest first, with zeros for a day without a row. */
export async function listDailyStats(
  { db, clock }: QueryContext,
  userId: string,
  dayCount: number,
): Promise<DailyStat[]> {
  const today = sql`${formatUtcDate(clock.now())}::date`;
  const { rows } = await sql<DailyStat>`
    with days as (
      select ${today} - age_days as date from generate_series(0, ${sql.lit(dayCount - 1)}) age_days
    ), stats as (
      select * from daily_stats where user_id = ${userId} and date > ${today} - ${sql.lit(dayCount)}
    )
    select date, coalesce(views, 0) as views, coalesce(likes, 0) as likes,
      coalesce(followers_gained, 0) as followers_gained
    from days left join stats using (date)
    order by date
  `.execute(db);
  return rows;
}

export function listTopVideos(
  context: QueryContext,
  authorId: string,
): Promise<(VideoRow & { completionSum: number })[]> {
  const latestVideos = context.db
    .selectFrom('videos')
    .select('id')
    .where('authorId', '=', authorId)
    .where('publishedAt', 'is not', null)
    .where('removedAt', 'is', null)
    .orderBy('publishedAt', 'desc')
    .limit(sql.lit(TOP_VIDEO_CANDIDATE_COUNT));
  const topVideoIds = context.db
    .selectFrom('videoStats')
    .select('videoId')
    .where('videoId', 'in', latestVideos)
    .where('viewCount', '>', sql.lit(0))
    .orderBy('viewCount', 'desc')
    .limit(sql.lit(TOP_VIDEO_COUNT));
  return selectVideos(context, authorId)
    .select('videoStats.completionSum')
    .where('videos.id', 'in', topVideoIds)
    .orderBy('videoStats.viewCount', 'desc')
    .execute();
}
