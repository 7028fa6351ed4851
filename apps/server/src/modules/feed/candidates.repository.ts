import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { roundUpPageSize } from '../../infra/database/pagination';
import { selectInterests } from '../ranking/ranking.repository';
import { type Interests, MAX_UNDEREXPOSED_IMPRESSION_COUNT } from '../ranking/scoring';
import { GLOBAL_TOPIC } from '../ranking/topics';
import { type Candidate, EXPLORATION_INTERVAL } from './arrange-feed';
import { isFeedVideo } from './feed.predicates';

/** Bounds the search for underexposed videos when few of the newest ones qualify. */
const NEWEST_VIDEO_WINDOW_SIZE = 300;
/** Candidates beyond the page size, from which to separate the videos of one author. */
const SPARE_CANDIDATE_COUNT = 5;
const CANDIDATE_TOPIC_COUNT = 5;

interface EligibilityParams {
  viewerId: string;
  servedVideoIds: string[];
}

function isEligible(context: QueryContext, { viewerId, servedVideoIds }: EligibilityParams): RawBuilder<boolean> {
  return sql`videos.id not in (select unnest(${servedVideoIds}::uuid[])) and ${isFeedVideo(context, viewerId)}`;
}

/** `offset 0`, here and below, keeps a subquery a lookup, so that the outer scan stops at its limit. */
function isUnseen({ viewerId }: EligibilityParams, videoIdColumn: string): RawBuilder<boolean> {
  return sql`not exists (
    select from video_views where user_id = ${viewerId} and video_views.video_id = ${sql.ref(videoIdColumn)} offset 0
  )`;
}

/** Gives one row if the video is eligible. */
function selectCandidate(context: QueryContext, params: EligibilityParams, videoIdColumn: string): RawBuilder<unknown> {
  return sql`
    select videos.id, author_id as "authorId", published_at as "publishedAt", duration_sec as "durationSec", hashtags,
      sound_id as "soundId", impression_count as "impressionCount", completion_sum as "completionSum",
      like_count as "likeCount", commenter_count as "commenterCount", share_count as "shareCount"
    from videos join video_stats on video_stats.video_id = videos.id
    where videos.id = ${sql.ref(videoIdColumn)} and ${isEligible(context, params)}
    offset 0`;
}

/** One row of JSON, which Node parses several times faster than a row per candidate. */
const selectCandidatePool = defineQuery((context, params: EligibilityParams, pageSize) => {
  const topVideos = sql`
    select ranked.* from (
      select ${sql.lit(GLOBAL_TOPIC)}, ${sql.lit(pageSize + SPARE_CANDIDATE_COUNT)}
      union all (
        select topic, ${sql.lit(Math.ceil(pageSize / 3))} from interests
        where weight > 0 and topic <> ${sql.lit(GLOBAL_TOPIC)} order by weight desc limit ${sql.lit(CANDIDATE_TOPIC_COUNT)}
      )
    ) topics (name, video_count)
    cross join lateral (
      select candidate.*
      from video_topics cross join lateral (${selectCandidate(context, params, 'videoTopics.videoId')}) candidate
      where video_topics.topic = topics.name and ${isUnseen(params, 'videoTopics.videoId')}
      order by video_topics.rank_key desc limit topics.video_count
    ) ranked`;
  const underexposedVideos = sql`
    select candidate.* from (
      select id from videos where published_at is not null
      order by published_at desc limit ${sql.lit(NEWEST_VIDEO_WINDOW_SIZE)}
    ) newest
    cross join lateral (${selectCandidate(context, params, 'newest.id')}) candidate
    where ${isUnseen(params, 'newest.id')} and "impressionCount" < ${sql.lit(MAX_UNDEREXPOSED_IMPRESSION_COUNT)}
    limit ${sql.lit(2 * Math.ceil(pageSize / EXPLORATION_INTERVAL))}`;

  return context.db
    .with('interests', () => selectInterests(context, params.viewerId))
    .selectNoFrom([
      sql<[string, number][] | null>`(select json_agg(json_build_array(topic, weight)) from interests)`.as('interests'),
      sql<(Omit<Candidate, 'publishedAt'> & { publishedAt: string })[] | null>`(
        select json_agg(pool) from ((${topVideos}) union (${underexposedVideos})) pool
      )`.as('candidates'),
    ]);
});

/** The unseen videos at the top of the global index and of each strong interest's, and the newest with few impressions. */
export async function getCandidatePool(
  context: QueryContext,
  params: EligibilityParams,
  pageSize: number,
): Promise<{ interests: Interests; candidates: Candidate[] }> {
  const [pool] = await selectCandidatePool(context, params, roundUpPageSize(pageSize));
  const candidates = (pool?.candidates ?? []).map((video) => ({ ...video, publishedAt: new Date(video.publishedAt) }));
  return { interests: new Map(pool?.interests), candidates };
}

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
