import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLiveStream } from '../../../test/factories/live';
import { countRows } from '../../../test/factories/server-state';
import { createTeen, createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { createUserWithCoins, sendGift } from '../../../test/factories/wallet';
import { server, setUpTestServer } from '../../../test/test-server';
import { listTopSenders } from './gifts.repository';

setUpTestServer();

const createFanAndCreator = () => Promise.all([createUserWithCoins(100), createUser()]);

it('lists only gifts with an even price', async () => {
  const { items } = await (await createUser()).api.listGifts();

  expect(new Set(items.map((gift) => gift.coinCost % 2))).toEqual(new Set([0]));
});

describe('a gift', () => {
  it('costs the sender its price and earns the recipient half', async () => {
    const [fan, creator] = await createFanAndCreator();

    await sendGift(fan, creator, { giftId: 'ice_cream' });

    expect(await fan.api.getWallet()).toMatchObject({ coinBalance: 80, earnedCoins: 0 });
    expect(await creator.api.getWallet()).toMatchObject({ coinBalance: 0, earnedCoins: 10 });
  });

  it("appears in the recipient's history with its sender", async () => {
    const [fan, creator] = await createFanAndCreator();

    await sendGift(fan, creator, { giftId: 'heart' });

    expect((await creator.api.listWalletEntries()).items).toMatchObject([
      { kind: 'gift', account: 'earnings', coins: 5, giftId: 'heart', counterparty: { id: fan.id } },
    ]);
  });

  it("notifies a video's author", async () => {
    const [fan, creator] = await createFanAndCreator();
    const video = await createPublishedVideo({ author: creator });

    await sendGift(fan, creator, { videoId: video.id });

    expect(await countRows('notifications', { type: 'gift', recipientId: creator.id, videoId: video.id })).toBe(1);
  });

  it('is charged once for repeated requests', async () => {
    const [fan, creator] = await createFanAndCreator();
    const fields = { id: randomUUID(), giftId: 'balloons' };

    const [first, second] = await Promise.all([sendGift(fan, creator, fields), sendGift(fan, creator, fields)]);

    expect(second).toEqual(first);
    expect((await creator.api.getWallet()).earnedCoins).toBe(50);
  });

  it('never spends the same coins twice', async () => {
    const [fan, creator] = await createFanAndCreator();

    await Promise.allSettled(Array.from({ length: 8 }, () => sendGift(fan, creator, { giftId: 'coffee' })));

    expect(await countRows('giftSends', { fromId: fan.id })).toBe(2);
  });
});

describe('refusals', () => {
  it('keeps the balance when the gift costs more', async () => {
    const [fan, creator] = await createFanAndCreator();

    await expect(sendGift(fan, creator, { giftId: 'crown' })).rejects.toMatchObject({ code: 'insufficient_coins' });
    expect((await fan.api.getWallet()).coinBalance).toBe(100);
  });

  it('refuses a gift to oneself', async () => {
    const fan = await createUserWithCoins();

    await expect(sendGift(fan, fan)).rejects.toMatchObject({ code: 'self_not_allowed' });
  });

  it('refuses the id of another gift', async () => {
    const [fan, creator] = await createFanAndCreator();
    const { id } = await sendGift(fan, creator, { giftId: 'rose' });

    await expect(sendGift(fan, creator, { id, giftId: 'heart' })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('refuses a sender in an unsupported country', async () => {
    const [fan, creator] = await Promise.all([createUser({ countryCode: 'AQ' }), createUser()]);

    await expect(sendGift(fan, creator)).rejects.toMatchObject({ code: 'country_unsupported' });
  });

  async function createUserWithGiftsOff() {
    const user = await createUser();
    await user.api.updateCreatorSettings({ giftsOn: false });
    return user;
  }

  it.each([
    { title: 'a teen', createRecipient: createTeen },
    { title: 'an adult in an unsupported country', createRecipient: () => createUser({ countryCode: 'AQ' }) },
    { title: 'an adult who has turned gifts off', createRecipient: createUserWithGiftsOff },
  ])('refuses a gift to $title without naming the cause', async ({ createRecipient }) => {
    const [fan, recipient] = await Promise.all([createUserWithCoins(), createRecipient()]);

    await expect(sendGift(fan, recipient)).rejects.toMatchObject({
      code: 'recipient_unavailable',
      message: `toId=${recipient.id} does not accept gifts`,
    });
  });
});

describe('in a live stream', () => {
  it('ranks the senders by coins', async () => {
    const [firstFan, host] = await createFanAndCreator();
    const secondFan = await createUserWithCoins();
    const { id: streamId } = await createLiveStream({ host });
    await sendGift(firstFan, host, { streamId, giftId: 'heart' });
    await sendGift(secondFan, host, { streamId, giftId: 'heart' });
    await sendGift(secondFan, host, { streamId, giftId: 'rose' });

    expect(await listTopSenders(server.context, { viewerId: host.id, streamId })).toMatchObject([
      { user: { id: secondFan.id }, coins: 12 },
      { user: { id: firstFan.id }, coins: 10 },
    ]);
  });

  it('charges nothing when the sender may not watch the stream', async () => {
    const [fan, host] = await createFanAndCreator();
    const { id: streamId } = await createLiveStream({ host, audience: 'followers' });

    await expect(sendGift(fan, host, { streamId })).rejects.toMatchObject({ code: 'not_found' });
    expect((await fan.api.getWallet()).coinBalance).toBe(100);
  });
});
