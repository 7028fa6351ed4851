import type { PushToken } from '@short-video/contract/notifications';
import type { QueryContext } from '../../infra/database/database';

export type SessionPushToken = PushToken & { sessionId: string };

export function listPushTokens({ db }: QueryContext, userId: string): Promise<SessionPushToken[]> {
  return db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .selectAll('pushTokens')
    .where('sessions.userId', '=', userId)
    .execute();
}

export async function upsertPushToken({ db }: QueryContext, pushToken: SessionPushToken): Promise<void> {
  await db
    .insertInto('pushTokens')
    .values(pushToken)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(pushToken))
    .execute();
}

export async function deletePushToken({ db }: QueryContext, token: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('token', '=', token).execute();
}
