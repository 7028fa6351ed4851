import { type Feed, RECONNECT_TIMEOUT_MS, type RoomCloseReason, roomServerEvents } from '@short-video/contract/rooms';
import type { Context } from '../../context';
import { addMs, SECOND_MS } from '../../infra/clock';
import { runTransaction } from '../../infra/database/database';
import { emitEvent, type RealtimeSocket } from '../../infra/realtime/realtime-server';
import { findStoredStream } from '../live/live-streams.repository';
import { createBatcher } from './create-batcher';
import { enqueueDeadlineJob } from './deadline-jobs';
import { emitFeedRemovals, toFeed } from './feed-events';
import { type FeedRow, listOfferedFeeds } from './feeds.repository';
import {
  deleteParticipant,
  extendParticipants,
  lockParticipants,
  type ParticipantFilter,
  type ParticipantKey,
  type ParticipantRow,
  updateParticipant,
  upsertParticipant,
} from './participants.repository';
import { getParticipantChannel, getRoomChannel } from './room-channels';
import { assertRealtimeToken } from './room-credentials';
import { findAccessibleRoom, requireAccessibleRoom } from './rooms.repository';
import { closeFeeds, closeSubscriptions } from './sfu-handles.service';

/** Socket.IO has a heartbeat every 25 s, so a participant outlasts one missed heartbeat. */
export const PARTICIPANT_LIFETIME_MS = 60 * SECOND_MS;
const VIEWER_COUNT_BATCH_DELAY_MS = 500;

/** The sockets that have joined a room at some time. No other socket costs a query. */
const joinedSockets = new WeakSet<RealtimeSocket>();

const batchViewerCount = createBatcher<void>(VIEWER_COUNT_BATCH_DELAY_MS, async (context, roomId) => {
  const { viewerCount = 0 } = (await findStoredStream(context, roomId)) ?? {};
  emitEvent(context, [getRoomChannel(roomId)], roomServerEvents.viewerCount, { roomId, viewerCount });
});

function emitViewerCount(context: Context, { roomId, kind }: Pick<ParticipantRow, 'roomId' | 'kind'>): void {
  if (kind !== 'stream') return;
  batchViewerCount(context, roomId).catch((error: unknown) =>
    context.logger.warn({ err: error, roomId }, 'viewer count was not emitted'),
  );
}

function listChannels(participant: ParticipantKey): string[] {
  return [getRoomChannel(participant.roomId), getParticipantChannel(participant)];
}

/** The socket may be on any server. */
function evictSocket(context: Context, participant: ParticipantRow, reason: RoomCloseReason): void {
  const { roomId, socketId } = participant;
  if (socketId === null) return;
  emitEvent(context, [socketId], roomServerEvents.close, { roomId, reason });
  context.io.in(socketId).socketsLeave(listChannels(participant));
}

/** Also repeats the access check, because a follow or a subscription can end while its user is watching. */
async function handleHeartbeat(context: Context, socketId: string): Promise<void> {
  const expiresAt = addMs(context.clock.now(), PARTICIPANT_LIFETIME_MS);
  for (const participant of await extendParticipants(context, socketId, expiresAt)) {
    const isAdmitted = participant.isOwner || (await findAccessibleRoom(context, participant));
    if (!isAdmitted) await removeParticipant(context, participant);
  }
}

function trackHeartbeat(context: Context, socket: RealtimeSocket): void {
  if (joinedSockets.has(socket)) return;
  joinedSockets.add(socket);
  socket.conn.on('heartbeat', () => {
    handleHeartbeat(context, socket.id).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'heartbeat was not stored'),
    );
  });
}

async function closeParticipantMedia(transaction: Context, { roomId, userId }: ParticipantKey): Promise<FeedRow[]> {
  await closeSubscriptions(transaction, { roomId, userId });
  return closeFeeds(transaction, { roomId, userId });
}

/** A user is in a room with one socket at a time. Joining again closes the feed and subscriptions of the last join. */
export async function joinRoom(
  context: Context,
  { socket, roomId, realtimeToken }: { socket: RealtimeSocket; roomId: string; realtimeToken: string },
): Promise<{ feeds: Feed[] }> {
  const key = { roomId, userId: socket.data.viewerId };
  assertRealtimeToken(context, key.userId, realtimeToken);
  trackHeartbeat(context, socket);

  const { room, previous, closedFeeds } = await runTransaction(context, async (transaction) => {
    const room = await requireAccessibleRoom(transaction, key);
    const [previous] = await lockParticipants(transaction, key);
    const closedFeeds = previous ? await closeParticipantMedia(transaction, key) : [];
    const expiresAt = addMs(context.clock.now(), PARTICIPANT_LIFETIME_MS);
    await upsertParticipant(transaction, { ...key, canPublish: false, socketId: socket.id, expiresAt });
    return { room, previous, closedFeeds };
  });
  if (previous && previous.socketId !== socket.id) evictSocket(context, previous, 'replaced');
  emitFeedRemovals(context, closedFeeds);
  emitViewerCount(context, { roomId, kind: room.kind });

  // The disconnect handler found no row if it ran during the transaction.
  if (socket.disconnected) await disconnectParticipants(context, { socketId: socket.id });
  else await socket.join(listChannels(key));
  // Listed after the socket has joined its channels, so that no feed is missed.
  return { feeds: (await listOfferedFeeds(context, { room, userId: key.userId })).map(toFeed) };
}

/** A publisher stays a participant for RECONNECT_TIMEOUT_MS. Their call or stream decides what their expiry means. */
async function disconnectParticipants(context: Context, filter: ParticipantFilter): Promise<void> {
  const { participants, closedFeeds } = await runTransaction(context, async (transaction) => {
    const participants = await lockParticipants(transaction, filter);
    const closedFeeds: FeedRow[] = [];
    for (const participant of participants) {
      closedFeeds.push(...(await closeParticipantMedia(transaction, participant)));
      if (participant.canPublish) {
        const expiresAt = addMs(context.clock.now(), RECONNECT_TIMEOUT_MS);
        await updateParticipant(transaction, participant, { socketId: null, expiresAt });
        await enqueueDeadlineJob(transaction, participant.kind, RECONNECT_TIMEOUT_MS);
      } else {
        await deleteParticipant(transaction, participant);
      }
    }
    return { participants, closedFeeds };
  });
  for (const participant of participants) emitViewerCount(context, participant);
  emitFeedRemovals(context, closedFeeds);
}

export async function leaveRoom(context: Context, socket: RealtimeSocket, roomId: string): Promise<void> {
  for (const channel of listChannels({ roomId, userId: socket.data.viewerId })) await socket.leave(channel);
  await disconnectParticipants(context, { roomId, socketId: socket.id });
}

export async function handleDisconnect(context: Context, socket: RealtimeSocket): Promise<void> {
  if (joinedSockets.has(socket)) await disconnectParticipants(context, { socketId: socket.id });
}

/** Stops the user's media and events, whichever server holds their socket. Idempotent. */
export async function removeParticipant(context: Context, { roomId, userId }: ParticipantKey): Promise<void> {
  const { participant, closedFeeds } = await runTransaction(context, async (transaction) => {
    const [participant] = await lockParticipants(transaction, { roomId, userId });
    const closedFeeds = await closeParticipantMedia(transaction, { roomId, userId });
    await deleteParticipant(transaction, { roomId, userId });
    return { participant, closedFeeds };
  });
  if (!participant) return;
  evictSocket(context, participant, 'removed');
  emitFeedRemovals(context, closedFeeds);
  emitViewerCount(context, participant);
}
