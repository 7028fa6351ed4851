/** Search and trends each select a bounded set of candidates. These queries order them and apply the access policy. */
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { isVisibleUser, isVisibleVideo } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';
import { getHashtagTopic } from '../ranking/topics';
import { selectVisibleSounds, type SoundRow } from '../sounds/sounds.repository';

/** A query with two columns: the primary key of a candidate, which may repeat, and an integer priority. */
export type Candidates = RawBuilder<unknown>;

export interface ListParams<Query = PageQuery> {
  viewerId: string;
  query: Query;
}

export interface HashtagRow {
  name: string;
  videoCount: number;
  coverKey: string | null;
}

const BY_SCORE = { sortColumn: 'ranked.score', sortType: 'integer', idColumn: 'ranked.keyHash' } as const;

export const FOLLOWER_COUNT = sql`select follower_count from user_stats where user_id = candidates.key`;
const VIDEO_COUNT = sql`select video_count from hashtags where name = candidates.key`;
const USE_COUNT = sql`select use_count from sounds where id = candidates.key`;

/** Orders by priority, then by popularity. An outer query with the same order stops joining at its limit. */
export function rankCandidates(candidates: Candidates, popularity: RawBuilder<unknown>) {
  return sql<{ key: string; keyHash: string; popularity: number; score: number }>`(
    select key, md5(key::text)::uuid as key_hash, priority, popularity, (priority::bigint << 31) + popularity as score
    from (select key, max(priority) as priority from (${candidates}) matches (key, priority) group by key) candidates,
      lateral (${popularity} limit 1) counts (popularity)
    order by score desc, key_hash desc
  )`.as('ranked');
}

export function fetchRankedUsers(
  context: QueryContext,
  { viewerId, query }: ListParams,
  candidates: Candidates,
): Promise<Page<{ user: UserSummaryRow; followerCount: number }>> {
  const users = context.db
    .selectFrom(rankCandidates(candidates, FOLLOWER_COUNT))
    .select(['popularity as followerCount', selectUserSummary(viewerId, 'ranked.key').as('user')])
    .where(isVisibleUser(context, viewerId, 'ranked.key'));
  return fetchPage(users, query, BY_SCORE);
}

export function fetchRankedSounds(
  context: QueryContext,
  { viewerId, query }: ListParams,
  candidates: Candidates,
): Promise<Page<SoundRow>> {
  const ranked = rankCandidates(candidates, USE_COUNT);
  return fetchPage(
    selectVisibleSounds(context, viewerId).innerJoin(ranked, 'ranked.key', 'sounds.id'),
    query,
    BY_SCORE,
  );
}

/** Leaves out a hashtag that has no public video for the viewer. */
export function fetchRankedHashtags(
  context: QueryContext,
  { viewerId, query }: ListParams,
  candidates: Candidates,
): Promise<Page<HashtagRow>> {
  const topVideo = context.db
    .selectFrom('videoTopics')
    .innerJoin('videos', 'videos.id', 'videoTopics.videoId')
    .select('videos.coverKey')
    .where('videoTopics.topic', '=', sql<string>`${sql.lit(getHashtagTopic(''))} || ranked.key`)
    .where(sql<boolean>`video_topics.is_public and videos.hidden_at is null`)
    .where(isVisibleVideo(context, viewerId))
    .orderBy('videoTopics.rankKey', 'desc')
    .limit(sql.lit(1));
  const hashtags = context.db
    .selectFrom(rankCandidates(candidates, VIDEO_COUNT))
    .crossJoinLateral(topVideo.as('topVideo'))
    .select(['key as name', 'popularity as videoCount', 'coverKey']);
  return fetchPage(hashtags, query, BY_SCORE);
}

export function selectOneCandidate(key: string): Candidates {
  return sql`select ${key}::text, 0`;
}
