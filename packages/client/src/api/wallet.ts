import { creatorFundRoutes } from '@short-video/contract/creator-fund';
import type { PageQueryInput } from '@short-video/contract/pagination';
import { type NewPayout, type Payout, type PayoutDecision, payoutRoutes } from '@short-video/contract/payouts';
import { type CreatorSettings, type NewCoinPurchase, walletRoutes } from '@short-video/contract/wallet';
import type { SendRequest } from '../send-request';

export function createWalletApi(sendRequest: SendRequest) {
  return {
    getWallet: () => sendRequest(walletRoutes.getWallet, {}),
    updateCreatorSettings: (body: Partial<CreatorSettings>) =>
      sendRequest(walletRoutes.updateCreatorSettings, { body }),
    listWalletEntries: (query: PageQueryInput = {}) => sendRequest(walletRoutes.listWalletEntries, { query }),
    createCoinPurchase: (body: NewCoinPurchase) => sendRequest(walletRoutes.createCoinPurchase, { body }),
    listCoinPurchases: (query: PageQueryInput = {}) => sendRequest(walletRoutes.listCoinPurchases, { query }),

    requestPayout: (body: NewPayout) => sendRequest(payoutRoutes.requestPayout, { body }),
    listPayouts: (query: PageQueryInput = {}) => sendRequest(payoutRoutes.listPayouts, { query }),
    listStaffPayouts: (query: PageQueryInput & { status?: Payout['status'] } = {}) =>
      sendRequest(payoutRoutes.listStaffPayouts, { query }),
    decidePayout: (id: string, body: PayoutDecision) =>
      sendRequest(payoutRoutes.decidePayout, { params: { id }, body }),

    getCreatorFund: () => sendRequest(creatorFundRoutes.getCreatorFund, {}),
    joinCreatorFund: () => sendRequest(creatorFundRoutes.joinCreatorFund, {}),
    leaveCreatorFund: () => sendRequest(creatorFundRoutes.leaveCreatorFund, {}),
    listFundPools: (query: PageQueryInput = {}) => sendRequest(creatorFundRoutes.listFundPools, { query }),
    setFundPool: (month: string, poolCoins: number) =>
      sendRequest(creatorFundRoutes.setFundPool, { params: { month }, body: { poolCoins } }),
  };
}
