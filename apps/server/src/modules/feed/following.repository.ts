import type { Page, PageQuery } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage, limitToPage } from '../../infra/database/pagination';
import { isFollowing } from '../access/access.predicates';
import { filterByIds, selectVisibleVideos, type VideoRow } from '../access/access.selections';

const NEWEST_FIRST = { sortColumn: 'videos.publishedAt', sortType: 'time', idColumn: 'videos.id' } as const;
/** Above this, followed videos are so common that walking the index of all videos is faster than a merge. */
const MAX_MERGED_FOLLOW_COUNT = 200;

interface FollowingParams {
  viewerId: string;
  query: PageQuery;
}

/** Merges the newest index entries of each followed account. It reads no table row and applies no access check. */
function fetchMergedIds({ db }: QueryContext, { viewerId, query }: FollowingParams): Promise<Page<{ id: string }>> {
  const authorVideos = db
    .selectFrom('videos')
    .select(['id', 'publishedAt'])
    .where('authorId', '=', sql.ref<string>('follows.followeeId'))
    .where('publishedAt', 'is not', null);
  const videoIds = db
    .selectFrom('follows')
    .crossJoinLateral(limitToPage(authorVideos, query, NEWEST_FIRST).as('videos'))
    .select('videos.id')
    .where('follows.followerId', '=', viewerId);
  return fetchPage(videoIds, query, NEWEST_FIRST);
}

export async function fetchFollowedVideos(
  context: QueryContext,
  { viewerId, query }: FollowingParams,
): Promise<Page<VideoRow>> {
  const { followingCount } = await context.db
    .selectFrom('userStats')
    .select('followingCount')
    .where('userId', '=', viewerId)
    .executeTakeFirstOrThrow();
  const visibleVideos = selectVisibleVideos(context, viewerId);
  if (followingCount > MAX_MERGED_FOLLOW_COUNT) {
    return fetchPage(visibleVideos.where(isFollowing(viewerId, 'videos.authorId')), query, NEWEST_FIRST);
  }

  // The access policy can reject merged videos, so the merge continues until the page is full.
  const items: VideoRow[] = [];
  let { cursor } = query;
  do {
    const idPage = await fetchMergedIds(context, { viewerId, query: { cursor, limit: query.limit - items.length } });
    const videoIds = idPage.items.map(({ id }) => id);
    items.push(...(await filterByIds(visibleVideos, videoIds).execute()));
    cursor = idPage.nextCursor ?? undefined;
  } while (cursor && items.length < query.limit);
  return { items, nextCursor: cursor ?? null };
}
