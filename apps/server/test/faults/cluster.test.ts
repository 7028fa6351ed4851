import { randomUUID } from 'node:crypto';
import { callUpdateEvent } from '@short-video/contract/calls';
import { liveClientEvents, liveServerEvents } from '@short-video/contract/live-activity';
import { messagingEvents } from '@short-video/contract/messaging';
import { roomClientEvents } from '@short-video/contract/rooms';
import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { joinRoomAs } from '../../dev/room-participant';
import { createApi, uploadBytes } from '../../dev/signed-in-user';
import { verifyLedger } from '../../src/modules/ledger/ledger.service';
import { createClip } from '../factories/clips';
import { recordEvents } from '../factories/messaging';
import { connectSocket } from '../test-server';
import { startCluster } from './cluster';
import { GIFT_COINS, PACK_COINS, startLoad } from './load';

const AUDIO_OFFER_SDP = `v=0
o=- 1 1 IN IP4 127.0.0.1
s=-
t=0 0
a=group:BUNDLE 0
m=audio 9 UDP/TLS/RTP/SAVPF 111
c=IN IP4 0.0.0.0
a=ice-ufrag:user
a=ice-pwd:${'p'.repeat(24)}
a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}
a=setup:actpass
a=mid:0
a=sendonly
a=rtcp-mux
a=rtpmap:111 opus/48000/2
`.replaceAll('\n', '\r\n');

let cluster: Awaited<ReturnType<typeof startCluster>>;

beforeAll(async () => {
  cluster = await startCluster();
});

afterEach(({ task }) => {
  if (task.result.state !== 'fail') return;
  for (const server of [cluster.worker, ...cluster.apiServers]) console.log(server.getOutput());
});

async function joinRoom(user, roomId: string) {
  const { realtime } = await joinRoomAs(user, roomId);
  onTestFinished(realtime.disconnect);
  const mediaState = { isMicrophoneOn: true, isCameraOn: false };
  const publishFeed = () =>
    realtime.sendEvent(roomClientEvents.publish, { roomId, offerSdp: AUDIO_OFFER_SDP, mediaState });
  return { realtime, publishFeed };
}

function startStream({ api }) {
  return api.startLiveStream({ id: randomUUID(), title: 'Live', audience: 'everyone' });
}

