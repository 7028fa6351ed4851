import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';

interface ViewParams {
  viewerId: string;
  videoId: string;
  /** The fraction watched, or null for an impression that does not qualify as a view. */
  completion: number | null;
}

/** Marks the video as seen. Returns whether a view was counted, which happens at most once per UTC day. */
export async function upsertView(
  { db, clock }: QueryContext,
  { viewerId, videoId, completion }: ViewParams,
): Promise<boolean> {
  const now = clock.now();
  const isFirstViewToday = sql`excluded.view_count = 1
    and get_utc_date(video_views.counted_at) is distinct from get_utc_date(excluded.counted_at)`;
  const { countedAt } = await db
    .insertInto('videoViews')
    .values({
      userId: viewerId,
      videoId,
      seenAt: now,
      countedAt: completion === null ? null : now,
      viewCount: completion === null ? 0 : 1,
      completionSum: completion ?? 0,
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'videoId']).doUpdateSet({
        seenAt: now,
        countedAt: sql`case when ${isFirstViewToday} then excluded.counted_at else video_views.counted_at end`,
        viewCount: sql`video_views.view_count + (${isFirstViewToday})::int`,
        completionSum: sql`video_views.completion_sum + (${isFirstViewToday})::int * excluded.completion_sum`,
      }),
    )
    .returning('countedAt')
    .executeTakeFirstOrThrow();
  return countedAt?.getTime() === now.getTime();
}
