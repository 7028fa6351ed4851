import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { MAX_UNDEREXPOSED_IMPRESSION_COUNT } from '../ranking/scoring';
import { GLOBAL_TOPIC } from '../ranking/topics';
import { type Candidate, EXPLORATION_INTERVAL } from './arrange-feed';
import { isFeedVideo } from './feed.predicates';

/** Bounds the search for underexposed videos when few of the newest ones qualify. */
const NEWEST_VIDEO_WINDOW_SIZE = 300;
/** Candidates beyond the page size, from which to separate the videos of one author. */
const SPARE_CANDIDATE_COUNT = 5;

interface EligibilityParams {
  viewerId: string;
  servedVideoIds: string[];
}

function isEligible(context: QueryContext, { viewerId, servedVideoIds }: EligibilityParams): RawBuilder<boolean> {
  return sql`videos.id not in (select unnest(${servedVideoIds}::uuid[])) and ${isFeedVideo(context, viewerId)}`;
}

/** The unseen videos at the top of the global index and of each topic's, and the newest with few impressions. */
export const listUnseenCandidates = defineQuery(
  (context, params: EligibilityParams & { topics: string[] }, pageSize) => {
    // `offset 0` keeps this a lookup per row, so that each index scan below stops at its limit.
    const selectCandidate = (videoId: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select videos.id, author_id, published_at, duration_sec, hashtags, sound_id,
      impression_count, completion_sum, like_count, commenter_count, share_count
    from videos join video_stats on video_stats.video_id = videos.id
    where videos.id = ${videoId}
      and not exists (select from video_views where user_id = ${params.viewerId} and video_views.video_id = ${videoId})
      and ${isEligible(context, params)}
    offset 0`;
    const selectTop = (topic: RawBuilder<unknown>, limit: number): RawBuilder<unknown> => sql`
    select candidate.*
    from video_topics cross join lateral (${selectCandidate(sql`video_topics.video_id`)}) candidate
    where video_topics.topic = ${topic} order by video_topics.rank_key desc limit ${sql.lit(limit)}`;

    const candidates = sql<Candidate>`(
    (${selectTop(sql.lit(GLOBAL_TOPIC), pageSize + SPARE_CANDIDATE_COUNT)})
    union (
      select ranked.* from unnest((select ${params.topics}::text[])) interest
      cross join lateral (${selectTop(sql`interest`, Math.ceil(pageSize / 3))}) ranked
    )
    union (
      select candidate.*
      from (
        select id from videos where published_at is not null
        order by published_at desc limit ${sql.lit(NEWEST_VIDEO_WINDOW_SIZE)}
      ) newest
      cross join lateral (${selectCandidate(sql`newest.id`)}) candidate
      where impression_count < ${sql.lit(MAX_UNDEREXPOSED_IMPRESSION_COUNT)}
      limit ${sql.lit(2 * Math.ceil(pageSize / EXPLORATION_INTERVAL))}
    )
  )`;
    return context.db.selectFrom(candidates.as('candidates')).selectAll();
  },
);

export async function listLeastRecentlySeenIds(
  context: QueryContext,
  params: EligibilityParams & { limit: number },
): Promise<string[]> {
  const rows = await context.db
    .selectFrom('videoViews')
    .innerJoin('videos', 'videos.id', 'videoViews.videoId')
    .select('videos.id')
    .where('videoViews.userId', '=', params.viewerId)
    .where(isEligible(context, params))
    .orderBy('videoViews.seenAt')
    .limit(params.limit)
    .execute();
  return rows.map((row) => row.id);
}
