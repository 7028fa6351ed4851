import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { isVisibleSound, selectSoundTitle } from '../sounds/sounds.selections';

/** Returns false when the row exists. */
export function insertDismissal({ db }: QueryContext, userId: string, videoId: string): Promise<boolean> {
  return insertIfAbsent(db.insertInto('dismissedVideos').values({ userId, videoId }));
}

/** Halves each weight and subtracts 1, so that a strong interest weakens and a weak one turns negative. */
export async function reduceInterests({ db }: QueryContext, userId: string, topics: string[]): Promise<void> {
  await sql`
    insert into user_interests (user_id, topic, weight) select ${userId}, unnest(${topics}::text[]), -1
    on conflict (user_id, topic) do update set weight = user_interests.weight / 2 - 1`.execute(db);
}

export async function deleteInterest({ db }: QueryContext, userId: string, topic: string): Promise<void> {
  await db.deleteFrom('userInterests').where('userId', '=', userId).where('topic', '=', topic).execute();
}

export async function deleteInterestsAndDismissals({ db }: QueryContext, userId: string): Promise<void> {
  await db.deleteFrom('userInterests').where('userId', '=', userId).execute();
  await db.deleteFrom('dismissedVideos').where('userId', '=', userId).execute();
}

export function listSoundTitles(context: QueryContext, viewerId: string, soundIds: string[]) {
  return context.db
    .selectFrom('sounds')
    .select(['id', selectSoundTitle().as('title')])
    .where('id', '=', sql<string>`any(${soundIds})`)
    .where(isVisibleSound(context, viewerId))
    .execute();
}
