import { type NotNull, type Selectable, sql } from 'kysely';
import type { Database, QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import type { VideoTopics } from '../../infra/database/schema.generated';

const MAX_INTEREST_COUNT = 100;

/** The columns that scoring reads, for published videos. */
export function selectScoredVideos({ db }: QueryContext) {
  return db
    .selectFrom('videos')
    .innerJoin('videoStats', 'videoStats.videoId', 'videos.id')
    .select(['videos.id', 'authorId', 'audience', 'removedAt', 'publishedAt', 'durationSec', 'hashtags', 'soundId'])
    .select(['impressionCount', 'completionSum', 'likeCount', 'commenterCount', 'shareCount'])
    .where('videos.status', '=', 'published')
    .$narrowType<{ publishedAt: NotNull }>();
}

export function listScoredVideos(context: QueryContext, videoIds: string[]) {
  return selectScoredVideos(context)
    .where('videos.id', '=', sql<string>`any(${videoIds})`)
    .execute();
}

export async function replaceVideoTopics(
  { db }: QueryContext,
  videoId: string,
  rows: Selectable<VideoTopics>[],
): Promise<void> {
  await db.deleteFrom('videoTopics').where('videoId', '=', videoId).execute();
  await db.insertInto('videoTopics').values(rows).execute();
}

/** Clears the stale flag of at most `limit` videos, and returns their ids. */
export async function claimStaleVideoIds({ db }: QueryContext, limit: number): Promise<string[]> {
  const staleIds = db
    .selectFrom('videoStats')
    .select('videoId')
    .where(sql.ref<boolean>('isRankStale'))
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const rows = await db
    .updateTable('videoStats')
    .set({ isRankStale: false })
    .where('videoId', '=', sql<string>`any(array(${staleIds}))`)
    .returning('videoId')
    .execute();
  return rows.map((row) => row.videoId);
}

export async function updateRankKeys(
  { db }: QueryContext,
  ranks: { videoId: string; rankKey: number }[],
): Promise<void> {
  await sql`
    update video_topics set rank_key = ranks.rank_key
    from unnest(${ranks.map((rank) => rank.videoId)}::uuid[], ${ranks.map((rank) => rank.rankKey)}::float8[])
      as ranks (video_id, rank_key)
    where video_topics.video_id = ranks.video_id`.execute(db);
}

export interface InterestChange {
  userId: string;
  topics: string[];
  weight: number;
}

/** `db` can carry a common table expression that `condition` reads. */
export function buildInterestUpsert(
  db: Pick<Database, 'insertInto'>,
  { userId, topics, weight }: InterestChange,
  condition = sql`true`,
) {
  return db
    .insertInto('userInterests')
    .columns(['userId', 'topic', 'weight'])
    .expression(sql`select ${userId}::uuid, unnest(${topics}::text[]), ${weight}::float8 where ${condition}`)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'topic']).doUpdateSet({ weight: sql`user_interests.weight + excluded.weight` }),
    );
}

export const addInterestWeight = defineQuery(({ db }, change: InterestChange) => buildInterestUpsert(db, change));

/** The viewer's strongest interests and aversions, strongest first. */
export function selectInterests({ db }: QueryContext, userId: string) {
  return db
    .selectFrom('userInterests')
    .select(['topic', 'weight'])
    .where('userId', '=', userId)
    .orderBy(sql`abs(weight)`, 'desc')
    .limit(sql.lit(MAX_INTEREST_COUNT));
}

export async function getInterests(context: QueryContext, userId: string): Promise<Map<string, number>> {
  const rows = await selectInterests(context, userId).execute();
  return new Map(rows.map(({ topic, weight }) => [topic, weight]));
}
