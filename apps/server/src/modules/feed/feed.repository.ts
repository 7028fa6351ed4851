import type { QueryContext } from '../../infra/database/database';
import { filterByIds, selectVideos, type VideoRow } from '../access/access.selections';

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
  return filterByIds(selectVideos(context, viewerId), videoIds).execute();
}
