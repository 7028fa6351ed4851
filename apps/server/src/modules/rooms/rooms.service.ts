import { RECONNECT_TIMEOUT_MS, roomServerEvents } from '@short-video/contract/rooms';
import type { Context } from '../../context';
import { addMs } from '../../infra/clock';
import { runTransaction } from '../../infra/database/database';
import type { RoomKind } from '../../infra/database/schema.generated';
import { enqueueJob } from '../../infra/jobs/job-queue';
import { emitEvent } from '../../infra/realtime/realtime-server';
import { enqueueDeadlineJob } from './deadline-jobs';
import { listReceivingRoomIds } from './feed-events';
import { type FeedRow, lockFeeds } from './feeds.repository';
import { lockParticipants, upsertParticipant } from './participants.repository';
import { getParticipantChannel, getRoomChannel } from './room-channels';
import { deleteRoom, lockRoom, setLinkedRoom } from './rooms.repository';
import { closeFeeds, closeSubscriptions } from './sfu-handles.service';

export type LinkedFeed = FeedRow & { linkedRoomId: string };

/** Each of `userIds` has RECONNECT_TIMEOUT_MS to join. */
export async function addPublishers(
  transaction: Context,
  { roomId, kind, userIds }: { roomId: string; kind: RoomKind; userIds: string[] },
): Promise<void> {
  const expiresAt = addMs(transaction.clock.now(), RECONNECT_TIMEOUT_MS);
  for (const userId of userIds) await upsertParticipant(transaction, { roomId, userId, canPublish: true, expiresAt });
  await enqueueDeadlineJob(transaction, kind, RECONNECT_TIMEOUT_MS);
}

/** Idempotent. The caller then calls `emitRoomEnded`. */
export async function closeRoom(transaction: Context, roomId: string): Promise<void> {
  const room = await lockRoom(transaction, roomId);
  if (!room) return;
  await lockParticipants(transaction, { roomId });
  await closeSubscriptions(transaction, { roomId });
  await closeFeeds(transaction, { roomId });
  await deleteRoom(transaction, roomId);
  await enqueueJob(transaction, 'destroySfuRoom', room);
}

export function emitRoomEnded(context: Context, roomId: string): void {
  emitEvent(context, [getRoomChannel(roomId)], roomServerEvents.close, { roomId, reason: 'ended' });
}

async function lockLinkedFeeds(transaction: Context, roomIds: string[]): Promise<LinkedFeed[]> {
  const feeds: FeedRow[] = [];
  for (const roomId of roomIds) feeds.push(...(await lockFeeds(transaction, { roomId })));
  return feeds.filter((feed): feed is LinkedFeed => feed.linkedRoomId !== null);
}

/** Offers the feed of each room's owner to the other room. The caller passes the result to `emitFeedUpdates`. */
export async function linkRooms(transaction: Context, [firstId, secondId]: [string, string]): Promise<LinkedFeed[]> {
  await setLinkedRoom(transaction, firstId, secondId);
  await setLinkedRoom(transaction, secondId, firstId);
  return lockLinkedFeeds(transaction, [firstId, secondId]);
}

/** The caller passes the result to `emitUnlinkedFeeds`. */
export async function unlinkRooms(transaction: Context, roomIds: [string, string]): Promise<LinkedFeed[]> {
  const feeds = await lockLinkedFeeds(transaction, roomIds);
  for (const feed of feeds) await closeSubscriptions(transaction, { feedId: feed.id, roomId: feed.linkedRoomId });
  for (const roomId of roomIds) await setLinkedRoom(transaction, roomId, null);
  return feeds;
}

export function emitUnlinkedFeeds(context: Context, feeds: LinkedFeed[]): void {
  for (const { id: feedId, linkedRoomId: roomId } of feeds) {
    emitEvent(context, [getRoomChannel(roomId)], roomServerEvents.feedRemove, { roomId, feedId });
  }
}

/** Stops every feed of `publisherId` for `userId` alone. */
export async function withdrawFeeds(
  context: Context,
  { publisherId, userId }: { publisherId: string; userId: string },
): Promise<void> {
  // Most users publish nothing, and cost no transaction.
  if ((await lockFeeds(context, { userId: publisherId })).length === 0) return;

  const feeds = await runTransaction(context, async (transaction) => {
    const feeds = await lockFeeds(transaction, { userId: publisherId });
    for (const feed of feeds) await closeSubscriptions(transaction, { feedId: feed.id, userId });
    return feeds;
  });
  for (const feed of feeds) {
    for (const roomId of listReceivingRoomIds(feed)) {
      const channel = getParticipantChannel({ roomId, userId });
      emitEvent(context, [channel], roomServerEvents.feedRemove, { roomId, feedId: feed.id });
    }
  }
}
