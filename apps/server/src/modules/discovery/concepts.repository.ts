import { ApiError } from '@short-video/contract/errors';
import type { Page } from '@short-video/contract/pagination';
import type { InferResult, Insertable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import type { Concepts } from '../../infra/database/schema.generated';
import { selectSoundSummary } from '../sounds/sounds.selections';
import type { ListParams } from './ranked-lists.repository';

export interface ConceptParams {
  viewerId: string;
  conceptId: string;
}

function selectConcepts(context: QueryContext, viewerId: string) {
  return context.db
    .selectFrom('concepts')
    .select(['id', 'requestHash', 'title', 'prompt', 'hashtag', 'createdAt'])
    .select(selectSoundSummary(context, viewerId, 'concepts.soundId').as('sound'));
}

export type ConceptRow = InferResult<ReturnType<typeof selectConcepts>>[number];

export function requireConcept(context: QueryContext, { viewerId, conceptId }: ConceptParams): Promise<ConceptRow> {
  return selectConcepts(context, viewerId)
    .where('id', '=', conceptId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `conceptId=${conceptId} not found`));
}

export function fetchConcepts(context: QueryContext, { viewerId, query }: ListParams): Promise<Page<ConceptRow>> {
  return fetchPage(selectConcepts(context, viewerId), query, {
    sortColumn: 'concepts.createdAt',
    sortType: 'time',
    idColumn: 'concepts.id',
  });
}

/** Returns false when the id exists. */
export function insertConcept({ db }: QueryContext, concept: Insertable<Concepts>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('concepts').values(concept));
}

export async function updateStoredConcept(
  { db }: QueryContext,
  conceptId: string,
  changes: Updateable<Concepts>,
): Promise<void> {
  await db.updateTable('concepts').set(changes).where('id', '=', conceptId).execute();
}

export async function deleteStoredConcept({ db }: QueryContext, conceptId: string): Promise<void> {
  await db.deleteFrom('concepts').where('id', '=', conceptId).execute();
}
