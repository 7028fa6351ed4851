import type { Page, PageQuery } from '@short-video/contract/pagination';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { decodePosition, getRowLimit, toPage } from '../../infra/database/pagination';

/** Above this, followed videos are so common that walking the index of all videos is faster than a merge. */
const MAX_MERGED_FOLLOW_COUNT = 200;
const FIRST_PAGE_POSITION = ['infinity', '00000000-0000-0000-0000-000000000000'];

const selectFollowedVideos = defineQuery(
  ({ db }, { viewerId, publishedAt, id }: { viewerId: string; publishedAt: unknown; id: unknown }, limit) => {
    const isMerged = sql`(select following_count <= ${sql.lit(MAX_MERGED_FOLLOW_COUNT)} from user_stats where user_id = ${viewerId})`;
    const isAfterCursor = sql`(published_at, id) < (${publishedAt}::timestamptz, ${id}::uuid)`;
    const takeNewest = sql`order by published_at desc, id desc limit ${getRowLimit(limit)}`;
    const rows = sql<{ cursorId: string; cursorSortValue: Date }>`(
    select id as cursor_id, published_at as cursor_sort_value from (
      select newest.* from follows cross join lateral (
        select id, published_at from videos where author_id = followee_id and ${isAfterCursor} ${takeNewest}
      ) newest
      where follower_id = ${viewerId} and ${isMerged}
      union all (
        select id, published_at from videos
        where not ${isMerged} and ${isAfterCursor}
          and (select true from follows where follower_id = ${viewerId} and followee_id = author_id)
        ${takeNewest}
      )
    ) followed ${takeNewest}
  )`;
    return db.selectFrom(rows.as('page')).selectAll();
  },
);

/** The ids of the videos of followed accounts, newest first. It applies no access check. */
export async function fetchFollowedVideoIds(
  context: QueryContext,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<string>> {
  const [publishedAt, id] = cursor ? decodePosition(cursor, 'time') : FIRST_PAGE_POSITION;
  const { items, nextCursor } = toPage(
    await selectFollowedVideos(context, { viewerId, publishedAt, id }, limit),
    limit,
  );
  return { items: items.map((row) => row.cursorId), nextCursor };
}
