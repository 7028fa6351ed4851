import { roomClientEvents } from '@short-video/contract/rooms';
import { expect, onTestFinished } from 'vitest';
import { joinRoomAs } from '../dev/room-participant';
import { createLiveStream } from './factories/live';
import { countRows } from './factories/server-state';
import { createUser } from './factories/users';

/** Keeps `user`, by default a new one, in the room until the end of the test. */
export async function enterRoom(roomId: string, user = undefined) {
  user ??= await createUser();
  const participant = await joinRoomAs(user, roomId);
  onTestFinished(participant.realtime.disconnect);
  const subscribeToFeed = (feedId: string) =>
    participant.realtime.sendEvent(roomClientEvents.subscribe, { roomId, feedId });
  return { ...user, ...participant, subscribeToFeed };
}

/** A stream whose host is in the room and has an active feed on the fake SFU. */
export async function startBroadcast(params = {}) {
  const user = await createUser();
  const { id: streamId } = await createLiveStream({ host: user, ...params });
  const host = await enterRoom(streamId, user);
  return { streamId, host, feedId: await publishActiveFeed(host) };
}

export async function publishActiveFeed(participant) {
  const id = await participant.publishFeed();
  await expect.poll(() => countRows('roomFeeds', { id, isActive: true })).toBe(1);
  return id;
}
