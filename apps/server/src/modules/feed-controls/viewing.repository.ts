import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Selectable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { ViewingSettings } from '../../infra/database/schema.generated';
import { selectVisibleVideos, type VideoRow } from '../access/access.selections';

export function findViewingSettings(
  { db }: QueryContext,
  userId: string,
): Promise<Selectable<ViewingSettings> | undefined> {
  return db.selectFrom('viewingSettings').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function upsertViewingSettings(
  { db }: QueryContext,
  userId: string,
  changes: Updateable<ViewingSettings>,
): Promise<void> {
  await db
    .insertInto('viewingSettings')
    .values({ ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}

export function fetchSeenVideos(
  context: QueryContext,
  { viewerId, since, query }: { viewerId: string; since: Date; query: PageQuery },
): Promise<Page<VideoRow>> {
  const videos = selectVisibleVideos(context, viewerId)
    .innerJoin('videoViews', 'videoViews.videoId', 'videos.id')
    .where('videoViews.userId', '=', viewerId)
    .where('videoViews.seenAt', '>', since);
  return fetchPage(videos, query, {
    sortColumn: 'videoViews.seenAt',
    sortType: 'time',
    idColumn: 'videoViews.videoId',
  });
}
