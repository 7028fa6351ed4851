import { type Feed, roomServerEvents } from '@short-video/contract/rooms';
import type { Context } from '../../context';
import { emitEvent } from '../../infra/realtime/realtime-server';
import type { FeedRow } from './feeds.repository';
import { getParticipantChannel, getRoomChannel } from './room-channels';

export function toFeed({ id, isMicrophoneOn, isCameraOn }: FeedRow): Feed {
  return { id, isMicrophoneOn, isCameraOn };
}

export function listReceivingRoomIds({ roomId, linkedRoomId }: FeedRow): string[] {
  return linkedRoomId ? [roomId, linkedRoomId] : [roomId];
}

/** Emits nothing for a feed that is not active yet, and nothing to the publisher. */
export function emitFeedUpdates({ io }: Context, feeds: FeedRow[]): void {
  for (const feed of feeds.filter(({ isActive }) => isActive)) {
    for (const roomId of listReceivingRoomIds(feed)) {
      const sockets = io.to(getRoomChannel(roomId)).except(getParticipantChannel(feed));
      sockets.emit(roomServerEvents.feedUpdate.name, { roomId, feed: toFeed(feed) });
    }
  }
}

export function emitFeedRemovals(context: Context, feeds: FeedRow[]): void {
  for (const feed of feeds) {
    for (const roomId of listReceivingRoomIds(feed)) {
      emitEvent(context, [getRoomChannel(roomId)], roomServerEvents.feedRemove, { roomId, feedId: feed.id });
    }
  }
}
