import { sql } from 'kysely';
import type { Database, QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { buildInterestUpsert, type InterestChange } from '../ranking/ranking.repository';

interface ViewParams {
  userId: string;
  videoId: string;
  /** False for an impression that does not qualify as a view. */
  isView: boolean;
  /** The fraction watched. */
  completion: number;
}

/** Marks the video as seen. Returns whether a view was counted, which happens at most once per UTC day. */
function buildViewUpsert({ db, clock }: QueryContext, { userId, videoId, isView, completion }: ViewParams) {
  const isFirstViewToday = sql`excluded.view_count = 1
    and get_utc_date(video_views.counted_at) is distinct from get_utc_date(excluded.counted_at)`;
  return db
    .insertInto('videoViews')
    .values({
      userId,
      videoId,
      seenAt: clock.now(),
      countedAt: sql`case when ${isView} then ${clock.now()}::timestamptz end`,
      viewCount: sql`case when ${isView} then 1 else 0 end`,
      completionSum: sql`case when ${isView} then ${completion}::float8 else 0 end`,
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'videoId']).doUpdateSet({
        seenAt: clock.now(),
        countedAt: sql`case when ${isFirstViewToday} then excluded.counted_at else video_views.counted_at end`,
        viewCount: sql`video_views.view_count + (${isFirstViewToday})::int`,
        completionSum: sql`video_views.completion_sum + (${isFirstViewToday})::int * excluded.completion_sum`,
      }),
    )
    .returning(sql<boolean | null>`counted_at = seen_at`.as('isCounted'));
}

/** One statement stores the impression and, if it counts as a view, adds `weight` to the viewer's interests. */
export const upsertView = defineQuery((context, params: ViewParams & InterestChange) => {
  const db = context.db.with('impression', () => buildViewUpsert(context, params)) as Pick<Database, 'insertInto'>;
  return buildInterestUpsert(db, params, sql`(select is_counted from impression)`);
});
