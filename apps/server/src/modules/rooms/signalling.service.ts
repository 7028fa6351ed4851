import { randomUUID } from 'node:crypto';
import { ApiError } from '@short-video/contract/errors';
import type { MediaState } from '@short-video/contract/rooms';
import type { UserSummary } from '@short-video/contract/users';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { enqueueJob } from '../../infra/jobs/job-queue';
import { toUserSummary } from '../users/users.mappers';
import { emitFeedRemovals, emitFeedUpdates } from './feed-events';
import {
  insertSubscription,
  markSubscriptionAnswered,
  requireAnsweredSubscription,
} from './feed-subscriptions.repository';
import { type FeedFilter, insertFeed, lockFeeds, requireOfferedFeed, updateFeeds } from './feeds.repository';
import { type ParticipantKey, requireJoinedParticipant } from './participants.repository';
import { lockRoom, requireAccessibleRoom } from './rooms.repository';
import { closeFeeds, closeSubscriptions, requireSfuClient, storeSfuHandle } from './sfu-handles.service';

/** The socket that sent a signalling event. */
type Sender = ParticipantKey & { socketId: string };

async function assertPublisher(context: Context, sender: Sender): Promise<void> {
  const { canPublish, roomId } = await requireJoinedParticipant(context, sender);
  if (!canPublish) throw new ApiError('publish_not_allowed', `a viewer of roomId=${roomId} cannot publish`);
}

async function changeFeed(
  context: Context,
  filter: FeedFilter,
  changes: MediaState | { isActive: true },
): Promise<void> {
  await updateFeeds(context, filter, changes);
  emitFeedUpdates(context, await lockFeeds(context, filter));
}

async function removeFeed(context: Context, filter: FeedFilter): Promise<void> {
  emitFeedRemovals(context, await runTransaction(context, (transaction) => closeFeeds(transaction, filter)));
}

/** Replaces the sender's previous feed. The room learns of the new one when its peer connection is established. */
export async function publishFeed(
  context: Context,
  { offerSdp, mediaState, ...sender }: Sender & { offerSdp: string; mediaState: MediaState },
): Promise<{ feedId: string; answerSdp: string }> {
  const { roomId, userId } = sender;
  await assertPublisher(context, sender);
  const room = await requireAccessibleRoom(context, sender);
  const id = randomUUID();

  async function openFeed(): Promise<string> {
    const { handle, answerSdp } = await requireSfuClient(context).publishFeed({
      room,
      feedId: id,
      offerSdp,
      onActive: () => runAfterOpen(() => changeFeed(context, { id }, { isActive: true })),
      onClose: () => runAfterOpen(() => removeFeed(context, { id })),
    });
    const replacedFeeds = await storeSfuHandle(context, handle, async (transaction) => {
      await assertPublisher(transaction, sender);
      const feeds = await closeFeeds(transaction, { roomId, userId });
      await insertFeed(transaction, { id, roomId, userId, sfuHandle: handle, ...mediaState });
      return feeds;
    });
    emitFeedRemovals(context, replacedFeeds);
    return answerSdp;
  }

  /** An event of the SFU can arrive before the feed has its row. */
  function runAfterOpen(handleSfuEvent: () => Promise<void>): void {
    openedFeed
      .then(handleSfuEvent, () => undefined)
      .catch((error: unknown) => context.logger.warn({ err: error, feedId: id }, 'SFU event was not applied'));
  }

  const openedFeed = Promise.resolve().then(openFeed);
  try {
    return { feedId: id, answerSdp: await openedFeed };
  } catch (error) {
    // If the room was closed during this call, the SFU has created it again.
    if (!(await lockRoom(context, roomId))) await enqueueJob(context, 'destroySfuRoom', room);
    throw error;
  }
}

export async function unpublishFeed(context: Context, sender: Sender): Promise<void> {
  const { roomId, userId } = await requireJoinedParticipant(context, sender);
  await removeFeed(context, { roomId, userId });
}

export async function setMediaState(context: Context, params: Sender & { mediaState: MediaState }): Promise<void> {
  const { roomId, userId } = await requireJoinedParticipant(context, params);
  await changeFeed(context, { roomId, userId }, params.mediaState);
}

/** Replaces the sender's previous subscription to the feed. The SFU restricts no subscriber, so this check must. */
export async function subscribeToFeed(
  context: Context,
  params: Sender & { feedId: string },
): Promise<{ offerSdp: string; user: UserSummary }> {
  const { roomId, userId, feedId } = params;
  await requireJoinedParticipant(context, params);
  const room = await requireAccessibleRoom(context, params);
  const feed = await requireOfferedFeed(context, { room, userId, feedId });
  const feedRoom =
    feed.roomId === roomId ? room : await requireAccessibleRoom(context, { roomId: feed.roomId, userId });

  const { handle, offerSdp } = await requireSfuClient(context).subscribeToFeed({ room: feedRoom, feedId });
  await storeSfuHandle(context, handle, async (transaction) => {
    await requireJoinedParticipant(transaction, params);
    await closeSubscriptions(transaction, { roomId, userId, feedId });
    await insertSubscription(transaction, { roomId, userId, feedId }, handle);
    // The insert has waited for a concurrent block or end of a battle, which lock the feed.
    await requireOfferedFeed(transaction, { room, userId, feedId });
  });
  return { offerSdp, user: toUserSummary(context, feed.user) };
}

/** An answer on any other handle than a subscriber's with a pending offer can terminate Janus. */
export async function answerSubscription(
  context: Context,
  params: Sender & { feedId: string; answerSdp: string },
): Promise<void> {
  const { roomId, userId } = await requireJoinedParticipant(context, params);
  const { sfuHandle } = await markSubscriptionAnswered(context, { roomId, userId, feedId: params.feedId });
  await requireSfuClient(context).startSubscription(sfuHandle, params.answerSdp);
}

export async function selectLayer(context: Context, params: Sender & { feedId: string; layer: number }): Promise<void> {
  const { roomId, userId } = await requireJoinedParticipant(context, params);
  const { sfuHandle } = await requireAnsweredSubscription(context, { roomId, userId, feedId: params.feedId });
  await requireSfuClient(context).selectLayer(sfuHandle, params.layer);
}