describe('users on different servers', () => {
  const createFriends = () => cluster.createFriends(...cluster.apiServers.map(({ url }) => url));

  async function sendMessage(sender, recipient) {
    const message = { id: randomUUID(), recipientId: recipient.id, type: 'text', body: 'Hello' };
    await (await connectSocket(sender)).sendEvent(messagingEvents.sendMessage, message);
  }

  it('chat', async () => {
    const [sender, recipient] = await createFriends();
    const events = recordEvents(await connectSocket(recipient), messagingEvents.messageReceived);

    await sendMessage(sender, recipient);

    await expect.poll(() => events).toMatchObject([{ message: { body: 'Hello' } }]);
  });

  it('connect a call', async () => {
    const [caller, callee] = await createFriends();
    const updates = recordEvents(await connectSocket(caller), callUpdateEvent);
    await sendMessage(caller, callee);

    const call = await caller.api.startCall({ id: randomUUID(), calleeId: callee.id, kind: 'voice' });
    await callee.api.answerCall(call.id);

    await expect.poll(() => updates.at(-1)).toMatchObject({ status: 'connected' });
  });

  it('share a live room', async () => {
    const [host, viewer] = await createFriends();
    const { id: streamId } = await startStream(host);
    const activities = recordEvents((await joinRoom(host, streamId)).realtime, liveServerEvents.activity);
    const { realtime } = await joinRoom(viewer, streamId);

    await realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId, text: 'Hello' });

    await expect.poll(() => activities.flatMap(({ newComments }) => newComments)).toMatchObject([{ text: 'Hello' }]);
  });

  it('lose their socket on one server after a deletion request to the other', async () => {
    const user = await cluster.createUser(cluster.apiServers[0].url);
    const socket = await connectSocket({ ...user, serverUrl: cluster.apiServers[1].url });

    await user.api.requestDeletion(user.handle);

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('share the rate limit of their address', async () => {
    const report = { kind: 'render', message: '', stack: '', platform: '', appVersion: '' };
    const sendReports = ({ url }) =>
      Promise.all(Array.from({ length: 20 }, () => createApi(url, null).reportError(report)));
    await sendReports(cluster.apiServers[0]);

    await expect(sendReports(cluster.apiServers[1])).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('no acknowledged write is lost or repeated', () => {
  async function listIds(table: string, filter: object) {
    const rows = await cluster.context.db
      .selectFrom(table)
      .select('id')
      .where((eb) => eb.and(filter))
      .execute();
    return new Set(rows.map(({ id }) => id));
  }

  async function expectStoredWrites({ user, acknowledgedIds: { messages, giftSends, videos } }) {
    expect(await listIds('messages', { senderId: user.id })).toEqual(new Set(messages));
    expect(await listIds('giftSends', { fromId: user.id })).toEqual(new Set(giftSends));
    expect((await user.api.getWallet()).coinBalance).toBe(PACK_COINS - giftSends.length * GIFT_COINS);

    await expect.poll(() => listIds('videos', { authorId: user.id, status: 'published' })).toEqual(new Set(videos));
    for (const videoId of videos) {
      const response = await fetch((await user.api.getVideo(videoId)).mediaUrl, { headers: { Range: 'bytes=4-7' } });
      expect(await response.text()).toBe('ftyp');
    }
  }

  async function expectLoadToSurvive(injectFault: (load) => Promise<void>) {
    const load = await startLoad(cluster);
    await injectFault(load);
    await load.waitForProgress();
    await load.stopLoad();

    for (const sender of load.senders) await expectStoredWrites(sender);
    expect(await verifyLedger(cluster.context)).toEqual([]);
    for (const server of [cluster.worker, ...cluster.apiServers]) expect(server.isRunning()).toBe(true);
  }

  /** Returns the function that reads its status. Its render takes a second or more. */
  async function postSlowVideo(id: string) {
    const { api } = await cluster.createUser();
    const uploadId = await uploadBytes(api, 'video', await createClip({ durationSec: 3, size: '360x640' }));
    await api.createVideo({ id, caption: '', editSpec: { segments: [{ uploadId, speedFactor: 0.3 }] } });
    return async () => (await api.getVideo(id)).status;
  }

  it.each(['SIGKILL', 'SIGTERM'])('when each API server in turn gets %s', (signal) =>
    expectLoadToSurvive(async (load) => {
      for (const server of cluster.apiServers) {
        await server.stop(signal);
        await load.waitForProgress();
        await server.start();
      }
    }),
  );

  it('when the worker is killed during a render', async () => {
    const videoId = randomUUID();
    const lockedJobs = sql`
      select from graphile_worker._private_jobs where payload->>'videoId' = ${videoId} and locked_at is not null`;
    let getStatus;

    await expectLoadToSurvive(async () => {
      getStatus = await postSlowVideo(videoId);
      await expect
        .poll(async () => (await lockedJobs.execute(cluster.context.db)).rows, { interval: 10 })
        .toHaveLength(1);
      await cluster.worker.stop('SIGKILL');
      expect(await getStatus()).toBe('processing');
      await cluster.worker.start();
    });

    await expect.poll(getStatus).toBe('published');
  });

  it.each([
    ['restarts', 'SIGINT'],
    ['crashes', 'SIGQUIT'],
  ])('when PostgreSQL %s', (_title, signal) =>
    expectLoadToSurvive(async (load) => {
      await cluster.postgres.stop(signal);
      await load.waitForRetries(30);
      await cluster.postgres.start();
    }),
  );

  it('when Redis restarts', () =>
    expectLoadToSurvive(async (load) => {
      await cluster.redis.stop('SIGKILL');
      await load.waitForProgress();
      await cluster.redis.start();

      // One of the servers can get these messages through Redis only.
      for (const { url } of cluster.apiServers) {
        const socket = await connectSocket({ ...load.senders[0].user, serverUrl: url });
        const events = recordEvents(socket, messagingEvents.messageReceived);
        await expect.poll(() => events).not.toEqual([]);
      }
    }));

  it('when Janus restarts', () =>
    expectLoadToSurvive(async () => {
      const host = await cluster.createUser();
      const { publishFeed } = await joinRoom(host, (await startStream(host)).id);
      await publishFeed();

      await cluster.janus.stop();
      await expect(publishFeed()).rejects.toMatchObject({ code: 'media_server_unavailable' });
      await cluster.janus.start();

      expect((await publishFeed()).answerSdp).toContain('opus');
    }));

  it('when SMTP stops', () =>
    expectLoadToSurvive(async () => {
      const { api, email } = await cluster.createUser();

      await cluster.smtp.stop();
      await expect(api.requestLoginCode(email)).rejects.toMatchObject({ status: 503 });
      await cluster.smtp.start();

      await api.requestLoginCode(email);
      const { code } = cluster.smtp.readLoginMail(email);
      expect(await api.createSession({ email, code })).toHaveProperty('sessionToken');
    }));

  it('when storage refuses uploads and rendered files', async () => {
    const { storageProxy } = cluster;
    const videoId = randomUUID();
    let getStatus;

    await expectLoadToSurvive(async (load) => {
      getStatus = await postSlowVideo(videoId);
      storageProxy.isFull = true;
      await load.waitForRetries(4);
      await expect.poll(() => storageProxy.refusedPaths.join()).toContain(videoId);
      storageProxy.isFull = false;
    });

    await expect.poll(getStatus).toBe('published');
  });
});
