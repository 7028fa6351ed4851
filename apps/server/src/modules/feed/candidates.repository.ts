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

/** The lists that candidates come from. The one whose topic is null holds the newest videos. */
function selectSources(pageSize: number): RawBuilder<unknown> {
  return sql`
    select ${sql.lit(GLOBAL_TOPIC)} as topic, ${sql.lit(pageSize + SPARE_CANDIDATE_COUNT)} as video_count
    union all (
      select topic, ${sql.lit(Math.ceil(pageSize / 3))} from interests
      where weight > 0 and topic <> ${sql.lit(GLOBAL_TOPIC)} order by weight desc limit ${sql.lit(CANDIDATE_TOPIC_COUNT)}
    )
    union all select null, ${sql.lit(2 * Math.ceil(pageSize / EXPLORATION_INTERVAL))}`;
}

/**
 * The first eligible, unseen videos of `source`. All sources share one copy of the access policy, because PostgreSQL
 * initializes each copy on every execution. `offset 0` forces nested loops, which keep the order of `listed` and stop
 * at the limit.
 */
function selectCandidates(context: QueryContext, params: EligibilityParams): RawBuilder<unknown> {
  return sql`
    select candidate.* from (
      (select video_id from video_topics where topic = source.topic order by rank_key desc)
      union all (
        select id from videos where source.topic is null and published_at is not null
        order by published_at desc limit ${sql.lit(NEWEST_VIDEO_WINDOW_SIZE)}
      )
      offset 0
    ) listed
    cross join lateral (
      select videos.id, author_id as "authorId", published_at as "publishedAt", duration_sec as "durationSec", hashtags,
        sound_id as "soundId", impression_count as "impressionCount", completion_sum as "completionSum",
        like_count as "likeCount", commenter_count as "commenterCount", share_count as "shareCount"
      from videos join video_stats on video_stats.video_id = videos.id
      where videos.id = listed.video_id and ${isEligible(context, params)}
        and (source.topic is not null or impression_count < ${sql.lit(MAX_UNDEREXPOSED_IMPRESSION_COUNT)})
      offset 0
    ) candidate
    where not exists (select from video_views where user_id = ${params.viewerId} and video_id = listed.video_id offset 0)
    limit source.video_count`;
}

/** One row of JSON, which Node parses several times faster than a row per candidate. */
const selectCandidatePool = defineQuery((context, params: EligibilityParams, pageSize) =>
  context.db
    .with('interests', () => selectInterests(context, params.viewerId))
    .selectNoFrom([
      sql<[string, number][] | null>`(select json_agg(json_build_array(topic, weight)) from interests)`.as('interests'),
      sql<(Omit<Candidate, 'publishedAt'> & { publishedAt: string })[] | null>`(
        select json_agg(pool)
        from (${selectSources(pageSize)}) source cross join lateral (${selectCandidates(context, params)}) pool
      )`.as('candidates'),
    ]),
);

/** The unseen videos at the top of the global index and of each strong interest's, and the newest with few impressions. */
export async function getCandidatePool(
  context: QueryContext,
  params: EligibilityParams,
  pageSize: number,
): Promise<{ interests: Interests; candidates: Candidate[] }> {
  const [pool] = await selectCandidatePool(context, params, roundUpPageSize(pageSize));
  // A video can be in several sources.
  const videosById = new Map(pool?.candidates?.map((video) => [video.id, video]));
  const candidates = [...videosById.values()].map((video) => ({ ...video, publishedAt: new Date(video.publishedAt) }));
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
