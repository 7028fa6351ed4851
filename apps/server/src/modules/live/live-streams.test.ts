import { randomUUID } from 'node:crypto';
import { liveClientEvents, liveServerEvents } from '@short-video/contract/live-activity';
import { roomServerEvents } from '@short-video/contract/rooms';
import { describe, expect, it } from 'vitest';
import { createLiveStream, visitStream } from '../../../test/factories/live';
import { recordEvents } from '../../../test/factories/messaging';
import { advanceClock, countRows, waitForJobs } from '../../../test/factories/server-state';
import { insertSubscription } from '../../../test/factories/subscriptions';
import { createTeen, createUser, insertBlock } from '../../../test/factories/users';
import { createUserWithCoins, sendGift } from '../../../test/factories/wallet';
import { enterRoom, startBroadcast } from '../../../test/room-driver';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

function postComment(author, streamId: string, text: string, id = randomUUID()) {
  return author.realtime.sendEvent(liveClientEvents.comment, { id, streamId, text });
}

/** Returns a function that lists the comments and cheers that the participant has received since this call. */
function recordComments(participant) {
  const batches = recordEvents(participant.realtime, liveServerEvents.activity);
  return () => batches.flatMap((batch) => batch.newComments);
}

describe('going live', () => {
  it('is refused for a teen', async () => {
    await expect(createLiveStream({ host: await createTeen() })).rejects.toMatchObject({ code: 'age_restricted' });
  });

  it('is refused for a host who is live, and names their stream', async () => {
    const host = await createUser();
    const { id: streamId } = await createLiveStream({ host });

    await expect(createLiveStream({ host })).rejects.toMatchObject({ code: 'already_live', data: { streamId } });
  });

  it('returns the same stream for a repeated request', async () => {
    const host = await createUser();
    const { id, title } = await createLiveStream({ host });

    expect(await host.api.startLiveStream({ id, title, audience: 'everyone' })).toMatchObject({ id, status: 'live' });
  });

  it.each([
    { audience: 'followers', expectedCounts: [1, 1] },
    { audience: 'subscribers', expectedCounts: [0, 1] },
  ])('notifies the followers in the audience $audience', async ({ audience, expectedCounts }) => {
    const [host, follower, subscriber] = await Promise.all([createUser(), createUser(), createUser()]);
    await Promise.all([
      follower.api.followUser(host.id),
      subscriber.api.followUser(host.id),
      insertSubscription(subscriber, host),
    ]);

    const { id: streamId } = await createLiveStream({ host, audience });
    await waitForJobs();

    const counts = [follower, subscriber].map((user) => countRows('notifications', { recipientId: user.id, streamId }));
    expect(await Promise.all(counts)).toEqual(expectedCounts);
  });

  it('lists a stream for followers to its followers only', async () => {
    const [host, follower, unrelatedUser] = await Promise.all([createUser(), createUser(), createUser()]);
    await follower.api.followUser(host.id);

    const { id } = await createLiveStream({ host, audience: 'followers' });

    expect((await follower.api.listLiveStreams()).items.map((stream) => stream.id)).toContain(id);
    expect((await unrelatedUser.api.listLiveStreams()).items.map((stream) => stream.id)).not.toContain(id);
  });
});

