import type { RealtimeClient } from '@short-video/client/realtime-client';
import { type Feed, roomClientEvents } from '@short-video/contract/rooms';
import { FAKE_SDP } from './fakes/fake-sfu-client';
import { createApi, openRealtimeClient, type SignedInUser } from './signed-in-user';

/** A user who signals through their own socket and has no peer connection. It works with the fake SFU only. */
export interface RoomParticipant {
  realtime: RealtimeClient;
  /** As listed at the time of joining. */
  feeds: Feed[];
  /** Returns the feedId. */
  publishFeed: () => Promise<string>;
  /** Also closes the socket. */
  leaveRoom: () => Promise<void>;
}

export async function joinRoomAs(
  user: Pick<SignedInUser, 'serverUrl' | 'sessionToken'>,
  roomId: string,
): Promise<RoomParticipant> {
  const { realtimeToken } = await createApi(user.serverUrl, user.sessionToken).createRoomCredentials();
  const realtime = await openRealtimeClient(user);
  const { feeds } = await realtime
    .sendEvent(roomClientEvents.join, { roomId, realtimeToken })
    .catch((error: unknown) => {
      realtime.disconnect();
      throw error;
    });
  return {
    realtime,
    feeds,
    publishFeed: async () => {
      const mediaState = { isMicrophoneOn: true, isCameraOn: true };
      return (await realtime.sendEvent(roomClientEvents.publish, { roomId, offerSdp: FAKE_SDP, mediaState })).feedId;
    },
    leaveRoom: () => realtime.sendEvent(roomClientEvents.leave, { roomId }).finally(realtime.disconnect),
  };
}
