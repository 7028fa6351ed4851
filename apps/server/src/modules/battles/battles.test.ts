import { randomUUID } from 'node:crypto';
import { BATTLE_INVITATION_LIFETIME_SEC, battleUpdateEvent } from '@short-video/contract/battles';
import { roomServerEvents } from '@short-video/contract/rooms';
import { describe, expect, it } from 'vitest';
import { recordEvents } from '../../../test/factories/messaging';
import { advanceClock, runJob } from '../../../test/factories/server-state';
import { insertBlock } from '../../../test/factories/users';
import { createUserWithCoins, sendGift } from '../../../test/factories/wallet';
import { enterRoom, startBroadcast } from '../../../test/room-driver';
import { setUpTestServer } from '../../../test/test-server';

// Without a worker, no delayed job of an earlier test ends a stream after a test has advanced the clock.
setUpTestServer({ environment: { PROCESS_ROLES: 'api' } });

const BATTLE_DURATION_MS = 300_000;

function inviteHost(side, opponentSide) {
  return side.host.api.inviteToBattle({ id: randomUUID(), opponentStreamId: opponentSide.streamId });
}

async function createInvitation() {
  const [sideA, sideB] = await Promise.all([startBroadcast(), startBroadcast()]);
  return { sideA, sideB, battleId: (await inviteHost(sideA, sideB)).id };
}

/** `viewer` watches side A, and `expectUpdate` waits until they have received a state with the given fields. */
async function startBattle() {
  const { sideA, sideB, battleId } = await createInvitation();
  const viewer = await enterRoom(sideA.streamId, await createUserWithCoins());
  const updates = recordEvents(viewer.realtime, battleUpdateEvent);
  await sideB.host.api.acceptBattle(battleId);
  await expect.poll(() => updates).toHaveLength(1);
  const giftSide = (side, giftId) => sendGift(viewer, side.host, { streamId: side.streamId, giftId });
  const expectUpdate = (fields) => expect.poll(() => updates).toContainEqual(expect.objectContaining(fields));
  return { sideA, sideB, battleId, viewer, giftSide, expectUpdate };
}

describe('an invitation', () => {
  it('reaches the other host', async () => {
    const [sideA, sideB] = await Promise.all([startBroadcast(), startBroadcast()]);
    const updates = recordEvents(sideB.host.realtime, battleUpdateEvent);

    const { id } = await inviteHost(sideA, sideB);

    await expect.poll(() => updates).toMatchObject([{ id, status: 'invited' }]);
  });

  it('cannot be accepted by its sender', async () => {
    const { sideA, battleId } = await createInvitation();

    await expect(sideA.host.api.acceptBattle(battleId)).rejects.toMatchObject({ code: 'battle_unavailable' });
  });

  it('cannot be accepted after it has expired', async () => {
    const { sideB, battleId } = await createInvitation();

    advanceClock(BATTLE_INVITATION_LIFETIME_SEC * 1000);

    await expect(sideB.host.api.acceptBattle(battleId)).rejects.toMatchObject({ code: 'battle_unavailable' });
  });

  it('is refused for a host who has another', async () => {
    const [{ sideB }, thirdSide] = await Promise.all([createInvitation(), startBroadcast()]);

    await expect(inviteHost(thirdSide, sideB)).rejects.toMatchObject({ code: 'battle_unavailable' });
  });

  it('can be repeated after it was declined', async () => {
    const { sideA, sideB, battleId } = await createInvitation();
    await sideB.host.api.endBattle(battleId);

    expect(await inviteHost(sideA, sideB)).toMatchObject({ status: 'invited' });
  });

  it('is refused from a stream for followers', async () => {
    const [sideA, sideB] = await Promise.all([startBroadcast({ audience: 'followers' }), startBroadcast()]);

    await expect(inviteHost(sideA, sideB)).rejects.toMatchObject({ code: 'battle_unavailable' });
  });
});

describe('a battle', () => {
  it("offers the other host's feed to a viewer", async () => {
    const { sideB, viewer } = await startBattle();

    expect(await viewer.subscribeToFeed(sideB.feedId)).toMatchObject({ user: { id: sideB.host.id } });
  });

  it('does not offer it to a viewer whom the other host blocks', async () => {
    const { sideB, viewer } = await startBattle();
    await insertBlock(sideB.host, viewer);

    await expect(viewer.subscribeToFeed(sideB.feedId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it("withdraws the other host's feed when it ends", async () => {
    const { sideA, sideB, battleId, viewer } = await startBattle();
    const removals = recordEvents(viewer.realtime, roomServerEvents.feedRemove);

    await sideA.host.api.endBattle(battleId);

    await expect.poll(() => removals).toEqual([{ roomId: sideA.streamId, feedId: sideB.feedId }]);
    await expect(viewer.subscribeToFeed(sideB.feedId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('still scores a gift in its fifth minute', async () => {
    const { sideA, giftSide, expectUpdate } = await startBattle();
    advanceClock(BATTLE_DURATION_MS - 30_000);

    await giftSide(sideA, 'rose');

    await expectUpdate({ status: 'active', scoreA: 2 });
  });

  it('scores the full cost of each gift', async () => {
    const { sideA, sideB, giftSide, expectUpdate } = await startBattle();

    await Promise.all([giftSide(sideA, 'coffee'), giftSide(sideB, 'heart'), giftSide(sideB, 'rose')]);

    await expectUpdate({ status: 'active', scoreA: 50, scoreB: 12 });
  });

  it.each([
    { giftIds: ['heart', 'rose'], winner: 'A' },
    { giftIds: ['rose', 'heart'], winner: 'B' },
    { giftIds: ['rose', 'rose'], winner: 'tie' },
  ])('ends after 5 minutes with winner=$winner', async ({ giftIds, winner }) => {
    const { sideA, sideB, giftSide, expectUpdate } = await startBattle();
    await Promise.all([giftSide(sideA, giftIds[0]), giftSide(sideB, giftIds[1])]);

    advanceClock(BATTLE_DURATION_MS);
    await runJob('endOverdueBattles');

    await expectUpdate({ status: 'ended', winner });
  });

  it('pays a gift after the deadline and does not score it, although the job is late', async () => {
    const { sideA, giftSide } = await startBattle();
    advanceClock(BATTLE_DURATION_MS);

    await giftSide(sideA, 'coffee');

    expect((await sideA.host.api.getWallet()).earnedCoins).toBe(25);
    expect((await sideA.host.api.getLiveStream(sideA.streamId)).battle).toMatchObject({ scoreA: 0, winner: 'tie' });
  });

  it.each([
    { cause: 'a host ends their stream', triggerCause: ({ sideB }) => sideB.host.api.endLiveStream(sideB.streamId) },
    { cause: 'one host blocks the other', triggerCause: ({ sideA, sideB }) => sideB.host.api.blockUser(sideA.host.id) },
  ])('ends at the current score when $cause', async ({ triggerCause }) => {
    const battle = await startBattle();
    await battle.giftSide(battle.sideB, 'rose');

    await triggerCause(battle);

    await battle.expectUpdate({ status: 'ended', scoreB: 2, winner: 'B' });
  });
});