describe('a stream that is hidden pending review', () => {
  it('keeps its viewers and admits no new one', async () => {
    const { streamId, feedId } = await startBroadcast();
    const viewer = await enterRoom(streamId);

    await server.context.db
      .updateTable('liveStreams')
      .set({ hiddenAt: server.clock.now() })
      .where('id', '=', streamId)
      .execute();

    await expect(viewer.subscribeToFeed(feedId)).resolves.toHaveProperty('offerSdp');
    await expect(enterRoom(streamId)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('in the room', () => {
  it('the host learns the viewer count', async () => {
    const { streamId, host } = await startBroadcast();
    const counts = recordEvents(host.realtime, roomServerEvents.viewerCount);

    await Promise.all([enterRoom(streamId), enterRoom(streamId)]);

    await expect.poll(() => counts.at(-1)?.viewerCount).toBe(2);
  });

  it('100 likes arrive in fewer events, with their exact total', async () => {
    const { streamId, host } = await startBroadcast();
    const viewer = await enterRoom(streamId);
    const batches = recordEvents(host.realtime, liveServerEvents.activity);

    await Promise.all(
      Array.from({ length: 100 }, () => viewer.realtime.sendEvent(liveClientEvents.like, { streamId, count: 1 })),
    );

    await expect.poll(() => batches.at(-1)?.likes).toBe(100);
    expect(batches.length).toBeLessThan(100);
  });

  it('a cheer shows its author and counts as a like', async () => {
    const { streamId, host } = await startBroadcast();
    const viewer = await enterRoom(streamId);
    const batches = recordEvents(host.realtime, liveServerEvents.activity);

    await viewer.realtime.sendEvent(liveClientEvents.cheer, { streamId });

    await expect
      .poll(() => batches)
      .toMatchObject([{ likes: 1, comments: 0, newComments: [{ type: 'cheer', author: { id: viewer.id } }] }]);
  });

  it('a repeated comment is stored once, with the badge of a subscriber', async () => {
    const { streamId, host } = await startBroadcast();
    const [viewer, id] = [await enterRoom(streamId), randomUUID()];
    await insertSubscription(viewer, host);

    await Promise.all([postComment(viewer, streamId, 'Hi', id), postComment(viewer, streamId, 'Hi', id)]);

    expect((await host.api.listLiveComments(streamId)).items).toMatchObject([{ text: 'Hi', isSubscriber: true }]);
  });

  it('a viewer gets no comment of a user whom they block', async () => {
    const { streamId, host } = await startBroadcast();
    const [viewer, blockedViewer] = await Promise.all([enterRoom(streamId), enterRoom(streamId)]);
    await insertBlock(viewer, blockedViewer);
    const [listHostComments, listViewerComments] = [recordComments(host), recordComments(viewer)];

    await postComment(blockedViewer, streamId, 'Hidden');
    await postComment(host, streamId, 'Shown');

    await expect.poll(listHostComments).toHaveLength(2);
    await expect.poll(listViewerComments).toMatchObject([{ text: 'Shown' }]);
    expect((await viewer.api.listLiveComments(streamId)).items).toMatchObject([{ text: 'Shown' }]);
  });

  it('everyone sees a gift', async () => {
    const [{ streamId, host }, sender] = await Promise.all([startBroadcast(), createUserWithCoins()]);
    const gifts = recordEvents((await enterRoom(streamId)).realtime, liveServerEvents.gift);

    await sendGift(sender, host, { streamId });

    await expect.poll(() => gifts).toMatchObject([{ gift: { id: 'rose' }, sender: { id: sender.id } }]);
  });

  it.each([
    { event: liveClientEvents.comment, fields: { id: randomUUID(), text: 'Hi' } },
    { event: liveClientEvents.like, fields: { count: 1 } },
    { event: liveClientEvents.cheer, fields: {} },
  ])('$event.name is refused before the join', async ({ event, fields }) => {
    const [{ id: streamId }, socket] = [await createLiveStream(), await connectSocket(await createUser())];

    await expect(socket.sendEvent(event, { streamId, ...fields })).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('coinsEarned of a stream', () => {
  async function createStreamWithGift() {
    const [{ streamId, host }, fan] = await Promise.all([startBroadcast(), createUserWithCoins()]);
    await sendGift(fan, host, { streamId, giftId: 'coffee' });
    return { streamId, host, fan };
  }

  it('is returned to the host', async () => {
    const { streamId, host } = await createStreamWithGift();

    expect((await host.api.getLiveStream(streamId)).coinsEarned).toBe(25);
  });

  it('is withheld from a viewer', async () => {
    const { streamId, fan } = await createStreamWithGift();

    expect((await fan.api.getLiveStream(streamId)).coinsEarned).toBeNull();
  });
});

describe('ending a stream', () => {
  it('gives a summary of the stored counts', async () => {
    const [{ streamId, host }, fan] = await Promise.all([startBroadcast(), createUserWithCoins()]);
    await enterRoom(streamId);
    await visitStream(fan, streamId, { likeCount: 7, comments: ['One', 'Two'] });
    await visitStream(fan, streamId);
    await visitStream(await createUser(), streamId);
    await sendGift(fan, host, { streamId, giftId: 'coffee' });
    advanceClock(20_000);

    await host.api.endLiveStream(streamId);

    const summary = await host.api.getStreamSummary(streamId);
    expect(summary).toMatchObject({
      status: 'ended',
      peakViewers: 2,
      totalViewers: 3,
      likes: 7,
      comments: 2,
      gifts: 1,
      coinsEarned: 25,
      topSenders: [{ user: { id: fan.id }, coins: 50 }],
    });
    expect(summary.durationSec).toBeGreaterThanOrEqual(20);
  });

  it('refuses a later gift, and takes no coins', async () => {
    const [{ streamId, host }, fan] = await Promise.all([startBroadcast(), createUserWithCoins()]);
    await host.api.endLiveStream(streamId);

    await expect(sendGift(fan, host, { streamId })).rejects.toMatchObject({ code: 'stream_ended' });

    expect((await fan.api.getWallet()).coinBalance).toBe(100);
  });

  it('by a moderator closes the room and is audited', async () => {
    const [{ streamId, host }, moderator] = await Promise.all([
      startBroadcast({ audience: 'followers' }),
      createUser({ role: 'moderator' }),
    ]);
    const closeEvents = recordEvents(host.realtime, roomServerEvents.close);
    const [latestStream] = (await moderator.api.listStaffLiveStreams()).items;

    await moderator.api.endLiveStreamAsStaff(latestStream.id, { reason: 'Spam' });

    await expect.poll(() => closeEvents).toEqual([{ roomId: streamId, reason: 'ended' }]);
    expect((await moderator.api.listAuditEntries({ userId: host.id })).items).toMatchObject([
      { action: 'stream_ended', detail: 'Spam' },
    ]);
  });

  it('by a moderator tells the host the reason', async () => {
    const [{ streamId, host }, moderator] = await Promise.all([startBroadcast(), createUser({ role: 'moderator' })]);

    await moderator.api.endLiveStreamAsStaff(streamId, { reason: 'Spam' });

    expect((await host.api.listNotices()).items).toMatchObject([
      { targetType: 'stream', note: 'Spam', appealToken: expect.any(String) },
    ]);
  });
});
