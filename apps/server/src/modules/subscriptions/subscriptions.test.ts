import { describe, expect, it } from 'vitest';
import { advanceClock, runJob } from '../../../test/factories/server-state';
import { createTeen, createUser, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { createUserWithCoins } from '../../../test/factories/wallet';
import { setUpTestServer } from '../../../test/test-server';
import { DAY_MS, MINUTE_MS } from '../../infra/clock';

setUpTestServer();

const PERIOD_MS = 30 * DAY_MS;

async function createCreator(subscriptionPriceCoins: number | null) {
  const creator = await createUser();
  await creator.api.updateCreatorSettings({ subscriptionPriceCoins });
  return creator;
}

/** The fan had 100 coins before subscribing. */
async function createSubscription(priceCoins = 40) {
  const [fan, creator] = await Promise.all([createUserWithCoins(100), createCreator(priceCoins)]);
  await fan.api.subscribeToCreator(creator.id, priceCoins);
  return {
    fan,
    creator,
    getBalance: async () => (await fan.api.getWallet()).coinBalance,
    getSubscription: async () => (await fan.api.getSubscriptionOffer(creator.id)).subscription,
  };
}

async function runRenewalsAfter(durationMs: number) {
  advanceClock(durationMs);
  await runJob('renewSubscriptions');
}

describe('subscribing', () => {
  it('costs the price and earns the creator half', async () => {
    const { creator, getBalance } = await createSubscription(40);

    expect(await getBalance()).toBe(60);
    expect((await creator.api.getWallet()).earnedCoins).toBe(20);
  });

  it("adds the fan to the creator's subscribers", async () => {
    const { fan, creator } = await createSubscription();

    expect((await creator.api.listSubscribers()).items).toMatchObject([{ id: fan.id }]);
  });

  it('charges once for concurrent requests', async () => {
    const [fan, creator] = await Promise.all([createUserWithCoins(100), createCreator(40)]);

    await Promise.all([fan.api.subscribeToCreator(creator.id, 40), fan.api.subscribeToCreator(creator.id, 40)]);

    expect((await fan.api.getWallet()).coinBalance).toBe(60);
  });

  it.each([
    { offeredCoins: 200, requestedCoins: 200, code: 'insufficient_coins' },
    { offeredCoins: 40, requestedCoins: 2, code: 'price_changed' },
    { offeredCoins: null, requestedCoins: 2, code: 'recipient_unavailable' },
  ])('creates no subscription after $code', async ({ offeredCoins, requestedCoins, code }) => {
    const [fan, creator] = await Promise.all([createUserWithCoins(100), createCreator(offeredCoins)]);

    await expect(fan.api.subscribeToCreator(creator.id, requestedCoins)).rejects.toMatchObject({ code });
    expect((await fan.api.listSubscriptions()).items).toEqual([]);
  });

  it('refuses a subscription to oneself', async () => {
    const creator = await createCreator(40);

    await expect(creator.api.subscribeToCreator(creator.id, 40)).rejects.toMatchObject({ code: 'self_not_allowed' });
  });

  it('refuses a fan in an unsupported country', async () => {
    const [fan, creator] = await Promise.all([createUser({ countryCode: 'AQ' }), createCreator(40)]);

    await expect(fan.api.subscribeToCreator(creator.id, 40)).rejects.toMatchObject({ code: 'country_unsupported' });
  });
});

describe('setting a price', () => {
  it.each([0, 41, 10_002])('refuses subscriptionPriceCoins=%i', async (priceCoins) => {
    await expect(createCreator(priceCoins)).rejects.toMatchObject({ code: 'validation_failed' });
  });

  it('refuses a teen', async () => {
    const teen = await createTeen();

    const update = teen.api.updateCreatorSettings({ subscriptionPriceCoins: 40 });

    await expect(update).rejects.toMatchObject({ code: 'age_restricted' });
  });
});

describe('renewal', () => {
  it('charges once when the job runs concurrently', async () => {
    const { getBalance } = await createSubscription(20);

    await Promise.all([runRenewalsAfter(PERIOD_MS), runJob('renewSubscriptions')]);

    expect(await getBalance()).toBe(60);
  });

  it('starts the next period exactly where the last one ends', async () => {
    const { getSubscription } = await createSubscription();
    const { renewsAt } = await getSubscription();

    await runRenewalsAfter(PERIOD_MS - 1.9 * MINUTE_MS);

    expect(Date.parse((await getSubscription()).renewsAt)).toBe(Date.parse(renewsAt) + PERIOD_MS);
  });

  it('charges the agreed price after the creator raises it', async () => {
    const { creator, getBalance } = await createSubscription(20);
    await creator.api.updateCreatorSettings({ subscriptionPriceCoins: 80 });

    await runRenewalsAfter(PERIOD_MS);

    expect(await getBalance()).toBe(60);
  });

  it('expires a subscription that the balance does not cover', async () => {
    const { getBalance, getSubscription } = await createSubscription(60);

    await runRenewalsAfter(PERIOD_MS);

    expect((await getSubscription()).status).toBe('expired');
    expect(await getBalance()).toBe(40);
  });

  it.each([
    { title: 'the fan cancels', endSubscription: ({ fan, creator }) => fan.api.cancelSubscription(creator.id) },
    { title: 'the creator is suspended', endSubscription: ({ creator }) => markSuspended(creator) },
    {
      title: 'the creator turns subscriptions off',
      endSubscription: ({ creator }) => creator.api.updateCreatorSettings({ subscriptionPriceCoins: null }),
    },
  ])('charges nothing after $title', async ({ endSubscription }) => {
    const subscription = await createSubscription(40);
    await endSubscription(subscription);

    await runRenewalsAfter(PERIOD_MS);

    expect(await subscription.getBalance()).toBe(60);
  });
});

describe('a cancelled subscription', () => {
  it.each([
    { dayCount: 29, videoCount: 1 },
    { dayCount: 30, videoCount: 0 },
  ])('shows $videoCount subscriber-only videos after $dayCount days', async ({ dayCount, videoCount }) => {
    const { fan, creator } = await createSubscription();
    await createPublishedVideo({ author: creator, audience: 'subscribers' });
    await fan.api.cancelSubscription(creator.id);

    advanceClock(dayCount * DAY_MS);

    expect((await fan.api.listUserVideos(creator.id)).items).toHaveLength(videoCount);
  });

  it('resumes without a charge during the paid period', async () => {
    const { fan, creator, getBalance, getSubscription } = await createSubscription(40);
    await fan.api.cancelSubscription(creator.id);

    await fan.api.subscribeToCreator(creator.id, 40);

    expect((await getSubscription()).status).toBe('active');
    expect(await getBalance()).toBe(60);
  });
});
