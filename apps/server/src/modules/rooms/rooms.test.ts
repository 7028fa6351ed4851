import { createHmac, randomUUID } from 'node:crypto';
import { RECONNECT_TIMEOUT_MS, roomClientEvents, roomServerEvents } from '@short-video/contract/rooms';
import { describe, expect, it } from 'vitest';
import { FAKE_SDP } from '../../../dev/fakes/fake-sfu-client';
import { createConnectedCall, createRingingCall } from '../../../test/factories/calls';
import { createLiveStream, promoteToGuest } from '../../../test/factories/live';
import { recordEvents } from '../../../test/factories/messaging';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser, insertBlock } from '../../../test/factories/users';
import { enterRoom, publishActiveFeed, startBroadcast } from '../../../test/room-driver';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { PARTICIPANT_LIFETIME_MS } from './participants.service';
import { CREDENTIAL_LIFETIME_MS } from './room-credentials';

setUpTestServer({ environment: { TURN_URL: 'turn:127.0.0.1:3478', TURN_SECRET: 'turn-secret' } });

const mediaState = { isMicrophoneOn: false, isCameraOn: true };

/** Returns the SFU handle of the new subscription. */
async function openSubscription(participant, feedId: string) {
  await participant.subscribeToFeed(feedId);
  return [...server.sfuClient.handles].at(-1);
}

async function expectClosedHandle(handle: string) {
  await expect.poll(() => server.sfuClient.handles.has(handle)).toBe(false);
}

function emitHeartbeats() {
  server.context.io.sockets.sockets.forEach((socket) => socket.conn.emit('heartbeat'));
}

describe('credentials', () => {
  it('signs a TURN username that names the expiry and the user', async () => {
    const user = await createUser();

    const { iceServers, credentialsExpireAt } = await user.api.createRoomCredentials();

    const username = `${Date.parse(credentialsExpireAt) / 1000}:${user.id}`;
    const credential = createHmac('sha1', 'turn-secret').update(username).digest('base64');
    expect(iceServers).toEqual([{ urls: ['turn:127.0.0.1:3478'], username, credential }]);
  });

  it.each([
    { name: 'an expired token', isOwnToken: true, elapsedMs: CREDENTIAL_LIFETIME_MS },
    { name: 'the token of another user', isOwnToken: false, elapsedMs: 0 },
  ])('refuses a join with $name', async ({ isOwnToken, elapsedMs }) => {
    const viewer = await createUser();
    const { realtimeToken } = await (isOwnToken ? viewer : await createUser()).api.createRoomCredentials();
    advanceClock(elapsedMs);
    const stream = await createLiveStream();

    const join = (await connectSocket(viewer)).sendEvent(roomClientEvents.join, { roomId: stream.id, realtimeToken });

    await expect(join).rejects.toMatchObject({ code: 'realtime_token_invalid' });
  });
});

