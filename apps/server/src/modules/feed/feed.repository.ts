import type { Database, QueryContext } from '../../infra/database/database';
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

interface ServeParams {
  viewerId: string;
  sessionId: string;
  videoIds: string[];
  /** Every video served since the first page, `videoIds` included. */
  servedVideoIds: string[];
}

/** One statement stores `servedVideoIds` and returns the rows of `videoIds` in order. It applies no access check. */
export const serveVideos = defineQuery((context, { viewerId, sessionId, videoIds, servedVideoIds }: ServeParams) => {
  const sessionUpsert = context.db
    .insertInto('feedSessions')
    .values({ sessionId, servedVideoIds })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ servedVideoIds }));
  const db = context.db.with('feedSession', () => sessionUpsert) as Pick<Database, 'selectFrom'>;
  return filterByIds(selectVideos(context, viewerId, db), videoIds);
});

/** Returns the rows in the order of `videoIds`, without those that do not belong in the viewer's feed. */
export const listFeedVideos = defineQuery((context, { viewerId, videoIds }: { viewerId: string; videoIds: string[] }) =>
  filterByIds(selectVideos(context, viewerId).where(isFeedVideo(context, viewerId)), videoIds),
);
