import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { filterByIds, selectVideos } from '../access/access.selections';
import { isFeedVideo } from './feed.predicates';

export async function getServedVideoIds({ db }: QueryContext, sessionId: string): Promise<string[]> {
  const row = await db
    .selectFrom('feedSessions')
    .select('servedVideoIds')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return row?.servedVideoIds ?? [];
}

export const saveServedVideoIds = defineQuery(
  ({ db }, { sessionId, servedVideoIds }: { sessionId: string; servedVideoIds: string[] }) =>
    db
      .insertInto('feedSessions')
      .values({ sessionId, servedVideoIds })
      .onConflict((conflict) =>
        conflict.column('sessionId').doUpdateSet({ servedVideoIds: sql`excluded.served_video_ids` }),
      ),
);

/** Returns the rows in the order of `videoIds`, without those that do not belong in the viewer's feed. */
export const listFeedVideos = defineQuery((context, { viewerId, videoIds }: { viewerId: string; videoIds: string[] }) =>
  filterByIds(selectVideos(context, viewerId).where(isFeedVideo(context, viewerId)), videoIds),
);
