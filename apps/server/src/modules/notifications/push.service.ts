import { APP_NAME } from '@short-video/contract/app-links';
import { RING_TIMEOUT_MS } from '@short-video/contract/calls';
import type { Notification } from '@short-video/contract/notifications';
import type { Context } from '../../context';
import { DAY_MS, SECOND_MS } from '../../infra/clock';
import { acquireLock, runTransaction } from '../../infra/database/database';
import { getSessionChannel, getUserChannel, type RealtimeSocket } from '../../infra/realtime/realtime-server';
import { deletePushToken, listPushTokens, type SessionPushToken, upsertPushToken } from './push-tokens.repository';

/** The Socket.IO room of the sockets whose app is in the background. */
const BACKGROUND_CHANNEL = 'background';
const PUSH_LIFETIME_MS = DAY_MS;

export async function setPresence(socket: RealtimeSocket, isForeground: boolean): Promise<void> {
  await (isForeground ? socket.leave(BACKGROUND_CHANNEL) : socket.join(BACKGROUND_CHANNEL));
}

/** It asks no other server, so it returns false for a session that is in the foreground on one. */
export function isForegroundOnThisServer({ io }: Context, sessionId: string): boolean {
  const { rooms } = io.of('/').adapter;
  const socketIds = [...(rooms.get(getSessionChannel(sessionId)) ?? [])];
  return socketIds.some((socketId) => !rooms.get(BACKGROUND_CHANNEL)?.has(socketId));
}

/** Takes the token from any other session, such as one whose sign-out did not reach the server. */
export function setPushToken(context: Context, pushToken: SessionPushToken): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await acquireLock(transaction, `push-token:${pushToken.token}`);
    await deletePushToken(transaction, pushToken.token);
    await upsertPushToken(transaction, pushToken);
  });
}

async function listBackgroundTokens(context: Context, userId: string): Promise<SessionPushToken[]> {
  const pushTokens = await listPushTokens(context, userId);
  if (pushTokens.length === 0) return [];

  const sockets = await context.io.in(getUserChannel(userId)).fetchSockets();
  const foregroundSessionIds = sockets
    .filter((socket) => !socket.rooms.has(BACKGROUND_CHANNEL))
    .map((socket) => socket.data.sessionId);
  return pushTokens.filter(({ sessionId }) => !foregroundSessionIds.includes(sessionId));
}

function getTtlSec({ clock }: Context, { type, createdAt }: Notification): number {
  const lifetimeMs = type === 'call' ? RING_TIMEOUT_MS : PUSH_LIFETIME_MS;
  return Math.ceil((Date.parse(createdAt) + lifetimeMs - clock.now().getTime()) / SECOND_MS);
}

/** Pushes to each device of the recipient on which the app is not in the foreground. Throws for a temporary failure. */
export async function pushNotification(
  context: Context,
  recipientId: string,
  notification: Notification,
): Promise<void> {
  const { pushSender, logger } = context;
  const ttlSec = getTtlSec(context, notification);
  if (!pushSender || ttlSec <= 0) return;

  const { id, actor, text, targetPath } = notification;
  const content = { title: actor?.name ?? APP_NAME, body: text, targetPath, collapseId: id, ttlSec };
  const pushTokens = await listBackgroundTokens(context, recipientId);
  await Promise.all(
    pushTokens.map(async ({ platform, token }) => {
      const result = await pushSender.sendPush({ ...content, platform, token });
      if (result.status === 'unregistered') await deletePushToken(context, token);
      if (result.status === 'rejected') logger.warn({ platform, reason: result.reason }, 'push was rejected');
    }),
  );
}
