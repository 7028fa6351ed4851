import type { Page, PageQuery } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { isFollowing } from '../access/access.predicates';
import { selectVideos, selectVisibleVideos, type VideoRow } from '../access/access.selections';

export async function getServedVideoIds({ db }: QueryContext, sessionId: string): Promise<string[]> {
  const row = await db
    .selectFrom('feedSessions')
    .select('servedVideoIds')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return row?.servedVideoIds ?? [];
}

export async function saveServedVideoIds(
  { db }: QueryContext,
  sessionId: string,
  servedVideoIds: string[],
): Promise<void> {
  await db
    .insertInto('feedSessions')
    .values({ sessionId, servedVideoIds })
    .onConflict((conflict) =>
      conflict.column('sessionId').doUpdateSet((eb) => ({ servedVideoIds: eb.ref('excluded.servedVideoIds') })),
    )
    .execute();
}

/** Returns the rows in the order of `videoIds`, which the caller has already passed through the access policy. */
export function listVideoRows(context: QueryContext, viewerId: string, videoIds: string[]): Promise<VideoRow[]> {
  return selectVideos(context, viewerId)
    .where('videos.id', '=', sql<string>`any(${videoIds})`)
    .orderBy(sql`array_position(${videoIds}, videos.id)`)
    .execute();
}

export function fetchFollowedVideos(
  context: QueryContext,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<VideoRow>> {
  const videos = selectVisibleVideos(context, viewerId).where(isFollowing(viewerId, 'videos.authorId'));
  return fetchPage(videos, query, { sortColumn: 'videos.publishedAt', sortType: 'time', idColumn: 'videos.id' });
}
