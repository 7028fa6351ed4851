import { randomUUID } from 'node:crypto';
import { roomClientEvents } from '@short-video/contract/rooms';
import { describe, expect, it } from 'vitest';
import { FAKE_SDP } from '../../dev/fakes/fake-sfu-client';
import { startJanus } from '../../dev/webrtc/media-servers';
import { createLiveStream, promoteToGuest } from '../factories/live';
import { createUser } from '../factories/users';
import { enterRoom } from '../room-driver';
import {
  expectMediaFrom,
  janusServers,
  joinInBrowser,
  moveToSecondServer,
  publishInBrowser,
  publishVideo,
  setUpMediaServers,
} from './harness';
import { getJanusState } from './janus-state';

setUpMediaServers();

async function startBroadcast() {
  const host = await createUser();
  const stream = await createLiveStream({ host });
  return { host, stream, hostPhone: await publishInBrowser(host, stream.id) };
}

it('shows a host and 4 guests to a viewer, and the guests to the host', async () => {
  const { host, stream, hostPhone } = await startBroadcast();
  const viewerPhone = await joinInBrowser(await createUser(), stream.id);
  const guests = await Promise.all([createUser(), createUser(), createUser(), createUser()]);

  for (const guest of guests) {
    const guestPhone = await joinInBrowser(guest, stream.id);
    await expect.poll(guestPhone.listStates).toContain('connected');
    await promoteToGuest(host, guest, stream.id);
    await publishVideo(guestPhone);
  }

  await expectMediaFrom(viewerPhone, [host, ...guests]);
  await expectMediaFrom(hostPhone, guests);
});

it('stops the media of a blocked viewer on another API server, although their client ignores the server', async () => {
  const { host, stream } = await startBroadcast();
  const viewer = moveToSecondServer(await createUser());
  const witnessPhone = await joinInBrowser(await createUser(), stream.id);
  await expectMediaFrom(witnessPhone, [host]);
  const viewerPhone = await joinInBrowser(viewer, stream.id, { isUncooperative: true });
  await expectMediaFrom(viewerPhone, [host]);

  await host.api.blockUser(viewer.id);

  const listOpenReceptions = async () =>
    (await viewerPhone.listReceptions()).filter(({ dtlsState }) => dtlsState === 'connected');
  await expect.poll(listOpenReceptions).toEqual([]);
  expect(await witnessPhone.listReceptions()).toMatchObject([{ dtlsState: 'connected' }]);
});

it('gives a viewer with packet loss a smaller simulcast layer', async () => {
  const host = await createUser();
  const stream = await createLiveStream({ host });
  await (await joinInBrowser(host, stream.id)).publishMedia({ width: 544, height: 960, frameRate: 5 });
  const viewerPhone = await joinInBrowser(await createUser(), stream.id);
  const getFrameWidth = async () => (await viewerPhone.listReceptions())[0]?.frameWidth;
  await expect.poll(getFrameWidth).toBeGreaterThan(544 / 4);

  await viewerPhone.simulatePacketLoss();

  await expect.poll(getFrameWidth).toBe(544 / 4);
});

it('restores a stream after Janus restarts', async () => {
  const { host, stream } = await startBroadcast();
  const viewerPhone = await joinInBrowser(await createUser(), stream.id);
  await expectMediaFrom(viewerPhone, [host]);
  await Promise.all(janusServers.map((janus) => janus.stopJanus()));
  await expectMediaFrom(viewerPhone, []);

  for (const [index, { port }] of janusServers.entries()) janusServers[index] = await startJanus({ port });

  await expectMediaFrom(viewerPhone, [host]);
});

describe('a battle', () => {
  async function startBattle() {
    const sides = [await startBroadcast(), await startBroadcast()];
    const viewerPhones = [
      await joinInBrowser(await createUser(), sides[0].stream.id),
      await joinInBrowser(moveToSecondServer(await createUser()), sides[1].stream.id),
    ];
    const battle = await sides[0].host.api.inviteToBattle({ id: randomUUID(), opponentStreamId: sides[1].stream.id });
    await sides[1].host.api.acceptBattle(battle.id);
    return { battle, hosts: sides.map((side) => side.host), viewerPhones };
  }

  it('shows both hosts to a viewer on each side, across two Janus servers', async () => {
    const { hosts, viewerPhones } = await startBattle();

    for (const viewerPhone of viewerPhones) await expectMediaFrom(viewerPhone, hosts);
    for (const janus of janusServers) expect((await getJanusState(janus)).roomIds).toHaveLength(1);
  });

  it('leaves each viewer with their own host when it ends', async () => {
    const { battle, hosts, viewerPhones } = await startBattle();
    await expectMediaFrom(viewerPhones[0], hosts);

    await hosts[0].api.endBattle(battle.id);

    await expectMediaFrom(viewerPhones[0], [hosts[0]]);
    await expectMediaFrom(viewerPhones[1], [hosts[1]]);
  });
});

describe('an SDP document without ICE credentials and a fingerprint', () => {
  it('is rejected as an offer, and the host can then publish', async () => {
    const host = await createUser();
    const stream = await createLiveStream({ host });
    const participant = await enterRoom(stream.id, host);

    await expect(participant.publishFeed()).rejects.toMatchObject({ code: 'sdp_rejected' });

    await publishInBrowser(host, stream.id);
    await expectMediaFrom(await joinInBrowser(await createUser(), stream.id), [host]);
  });

  it('is rejected as an answer, and another viewer can then watch', async () => {
    const { host, stream } = await startBroadcast();
    await expectMediaFrom(await joinInBrowser(await createUser(), stream.id), [host]);
    const { realtime, feeds } = await enterRoom(stream.id);
    const subscription = { roomId: stream.id, feedId: feeds[0].id };
    await realtime.sendEvent(roomClientEvents.subscribe, subscription);

    const answer = realtime.sendEvent(roomClientEvents.answer, { ...subscription, answerSdp: FAKE_SDP });

    await expect(answer).rejects.toMatchObject({ code: 'sdp_rejected' });
    await expectMediaFrom(await joinInBrowser(await createUser(), stream.id), [host]);
  });
});
