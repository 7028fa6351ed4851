import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@short-video/contract/errors';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { buyCoins, sendGift, sendSignedCallback } from '../../../test/factories/wallet';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS } from '../../infra/clock';
import { verifyLedger } from './ledger.service';

setUpTestServer({ environment: { PAYOUT_MIN_COINS: '1' } });

const USER_COUNT = 3;
const PRICE_COINS = 20;
const EXPECTED_REFUSALS = ['insufficient_coins', 'insufficient_earnings', 'self_not_allowed', 'invalid_state'];

async function sendCallbackForEarlierPurchase({ user, choice }, status: string) {
  const response = await sendSignedCallback(user.purchaseIds[choice % user.purchaseIds.length], status);
  expect(response.status).toBe(204);
}

/** `choice` is a random integer from which an operation derives its arguments. */
const operations = {
  buyCoins: async ({ user }) => user.purchaseIds.push(await buyCoins(user, 100)),
  repeatCallback: (params) => sendCallbackForEarlierPurchase(params, 'paid'),
  refundPurchase: (params) => sendCallbackForEarlierPurchase(params, 'refunded'),
  sendGift: ({ user, otherUser, choice }) =>
    sendGift(user, otherUser, { giftId: ['rose', 'heart', 'coffee'][choice % 3] }),
  subscribeToCreator: ({ user, otherUser }) => user.api.subscribeToCreator(otherUser.id, PRICE_COINS),
  renewSubscriptions: () => runJob('renewSubscriptions'),
  requestAndDecidePayout: async ({ user, admin, choice }) => {
    const { id } = await user.api.requestPayout({ id: randomUUID(), coins: 1 + (choice % 15), payeeDetails: 'IBAN' });
    const statuses = [[], ['paid'], ['rejected'], ['paid', 'rejected']][choice % 4];
    await Promise.all(statuses.map((status) => admin.api.decidePayout(id, { status })));
  },
};

const userIndexArbitrary = fc.nat(USER_COUNT - 1);
const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(operations)),
  userIndex: userIndexArbitrary,
  otherUserIndex: userIndexArbitrary,
  choice: fc.nat(59),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 16, maxLength: 24 }), {
  minLength: 3,
  maxLength: 4,
});

async function createParticipant() {
  const user = await createUser();
  await user.api.updateCreatorSettings({ subscriptionPriceCoins: PRICE_COINS });
  return { ...user, purchaseIds: [await buyCoins(user, 100)] };
}

function ignoreExpectedRefusal(error: unknown) {
  if (!hasErrorCode(error, ...EXPECTED_REFUSALS)) throw error;
}

/** Compares the ledger with the purchases and payouts, which are stored independently of it. */
async function getTotals() {
  const { rows } = await sql`select
    (select sum(coins) from ledger_entries) as entry_sum,
    (select count(*) from wallets where least(coin_balance, earned_coins, debt_coins) < 0) as negative_wallet_count,
    (select coalesce(sum(pack_coins), 0) from coin_purchases where status = 'paid')
      - (select sum(coin_balance + earned_coins - debt_coins) from wallets)
      - (select coalesce(sum(coins), 0) from ledger_entries where account = 'fees')
      - (select coalesce(sum(coins), 0) from payouts where status <> 'rejected') as unaccounted_coins
  `.execute(server.context.db);
  return rows[0];
}

it('creates and loses no coin under concurrent purchases, gifts, refunds, renewals and payouts', async () => {
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const users = await Promise.all(Array.from({ length: USER_COUNT }, createParticipant));
    for (const batch of batches) {
      advanceClock(30 * DAY_MS);
      const admin = await createUser({ role: 'admin' });

      await Promise.all(
        batch.map(({ name, userIndex, otherUserIndex, choice }) =>
          operations[name]({ user: users[userIndex], otherUser: users[otherUserIndex], admin, choice }).catch(
            ignoreExpectedRefusal,
          ),
        ),
      );

      expect(await verifyLedger(server.context)).toEqual([]);
      expect(await getTotals()).toEqual({ entrySum: 0, negativeWalletCount: 0, unaccountedCoins: 0 });
    }
  });

  // A violation stays in the shared database, so shrinking could not isolate it.
  await fc.assert(property, { seed: 7, numRuns: 8, endOnFailure: true });
  // The property would also hold if every operation were refused.
  for (const kind of ['refund', 'gift', 'subscription', 'payout_payment', 'payout_rejection']) {
    expect(await countRows('ledgerTransfers', { kind }), `kind=${kind}`).toBeGreaterThan(0);
  }
});
