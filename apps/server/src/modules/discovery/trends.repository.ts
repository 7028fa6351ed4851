import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { isVisibleVideo } from '../access/access.predicates';
import type { Candidates } from './ranked-lists.repository';

const MAX_CANDIDATE_COUNT = sql.lit(50);

/** Stores the hashtags and Sounds that the most accounts have used in public videos after `since`. */
export async function replaceTrends(transaction: QueryContext, since: Date): Promise<void> {
  const { db } = transaction;
  const isRecentPublicVideo = sql`videos.published_at > ${since} and ${isVisibleVideo(transaction, null)}`;

  await db.deleteFrom('hashtagTrends').execute();
  await sql`
    insert into hashtag_trends (name, account_count)
    select name, count(distinct author_id) as account_count from videos, unnest(videos.hashtags) name
    where ${isRecentPublicVideo}
    group by name order by account_count desc, count(*) desc limit ${MAX_CANDIDATE_COUNT}`.execute(db);

  await db.deleteFrom('soundTrends').execute();
  await sql`
    insert into sound_trends (sound_id, account_count)
    select sound_id, count(distinct author_id) as account_count from videos
    where sound_id is not null and ${isRecentPublicVideo}
    group by sound_id order by account_count desc, count(*) desc limit ${MAX_CANDIDATE_COUNT}`.execute(db);
}

/** The most used hashtags of all time follow the trends, so that the list is not empty after a quiet week. */
export const TRENDING_HASHTAGS: Candidates = sql`
  select name, account_count from hashtag_trends
  union all (select name, 0 from hashtags order by video_count desc limit ${MAX_CANDIDATE_COUNT})`;

/** The most used Sounds of all time follow the trends. */
export const TRENDING_SOUNDS: Candidates = sql`
  select sound_id, account_count from sound_trends
  union all (select id, 0 from sounds order by use_count desc, id desc limit ${MAX_CANDIDATE_COUNT})`;

/** Among the most followed accounts, those that anyone can follow without approval and that have a public video. */
export function selectPopularCreators(viewerId: string): Candidates {
  return sql`
    select user_id, 0
    from (select user_id from user_stats order by follower_count desc, user_id desc limit ${MAX_CANDIDATE_COUNT}) top
    where user_id <> ${viewerId}
      and not (select follower_approval from users where id = user_id)
      and (
        select true from videos
        where author_id = user_id and status = 'published' and audience = 'everyone' and removed_at is null
        order by published_at desc limit 1
      )`;
}
