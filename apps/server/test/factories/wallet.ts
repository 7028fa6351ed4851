import { randomUUID } from 'node:crypto';
import type { NewGiftSend } from '@short-video/contract/gifts';
import { walletRoutes } from '@short-video/contract/wallet';
import { createCallbackRequest, payForCoinPack } from '../../dev/fakes/fake-payment-gateway';
import { createApi } from '../../dev/signed-in-user';
import { server } from '../current-server';
import { createUser } from './users';

export { completeCheckout } from '../../dev/fakes/fake-payment-gateway';

/** A user that arrives over IPC has no `api`. */
const getApi = (user: { sessionToken: string }) => createApi(server.url, user.sessionToken);

/** Returns the purchaseId. */
export function buyCoins(user: { sessionToken: string }, packCoins = 100) {
  return payForCoinPack(getApi(user), packCoins);
}

export async function createUserWithCoins(packCoins = 100) {
  const user = await createUser();
  await buyCoins(user, packCoins);
  return user;
}

export function sendGift(from: { sessionToken: string }, to: { id: string }, fields: Partial<NewGiftSend> = {}) {
  return getApi(from).sendGift({ id: randomUUID(), giftId: 'rose', toId: to.id, ...fields });
}

/** A user with earnedCoins=1000, which is the default minimum of a payout. */
export async function createUserWithEarnings() {
  const [creator, fan] = await Promise.all([createUser(), createUserWithCoins(2500)]);
  await sendGift(fan, creator, { giftId: 'rocket' });
  await sendGift(fan, creator, { giftId: 'rocket' });
  return creator;
}

export function postCallback(request: RequestInit) {
  return fetch(server.url + walletRoutes.receivePaymentCallback.path, request);
}

export function sendSignedCallback(purchaseId: string, status: string) {
  return postCallback(createCallbackRequest(server.context.config, { purchaseId, status, providerRef: 'ref_1' }));
}
