import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';

export async function listStoredMutedTerms({ db }: QueryContext, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('mutedTerms').select('term').where('userId', '=', userId).orderBy('term').execute();
  return rows.map((row) => row.term);
}

export async function insertMutedTerm(
  { db }: QueryContext,
  mutedTerm: { userId: string; term: string; matchesPrefix: boolean },
): Promise<void> {
  await db
    .insertInto('mutedTerms')
    .values({ ...mutedTerm, words: sql`split_search_words(${mutedTerm.term})` })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMutedTerm({ db }: QueryContext, userId: string, term: string): Promise<void> {
  await db.deleteFrom('mutedTerms').where('userId', '=', userId).where('term', '=', term).execute();
}
