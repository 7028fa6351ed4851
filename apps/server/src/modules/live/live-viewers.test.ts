import { randomUUID } from 'node:crypto';
import { liveClientEvents } from '@short-video/contract/live-activity';
import { liveViewerUpdateEvent } from '@short-video/contract/live-viewers';
import { RECONNECT_TIMEOUT_MS, roomServerEvents } from '@short-video/contract/rooms';
import { describe, expect, it } from 'vitest';
import { promoteToGuest } from '../../../test/factories/live';
import { recordEvents } from '../../../test/factories/messaging';
import { advanceClock, runJob } from '../../../test/factories/server-state';
import { createTeen } from '../../../test/factories/users';
import { enterRoom, startBroadcast } from '../../../test/room-driver';
import { setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function startWithViewer(user = undefined) {
  const broadcast = await startBroadcast();
  return { ...broadcast, viewer: await enterRoom(broadcast.streamId, user) };
}

describe('guests', () => {
  it('tells the host of a request', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    const updates = recordEvents(host.realtime, liveViewerUpdateEvent);

    await viewer.api.setGuestState(streamId, viewer.id, 'requested');

    const request = { user: { id: viewer.id }, guestState: 'requested' };
    await expect.poll(() => updates).toMatchObject([request]);
    expect((await host.api.listLiveGuests(streamId)).items).toMatchObject([request]);
  });

  it('does not let an invited viewer publish before they accept', async () => {
    const { streamId, host, viewer } = await startWithViewer();

    await host.api.setGuestState(streamId, viewer.id, 'invited');

    await expect(viewer.publishFeed()).rejects.toMatchObject({ code: 'publish_not_allowed' });
  });

  it('does not let the host accept for a viewer', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    await host.api.setGuestState(streamId, viewer.id, 'invited');

    await expect(host.api.setGuestState(streamId, viewer.id, 'accepted')).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it.each(['invited', 'accepted'])('does not let an uninvited viewer make themselves %s', async (state) => {
    const { streamId, viewer } = await startWithViewer();

    await expect(viewer.api.setGuestState(streamId, viewer.id, state)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('refuses the fifth of five guests who accept at once', async () => {
    const { streamId, host } = await startBroadcast();
    const viewers = await Promise.all(Array.from({ length: 5 }, () => enterRoom(streamId)));
    for (const viewer of viewers) await host.api.setGuestState(streamId, viewer.id, 'invited');

    const results = await Promise.allSettled(
      viewers.map((viewer) => viewer.api.setGuestState(streamId, viewer.id, 'accepted')),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['guest_limit_reached']);
    expect((await host.api.getLiveStream(streamId)).guestIds).toHaveLength(4);
  });

  it("refuses a teen's request", async () => {
    const { streamId, viewer } = await startWithViewer(await createTeen());

    await expect(viewer.api.setGuestState(streamId, viewer.id, 'requested')).rejects.toMatchObject({
      code: 'age_restricted',
    });
  });

  it('shows the host an invited teen as it does an adult', async () => {
    const { streamId, host, viewer } = await startWithViewer(await createTeen());

    await host.api.setGuestState(streamId, viewer.id, 'invited');

    expect((await host.api.listLiveGuests(streamId)).items).toMatchObject([{ guestState: 'invited' }]);
  });

  it('refuses the invitation of a viewer who has left', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    await viewer.leaveRoom();

    await expect(host.api.setGuestState(streamId, viewer.id, 'invited')).rejects.toMatchObject({
      code: 'guest_unavailable',
    });
  });

  it('removes the feed of a guest whom the host disconnects, for good', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    await promoteToGuest(host, viewer, streamId);
    const feedId = await viewer.publishFeed();
    const removals = recordEvents(host.realtime, roomServerEvents.feedRemove);

    await host.api.removeGuest(streamId, viewer.id);

    await expect.poll(() => removals).toEqual([{ roomId: streamId, feedId }]);
    await expect(viewer.publishFeed()).rejects.toMatchObject({ code: 'publish_not_allowed' });
  });

  it('removes a guest who does not reconnect in time', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    await promoteToGuest(host, viewer, streamId);
    await viewer.leaveRoom();

    advanceClock(RECONNECT_TIMEOUT_MS);
    await runJob('endOverdueStreams');

    expect(await host.api.getLiveStream(streamId)).toMatchObject({ status: 'live', guestIds: [] });
  });
});

describe('the host', () => {
  const postComment = ({ viewer, streamId }) =>
    viewer.realtime.sendEvent(liveClientEvents.comment, { id: randomUUID(), streamId, text: 'Hi' });

  it('sees who is watching now', async () => {
    const { streamId, host, viewer } = await startWithViewer();

    await (await enterRoom(streamId)).leaveRoom();

    expect((await host.api.listLiveViewers(streamId)).items).toMatchObject([{ user: { id: viewer.id } }]);
  });

  it('mutes a viewer, also across a new join', async () => {
    const { streamId, host, viewer } = await startWithViewer();

    await host.api.muteLiveViewer(streamId, viewer.id);

    await viewer.leaveRoom();
    await expect(postComment({ streamId, viewer: await enterRoom(streamId, viewer) })).rejects.toMatchObject({
      code: 'viewer_muted',
    });
  });

  it('unmutes a viewer', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    await host.api.muteLiveViewer(streamId, viewer.id);

    await host.api.unmuteLiveViewer(streamId, viewer.id);

    await postComment({ streamId, viewer });
    expect((await host.api.getLiveStream(streamId)).comments).toBe(1);
  });

  it('removes a viewer, who cannot come back', async () => {
    const { streamId, host, viewer } = await startWithViewer();
    const closeEvents = recordEvents(viewer.realtime, roomServerEvents.close);

    await host.api.banLiveViewer(streamId, viewer.id);

    await expect.poll(() => closeEvents).toEqual([{ roomId: streamId, reason: 'removed' }]);
    await expect(enterRoom(streamId, viewer)).rejects.toMatchObject({ code: 'not_found' });
  });
});
