import type { PageQuery } from '@short-video/contract/pagination';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { DB } from '../../infra/database/schema.generated';

export type StoredTerm = Selectable<DB['blockedTerms']>;

export const listTermsStartingWith = defineQuery(({ db }, { words }: { words: string[] }) =>
  db
    .selectFrom('blockedTerms')
    .select('term')
    .where('firstWord', '=', sql<string>`any(${words})`),
);

export function listStoredTerms({ db }: QueryContext, query: PageQuery) {
  const terms = db.selectFrom('blockedTerms').selectAll();
  return fetchPage(terms, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' });
}

export function findStoredTerm({ db }: QueryContext, term: string): Promise<StoredTerm | undefined> {
  return db.selectFrom('blockedTerms').selectAll().where('term', '=', term).executeTakeFirst();
}

/** Returns false when the id or the term exists. */
export function insertTerm({ db }: QueryContext, values: Insertable<DB['blockedTerms']>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('blockedTerms').values(values));
}

export function deleteStoredTerm({ db }: QueryContext, termId: string): Promise<StoredTerm | undefined> {
  return db.deleteFrom('blockedTerms').where('id', '=', termId).returningAll().executeTakeFirst();
}