describe('joining', () => {
  it('refuses a viewer outside the audience', async () => {
    const { streamId } = await startBroadcast({ audience: 'followers' });

    await expect(enterRoom(streamId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a blocked viewer', async () => {
    const [{ streamId, host }, viewer] = await Promise.all([startBroadcast(), createUser()]);
    await insertBlock(host, viewer);

    await expect(enterRoom(streamId, viewer)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a third user in a call', async () => {
    const { call } = await createConnectedCall();

    await expect(enterRoom(call.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses the caller before the call is answered', async () => {
    const { call, caller } = await createRingingCall();

    await expect(enterRoom(call.id, caller)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('closes the room on the first device when the user joins on a second', async () => {
    const { streamId, host } = await startBroadcast();
    const closeEvents = recordEvents(host.realtime, roomServerEvents.close);

    await enterRoom(streamId, host);

    await expect.poll(() => closeEvents).toEqual([{ roomId: streamId, reason: 'replaced' }]);
  });
});

describe('signalling', () => {
  it('does not let a viewer publish', async () => {
    const viewer = await enterRoom((await startBroadcast()).streamId);

    await expect(viewer.publishFeed()).rejects.toMatchObject({ code: 'publish_not_allowed' });
  });

  it('does not let a viewer subscribe to the feed of another room', async () => {
    const [{ streamId }, { feedId }] = await Promise.all([startBroadcast(), startBroadcast()]);
    const viewer = await enterRoom(streamId);

    await expect(viewer.subscribeToFeed(feedId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('tells the room when a publisher mutes', async () => {
    const { streamId: roomId, host, feedId } = await startBroadcast();
    const updates = recordEvents((await enterRoom(roomId)).realtime, roomServerEvents.feedUpdate);

    await host.realtime.sendEvent(roomClientEvents.setMediaState, { roomId, mediaState });

    await expect.poll(() => updates).toContainEqual({ roomId, feed: { id: feedId, ...mediaState } });
  });

  it.each([
    { name: 'is not SDP', offerSdp: 'hello' },
    { name: 'has no audio section', offerSdp: 'v=0\r\n' },
    { name: 'has a data channel', offerSdp: `${FAKE_SDP}m=application 9 UDP/DTLS/SCTP\r\n` },
    { name: 'has a control character', offerSdp: `${FAKE_SDP}a=\0\r\n` },
    { name: 'is too long', offerSdp: FAKE_SDP + 'a=x\r\n'.repeat(10_000) },
  ])('refuses an offer that $name', async ({ offerSdp }) => {
    const socket = await connectSocket(await createUser());

    const publish = socket.sendEvent(roomClientEvents.publish, { roomId: randomUUID(), offerSdp, mediaState });

    await expect(publish).rejects.toMatchObject({ code: 'validation_failed' });
  });

  it('refuses a subscription before the join', async () => {
    const { streamId: roomId, feedId } = await startBroadcast();
    const socket = await connectSocket(await createUser());

    await expect(socket.sendEvent(roomClientEvents.subscribe, { roomId, feedId })).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it("refuses an answer on the publisher's own feed", async () => {
    const { streamId: roomId, host, feedId } = await startBroadcast();

    const answer = host.realtime.sendEvent(roomClientEvents.answer, { roomId, feedId, answerSdp: FAKE_SDP });

    await expect(answer).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses a second answer to one offer', async () => {
    const { streamId: roomId, feedId } = await startBroadcast();
    const viewer = await enterRoom(roomId);
    await viewer.subscribeToFeed(feedId);
    const sendAnswer = () =>
      viewer.realtime.sendEvent(roomClientEvents.answer, { roomId, feedId, answerSdp: FAKE_SDP });
    await sendAnswer();

    await expect(sendAnswer()).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('the SFU handle of a viewer', () => {
  it.each([
    { cause: 'their socket closes', triggerCause: ({ viewer }) => viewer.realtime.disconnect() },
    { cause: 'they subscribe again', triggerCause: ({ viewer, feedId }) => viewer.subscribeToFeed(feedId) },
    { cause: 'the host blocks them', triggerCause: ({ host, viewer }) => host.api.blockUser(viewer.id) },
    { cause: 'they block the host', triggerCause: ({ host, viewer }) => viewer.api.blockUser(host.id) },
    {
      cause: 'the host removes them',
      triggerCause: ({ host, viewer, streamId }) => host.api.banLiveViewer(streamId, viewer.id),
    },
    { cause: 'the host publishes again', triggerCause: ({ host }) => host.publishFeed() },
    { cause: 'the stream ends', triggerCause: ({ host, streamId }) => host.api.endLiveStream(streamId) },
  ])('is closed when $cause', async ({ triggerCause }) => {
    const broadcast = await startBroadcast();
    const viewer = await enterRoom(broadcast.streamId);
    const handle = await openSubscription(viewer, broadcast.feedId);

    await triggerCause({ ...broadcast, viewer });

    await expectClosedHandle(handle);
  });

  it('is closed for the feed of a guest who blocks them, and cannot be opened again', async () => {
    const { streamId, host } = await startBroadcast();
    const [guest, viewer] = [await enterRoom(streamId), await enterRoom(streamId)];
    await promoteToGuest(host, guest, streamId);
    const feedId = await publishActiveFeed(guest);
    const handle = await openSubscription(viewer, feedId);

    await guest.api.blockUser(viewer.id);

    await expectClosedHandle(handle);
    await expect(viewer.subscribeToFeed(feedId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is closed when they leave the audience', async () => {
    const [{ streamId, host, feedId }, follower] = await Promise.all([
      startBroadcast({ audience: 'followers' }),
      createUser(),
    ]);
    await follower.api.followUser(host.id);
    const handle = await openSubscription(await enterRoom(streamId, follower), feedId);
    await follower.api.unfollowUser(host.id);

    emitHeartbeats();

    await expectClosedHandle(handle);
  });
});

describe('a host', () => {
  async function getStatusAfter({ host, streamId }, elapsedMs: number) {
    advanceClock(elapsedMs);
    await runJob('endOverdueStreams');
    return (await host.api.getLiveStream(streamId)).status;
  }

  it('who does not reconnect in time loses the stream', async () => {
    const broadcast = await startBroadcast();

    await broadcast.host.leaveRoom();

    expect(await getStatusAfter(broadcast, RECONNECT_TIMEOUT_MS)).toBe('ended');
  });

  it('who reconnects keeps the stream', async () => {
    const broadcast = await startBroadcast();
    await broadcast.host.leaveRoom();

    await enterRoom(broadcast.streamId, broadcast.host);

    expect(await getStatusAfter(broadcast, RECONNECT_TIMEOUT_MS)).toBe('live');
  });

  it('whose socket has no heartbeat, as on a killed server, loses the stream', async () => {
    expect(await getStatusAfter(await startBroadcast(), PARTICIPANT_LIFETIME_MS)).toBe('ended');
  });

  it('whose socket has a heartbeat keeps the stream', async () => {
    const broadcast = await startBroadcast();
    const { expiresAt } = await server.context.db
      .selectFrom('roomParticipants')
      .select('expiresAt')
      .where('roomId', '=', broadcast.streamId)
      .executeTakeFirstOrThrow();
    advanceClock(PARTICIPANT_LIFETIME_MS / 2);

    emitHeartbeats();

    await expect.poll(() => countRows('roomParticipants', { roomId: broadcast.streamId, expiresAt })).toBe(0);
    expect(await getStatusAfter(broadcast, PARTICIPANT_LIFETIME_MS / 2)).toBe('live');
  });
});
