import { SESSION_IDLE_TIMEOUT_DAYS } from '@short-video/contract/auth';
import type { PageQuery } from '@short-video/contract/pagination';
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { Sessions } from '../../infra/database/schema.generated';
import { isActiveUser } from '../access/access.predicates';

export interface SessionParams {
  userId: string;
  sessionId: string;
}

export function insertSession({ db }: QueryContext, session: Insertable<Sessions>): Promise<{ id: string }> {
  return db.insertInto('sessions').values(session).returning('id').executeTakeFirstOrThrow();
}

function isExpiredSession({ clock }: QueryContext): RawBuilder<boolean> {
  const idleTimeout = sql`make_interval(days => ${sql.lit(SESSION_IDLE_TIMEOUT_DAYS)})`;
  return sql`(
    sessions.expires_at <= ${clock.now()} or sessions.last_used_at <= ${clock.now()}::timestamptz - ${idleTimeout}
  )`;
}

const selectValidSession = defineQuery((context, { tokenHash }: { tokenHash: string }) =>
  context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id as viewerId', 'sessions.id as sessionId', 'users.role', 'sessions.lastUsedAt'])
    .where('sessions.tokenHash', '=', tokenHash)
    .where((eb) => eb.not(isExpiredSession(context)))
    .where(isActiveUser(context, 'sessions.userId')),
);

export async function findValidSession(context: QueryContext, tokenHash: string) {
  const [session] = await selectValidSession(context, { tokenHash });
  return session;
}

export async function isAuthenticatedSince({ db }: QueryContext, sessionId: string, since: Date): Promise<boolean> {
  const row = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('authenticatedAt', '>', since)
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateSession({ db }: QueryContext, id: string, changes: Updateable<Sessions>): Promise<void> {
  await db.updateTable('sessions').set(changes).where('id', '=', id).execute();
}

export function fetchSessions({ db }: QueryContext, userId: string, query: PageQuery) {
  const sessions = db.selectFrom('sessions').select(['id', 'deviceName', 'createdAt']).where('userId', '=', userId);
  return fetchPage(sessions, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' });
}

export function deleteSession({ db }: QueryContext, { userId, sessionId }: SessionParams): Promise<{ id: string }[]> {
  return db.deleteFrom('sessions').where('userId', '=', userId).where('id', '=', sessionId).returning('id').execute();
}

export function deleteOtherSessions(
  { db }: QueryContext,
  { userId, sessionId }: SessionParams,
): Promise<{ id: string }[]> {
  return db.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', sessionId).returning('id').execute();
}

export function deleteExpiredSessions(context: QueryContext): Promise<{ id: string }[]> {
  return context.db.deleteFrom('sessions').where(isExpiredSession(context)).returning('id').execute();
}

export async function deleteUserSessions({ db }: QueryContext, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteAllSessions({ db }: QueryContext): Promise<void> {
  await db.deleteFrom('sessions').execute();
}
