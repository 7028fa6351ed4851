import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCallbackRequest } from '../../../dev/fakes/fake-payment-gateway';
import { createTeen, createUser } from '../../../test/factories/users';
import { buyCoins, completeCheckout, postCallback, sendGift, sendSignedCallback } from '../../../test/factories/wallet';
import { server, setUpTestServer } from '../../../test/test-server';
import { addMs, MINUTE_MS } from '../../infra/clock';

setUpTestServer();

async function startPurchase() {
  const buyer = await createUser();
  return { buyer, purchase: await buyer.api.createCoinPurchase({ id: randomUUID(), packCoins: 100 }) };
}

describe('creating a purchase', () => {
  it("charges the server's price, whatever the request says", async () => {
    const buyer = await createUser();

    const purchase = await buyer.api.createCoinPurchase({ id: randomUUID(), packCoins: 100, amount: 1 });

    expect(purchase).toMatchObject({ amount: 129, currency: 'USD', status: 'pending' });
  });

  it('returns the first purchase for a repeated request', async () => {
    const { buyer, purchase } = await startPurchase();

    expect(await buyer.api.createCoinPurchase({ id: purchase.id, packCoins: 100 })).toEqual(purchase);
  });

  it.each([
    { title: 'an unknown pack', account: {}, packCoins: 101, code: 'pack_unknown' },
    { title: 'a teen', account: { ageYears: 15 }, packCoins: 100, code: 'age_restricted' },
    { title: 'an unsupported country', account: { countryCode: 'AQ' }, packCoins: 100, code: 'country_unsupported' },
  ])('refuses $title', async ({ account, packCoins, code }) => {
    const buyer = await createUser(account);

    await expect(buyer.api.createCoinPurchase({ id: randomUUID(), packCoins })).rejects.toMatchObject({ code });
  });

  it('offers a teen no coin packs', async () => {
    const teen = await createTeen();

    expect(await teen.api.getWallet()).toMatchObject({ restriction: 'age', coinPacks: [] });
  });
});

describe('the fake checkout', () => {
  it.each([
    { outcome: 'paid', status: 'paid' },
    { outcome: 'failed', status: 'failed' },
    { outcome: 'timeout', status: 'pending' },
  ])('leaves the purchase $status after the outcome $outcome', async ({ outcome, status }) => {
    const { buyer, purchase } = await startPurchase();

    await completeCheckout(purchase.checkoutUrl, outcome);

    expect((await buyer.api.listCoinPurchases()).items).toMatchObject([{ status }]);
  });

  it('refuses a checkout URL whose amount was changed', async () => {
    const { purchase } = await startPurchase();

    const response = await fetch(purchase.checkoutUrl.replace('amount=129', 'amount=1'));

    expect(response.status).toBe(401);
  });
});

describe('callbacks', () => {
  it.each([
    { statuses: ['paid'], status: 'paid', coinBalance: 100 },
    { statuses: ['paid', 'paid'], status: 'paid', coinBalance: 100 },
    { statuses: ['cancelled'], status: 'failed', coinBalance: 0 },
    { statuses: ['paid', 'failed'], status: 'paid', coinBalance: 100 },
    { statuses: ['failed', 'paid'], status: 'paid', coinBalance: 100 },
    { statuses: ['paid', 'refunded', 'refunded'], status: 'refunded', coinBalance: 0 },
    { statuses: ['paid', 'refunded', 'paid'], status: 'refunded', coinBalance: 0 },
    { statuses: ['refunded', 'paid'], status: 'refunded', coinBalance: 0 },
  ])('ends with status=$status and coinBalance=$coinBalance after $statuses', async ({ statuses, ...expected }) => {
    const { buyer, purchase } = await startPurchase();

    for (const status of statuses) expect((await sendSignedCallback(purchase.id, status)).status).toBe(204);

    expect((await buyer.api.listCoinPurchases()).items).toMatchObject([{ status: expected.status }]);
    expect(await buyer.api.getWallet()).toMatchObject({ coinBalance: expected.coinBalance, debtCoins: 0 });
  });

  it('credits once for concurrent callbacks', async () => {
    const { buyer, purchase } = await startPurchase();

    await Promise.all(Array.from({ length: 8 }, () => sendSignedCallback(purchase.id, 'paid')));

    expect((await buyer.api.getWallet()).coinBalance).toBe(100);
  });

  it.each([
    {
      title: 'no signature',
      createRequest: (config, paid) => ({ ...createCallbackRequest(config, paid), headers: {} }),
    },
    {
      title: 'the signature of another body',
      createRequest: (config, paid) => ({
        ...createCallbackRequest(config, { ...paid, status: 'failed' }),
        body: JSON.stringify(paid),
      }),
    },
    {
      title: 'the signature of another secret',
      createRequest: (config, paid) =>
        createCallbackRequest({ ...config, PAYMENT_WEBHOOK_SECRET: 'A'.repeat(32) }, paid),
    },
    {
      title: 'a timestamp older than 5 minutes',
      createRequest: (config, paid) => createCallbackRequest(config, paid, addMs(new Date(), -6 * MINUTE_MS)),
    },
  ])('refuses a callback with $title', async ({ createRequest }) => {
    const { buyer, purchase } = await startPurchase();
    const paid = { purchaseId: purchase.id, status: 'paid', providerRef: 'ref_1' };

    const response = await postCallback(createRequest(server.context.config, paid));

    expect(await response.json()).toMatchObject({ status: 401, code: 'signature_invalid' });
    expect((await buyer.api.getWallet()).coinBalance).toBe(0);
  });

  it.each([
    { title: 'an unknown purchaseId', purchaseId: randomUUID(), status: 404 },
    { title: 'a malformed purchaseId', purchaseId: 'abc', status: 400 },
  ])('responds with $status to $title', async ({ purchaseId, status }) => {
    expect((await sendSignedCallback(purchaseId, 'paid')).status).toBe(status);
  });
});

describe('a refund after 20 of 100 coins were spent', () => {
  async function createRefundedBuyer() {
    const buyer = await createUser();
    const purchaseId = await buyCoins(buyer, 100);
    await sendGift(buyer, await createUser(), { giftId: 'ice_cream' });
    await sendSignedCallback(purchaseId, 'refunded');
    return buyer;
  }

  it('takes back the remaining coins and records a debt', async () => {
    const buyer = await createRefundedBuyer();

    expect(await buyer.api.getWallet()).toMatchObject({ coinBalance: 0, debtCoins: 20 });
  });

  it('is settled by the next purchase', async () => {
    const buyer = await createRefundedBuyer();

    await buyCoins(buyer, 100);

    expect(await buyer.api.getWallet()).toMatchObject({ coinBalance: 80, debtCoins: 0 });
  });
});
