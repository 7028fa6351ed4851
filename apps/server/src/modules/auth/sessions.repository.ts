import type { PageQuery } from '@short-video/contract/pagination';
import type { Insertable } from 'kysely';
import type { Caller } from '../../infra/caller';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { Sessions } from '../../infra/database/schema.generated';
import { isActiveUser } from '../access/access.predicates';

export interface SessionParams {
  userId: string;
  sessionId: string;
}

export async function insertSession({ db }: QueryContext, session: Insertable<Sessions>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

const selectCaller = defineQuery((context, { tokenHash }: { tokenHash: string }) =>
  context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id as viewerId', 'sessions.id as sessionId', 'users.role'])
    .where('sessions.tokenHash', '=', tokenHash)
    .where(isActiveUser(context, 'sessions.userId')),
);

export async function findCaller(context: QueryContext, tokenHash: string): Promise<Caller | undefined> {
  const [caller] = await selectCaller(context, { tokenHash });
  return caller;
}

export function fetchSessions({ db }: QueryContext, userId: string, query: PageQuery) {
  const sessions = db.selectFrom('sessions').select(['id', 'deviceName', 'createdAt']).where('userId', '=', userId);
  return fetchPage(sessions, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' });
}

/** Returns false when the user has no such session. */
export async function deleteSession({ db }: QueryContext, { userId, sessionId }: SessionParams): Promise<boolean> {
  const result = await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return result.numDeletedRows === 1n;
}

export async function deleteUserSessions({ db }: QueryContext, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
