import { randomUUID } from 'node:crypto';
import { liveClientEvents } from '@short-video/contract/live-activity';
import { joinRoomAs } from '../../dev/room-participant';
import { createApi } from '../../dev/signed-in-user';
import { findStoredStream } from '../../src/modules/live/live-streams.repository';
import { server } from '../current-server';
import { createUser } from './users';

/** The host has not joined the room, so the stream has no feed. */
export async function createLiveStream({ host = undefined, audience = 'everyone', title = 'Sunrise walk' } = {}) {
  const { sessionToken } = host ?? (await createUser());
  return createApi(server.url, sessionToken).startLiveStream({ id: randomUUID(), title, audience });
}

/** `viewer` joins the room, sends likes and comments, and leaves. */
export async function visitStream(viewer, streamId: string, { likeCount = 0, comments = [] } = {}) {
  const { realtime, leaveRoom } = await joinRoomAs(viewer, streamId);
  await Promise.all([
    likeCount > 0 && realtime.sendEvent(liveClientEvents.like, { streamId, count: likeCount }),
    ...comments.map((text) => realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId, text })),
  ]);
  await leaveRoom();
}

export function getStoredStream(streamId: string) {
  return findStoredStream(server.context, streamId);
}

/** `viewer` must be in the room. */
export async function promoteToGuest(host, viewer, streamId: string) {
  await host.api.setGuestState(streamId, viewer.id, 'invited');
  await viewer.api.setGuestState(streamId, viewer.id, 'accepted');
}

/** `user` joins the room of a call or a stream and publishes, until the server stops. */
export async function publishInRoom(user, roomId: string) {
  await (await joinRoomAs(user, roomId)).publishFeed();
}
