import { type RawBuilder, sql } from 'kysely';
import { addMs, DAY_MS } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { isVisibleVideo } from '../access/access.predicates';
import type { Candidate } from './arrange-feed';

const MAX_UNDEREXPOSED_IMPRESSION_COUNT = 100;
const MAX_UNDEREXPOSED_AGE_MS = 3 * DAY_MS;
/** Bounds the search for underexposed videos when few of the newest ones qualify. */
const NEWEST_VIDEO_WINDOW_SIZE = 300;

interface EligibilityParams {
  viewerId: string;
  servedVideoIds: string[];
}

interface CandidateParams extends EligibilityParams {
  /** The number of videos to take from the top of each topic. */
  topicLimits: Map<string, number>;
  underexposedLimit: number;
}

function isEligible(context: QueryContext, { viewerId, servedVideoIds }: EligibilityParams): RawBuilder<boolean> {
  return sql`videos.id not in (select unnest(${servedVideoIds}::uuid[])) and ${isVisibleVideo(context, viewerId)}`;
}

/** The unseen videos at the top of each topic's index, and the newest unseen videos with few impressions. */
export async function listUnseenCandidates(context: QueryContext, params: CandidateParams): Promise<Candidate[]> {
  const { viewerId, topicLimits, underexposedLimit } = params;
  const recentSince = addMs(context.clock.now(), -MAX_UNDEREXPOSED_AGE_MS);
  // `offset 0` keeps this a lookup per row, so that each index scan below stops at its limit.
  const selectCandidate = (videoId: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select videos.id, author_id, published_at, duration_sec, hashtags, sound_id,
      impression_count, completion_sum, like_count, commenter_count, share_count,
      impression_count < ${MAX_UNDEREXPOSED_IMPRESSION_COUNT} and published_at > ${recentSince} as is_underexposed
    from videos join video_stats on video_stats.video_id = videos.id
    where videos.id = ${videoId}
      and not exists (select from video_views where user_id = ${viewerId} and video_views.video_id = ${videoId})
      and ${isEligible(context, params)}
    offset 0`;

  const { rows } = await sql<Candidate>`
    select ranked.*
    from json_each_text(${JSON.stringify(Object.fromEntries(topicLimits))}) as topics (name, video_count)
    cross join lateral (
      select candidate.*
      from video_topics cross join lateral (${selectCandidate(sql`video_topics.video_id`)}) candidate
      where video_topics.topic = topics.name
      order by video_topics.rank_key desc limit topics.video_count::int
    ) ranked
    union (
      select candidate.*
      from (
        select id from videos where published_at > ${recentSince}
        order by published_at desc limit ${sql.lit(NEWEST_VIDEO_WINDOW_SIZE)}
      ) newest
      cross join lateral (${selectCandidate(sql`newest.id`)}) candidate
      where candidate.is_underexposed limit ${sql.lit(underexposedLimit)}
    )`.execute(context.db);
  return rows;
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
