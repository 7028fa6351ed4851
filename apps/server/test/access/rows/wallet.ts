import { randomUUID } from 'node:crypto';
import { creatorFundRoutes } from '@short-video/contract/creator-fund';
import { giftRoutes } from '@short-video/contract/gifts';
import { payoutRoutes } from '@short-video/contract/payouts';
import { subscriptionRoutes } from '@short-video/contract/subscriptions';
import { walletRoutes } from '@short-video/contract/wallet';
import { insertSubscription } from '../../factories/subscriptions';
import { buyCoins, sendGift } from '../../factories/wallet';
import type { AccessRequest, AccessRow } from '../access-row';

/** For a route whose response does not depend on the owner. */
const expectStatus = (status: number, request: AccessRequest = {}) => ({
  createRequest: () => request,
  unrelated: status,
  blocked: status,
});

async function requestRepeatOfOwnerPurchase({ owner }) {
  const body = { id: randomUUID(), packCoins: 100 };
  await owner.api.createCoinPurchase(body);
  return { body };
}

async function sendGiftToOwner({ owner, caller }) {
  await buyCoins(caller);
  await sendGift(caller, owner);
  return {};
}

async function requestGiftToOwner({ owner, caller }) {
  await buyCoins(caller);
  return { body: { id: randomUUID(), giftId: 'rose', toId: owner.id } };
}

const subscribeMutually =
  (body?: object) =>
  async ({ owner, caller }) => {
    await Promise.all([insertSubscription(caller, owner), insertSubscription(owner, caller)]);
    return { params: { id: owner.id }, body };
  };

const id = randomUUID();

export const rows: AccessRow[] = [
  { route: walletRoutes.getWallet, ...expectStatus(200) },
  { route: walletRoutes.updateCreatorSettings, ...expectStatus(200, { body: { giftsOn: false } }) },
  { route: walletRoutes.listWalletEntries, createRequest: sendGiftToOwner, unrelated: 200, blocked: 200 },
  { route: walletRoutes.createCoinPurchase, createRequest: requestRepeatOfOwnerPurchase, unrelated: 409, blocked: 409 },
  { route: walletRoutes.listCoinPurchases, ...expectStatus(200) },
  {
    route: walletRoutes.receivePaymentCallback,
    ...expectStatus(401, { body: { purchaseId: id, status: 'paid', providerRef: 'ref_1' } }),
  },

  { route: giftRoutes.listGifts, ...expectStatus(200) },
  { route: giftRoutes.sendGift, createRequest: requestGiftToOwner, unrelated: 200, blocked: 404 },

  { route: subscriptionRoutes.getSubscriptionOffer, createRequest: subscribeMutually(), unrelated: 200, blocked: 404 },
  {
    route: subscriptionRoutes.subscribeToCreator,
    createRequest: subscribeMutually({ priceCoins: 2 }),
    unrelated: 204,
    blocked: 404,
  },
  { route: subscriptionRoutes.cancelSubscription, createRequest: subscribeMutually(), unrelated: 204, blocked: 204 },
  { route: subscriptionRoutes.listSubscriptions, createRequest: subscribeMutually(), unrelated: 200, blocked: 200 },
  { route: subscriptionRoutes.listSubscribers, createRequest: subscribeMutually(), unrelated: 200, blocked: 200 },

  { route: payoutRoutes.requestPayout, ...expectStatus(402, { body: { id, coins: 1000, payeeDetails: 'IBAN' } }) },
  { route: payoutRoutes.listPayouts, ...expectStatus(200) },
  { route: payoutRoutes.listStaffPayouts, ...expectStatus(403) },
  { route: payoutRoutes.decidePayout, ...expectStatus(403, { params: { id }, body: { status: 'paid' } }) },

  { route: creatorFundRoutes.getCreatorFund, ...expectStatus(200) },
  { route: creatorFundRoutes.joinCreatorFund, ...expectStatus(204) },
  { route: creatorFundRoutes.leaveCreatorFund, ...expectStatus(204) },
  { route: creatorFundRoutes.listFundPools, ...expectStatus(403) },
  {
    route: creatorFundRoutes.setFundPool,
    ...expectStatus(403, { params: { month: '2999-01' }, body: { poolCoins: 1 } }),
  },
];
