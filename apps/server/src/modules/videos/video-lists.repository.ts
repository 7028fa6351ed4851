import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Hashtag } from '@short-video/contract/videos';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { hasPrefix } from '../../infra/database/has-prefix';
import { fetchPage } from '../../infra/database/pagination';
import { isVisibleVideo, type ViewerId } from '../access/access.predicates';
import { selectVideos, selectVisibleVideos, type VideoRow } from '../access/access.selections';

export interface VideoListParams {
  viewerId: ViewerId;
  query: PageQuery;
}

export const NEWEST_VIDEOS_FIRST = {
  sortColumn: 'videos.publishedAt',
  sortType: 'time',
  idColumn: 'videos.id',
} as const;

/** Authors also get their remixes whose source is unavailable, so that they can delete them. */
export function fetchAuthorVideos(
  context: QueryContext,
  { viewerId, userId, query }: VideoListParams & { userId: string },
): Promise<Page<VideoRow>> {
  const videos =
    viewerId === userId
      ? selectVideos(context, viewerId).where('videos.status', '=', 'published').where('videos.removedAt', 'is', null)
      : selectVisibleVideos(context, viewerId);
  return fetchPage(videos.where('videos.authorId', '=', userId), query, NEWEST_VIDEOS_FIRST);
}

/** The videos that the viewer has liked or saved, latest reaction first. */
export function fetchReactedVideos(
  context: QueryContext,
  { viewerId, table, query }: VideoListParams & { table: 'likes' | 'saves' },
): Promise<Page<VideoRow>> {
  const reactions = context.db
    .selectFrom(table)
    .select(['videoId', 'createdAt'])
    .where('userId', '=', viewerId)
    .as('reactions');
  const videos = selectVisibleVideos(context, viewerId).innerJoin(reactions, 'reactions.videoId', 'videos.id');
  return fetchPage(videos, query, {
    sortColumn: 'reactions.createdAt',
    sortType: 'time',
    idColumn: 'reactions.videoId',
  });
}

/** The videos of a hashtag or a Sound, by rank. */
export function fetchTopicVideos(
  context: QueryContext,
  { viewerId, topic, query }: VideoListParams & { topic: string },
): Promise<Page<VideoRow>> {
  const videos = selectVisibleVideos(context, viewerId)
    .innerJoin('videoTopics', 'videoTopics.videoId', 'videos.id')
    .where('videoTopics.topic', '=', topic);
  return fetchPage(videos, query, {
    sortColumn: 'videoTopics.rankKey',
    sortType: 'float',
    idColumn: 'videoTopics.videoId',
  });
}

/** Counts the videos of `fetchTopicVideos`, up to `maxCount`. */
export async function countTopicVideos(
  context: QueryContext,
  { viewerId, topic, maxCount }: { viewerId: ViewerId; topic: string; maxCount: number },
): Promise<number> {
  const videos = context.db
    .selectFrom('videoTopics')
    .innerJoin('videos', 'videos.id', 'videoTopics.videoId')
    .select('videos.id')
    .where('videoTopics.topic', '=', topic)
    .where(isVisibleVideo(context, viewerId))
    .limit(sql.lit(maxCount));
  const { videoCount } = await context.db
    .selectFrom(videos.as('visibleVideos'))
    .select((eb) => eb.fn.countAll<number>().as('videoCount'))
    .executeTakeFirstOrThrow();
  return videoCount;
}

export function listHashtagsByPrefix({ db }: QueryContext, prefix: string, limit: number): Promise<Hashtag[]> {
  return db
    .selectFrom('hashtags')
    .select(['name', 'videoCount'])
    .where(hasPrefix('name', prefix))
    .where('videoCount', '>', 0)
    .orderBy('videoCount', 'desc')
    .limit(sql.lit(limit))
    .execute();
}
