import {
  type Device,
  type Session,
  SESSION_LIFETIME_DAYS,
  type SessionOptions,
  SHORT_SESSION_LIFETIME_HOURS,
} from '@short-video/contract/auth';
import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import type { Caller } from '../../infra/caller';
import { addMs, DAY_MS, HOUR_MS } from '../../infra/clock';
import { computeHash, createRandomToken } from '../../infra/crypto';
import { mapPage } from '../../infra/database/pagination';
import { getSessionChannel } from '../../infra/realtime/realtime-server';
import { createRoomCredentials } from '../rooms/room-credentials';
import { getMe } from '../users/users.service';
import {
  deleteExpiredSessions,
  deleteOtherSessions,
  deleteSession,
  fetchSessions,
  findValidSession,
  insertSession,
  type SessionParams,
  updateSession,
} from './sessions.repository';

export async function createSession(
  context: Context,
  { userId, deviceName, isShortLived }: SessionOptions & { userId: string },
): Promise<Session> {
  const sessionToken = createRandomToken();
  const now = context.clock.now();
  const lifetimeMs = isShortLived ? SHORT_SESSION_LIFETIME_HOURS * HOUR_MS : SESSION_LIFETIME_DAYS * DAY_MS;
  const { id: sessionId } = await insertSession(context, {
    userId,
    deviceName,
    tokenHash: computeHash(sessionToken),
    createdAt: now,
    authenticatedAt: now,
    lastUsedAt: now,
    expiresAt: addMs(now, lifetimeMs),
  });
  context.logger.info({ userId, sessionId }, 'session created');
  return { sessionToken, user: await getMe(context, userId), ...createRoomCredentials(context, userId) };
}

/** Reads the database on every call, so that a revocation or a role change applies to the next request. */
export async function authenticateSession(context: Context, sessionToken: unknown): Promise<Caller> {
  const session = typeof sessionToken === 'string' && (await findValidSession(context, computeHash(sessionToken)));
  if (!session) throw new ApiError('unauthenticated', 'sessionToken is missing, unknown, expired or revoked');

  const { viewerId, sessionId, role, lastUsedAt } = session;
  const now = context.clock.now();
  if (addMs(lastUsedAt, DAY_MS) <= now) await updateSession(context, sessionId, { lastUsedAt: now });
  return { viewerId, sessionId, role };
}

function disconnectSessions({ io }: Context, sessions: { id: string }[]): void {
  for (const { id } of sessions) io.in(getSessionChannel(id)).disconnectSockets();
}

export async function revokeSession(context: Context, params: SessionParams): Promise<void> {
  disconnectSessions(context, await deleteSession(context, params));
}

export async function revokeOtherSessions(context: Context, params: SessionParams): Promise<void> {
  disconnectSessions(context, await deleteOtherSessions(context, params));
}

/** An expired token is already refused. This ends the sockets and the push token of its session. */
export async function revokeExpiredSessions(context: Context): Promise<void> {
  disconnectSessions(context, await deleteExpiredSessions(context));
}

export async function listDevices(
  context: Context,
  { userId, sessionId, query }: SessionParams & { query: PageQuery },
): Promise<Page<Device>> {
  return mapPage(await fetchSessions(context, userId, query), ({ id, deviceName, createdAt }) => ({
    id,
    deviceName,
    isCurrent: id === sessionId,
    createdAt: createdAt.toISOString(),
  }));
}
