import { creatorFundRoutes } from '@short-video/contract/creator-fund';
import { payoutRoutes } from '@short-video/contract/payouts';
import { walletRoutes } from '@short-video/contract/wallet';
import { handleRoute } from '../../infra/http/route-handler';
import { getCreatorFund, joinCreatorFund, leaveCreatorFund, listFundPools, setFundPool } from './creator-fund.service';
import { decidePayout, listPayouts, listStaffPayouts, requestPayout } from './payouts.service';
import { createCoinPurchase, listCoinPurchases } from './purchases.service';
import { getWallet, listWalletEntries, updateCreatorSettings } from './wallet.service';

export const walletHandlers = [
  handleRoute(walletRoutes.getWallet, (context, { viewerId }) => getWallet(context, viewerId)),
  handleRoute(walletRoutes.updateCreatorSettings, updateCreatorSettings),
  handleRoute(walletRoutes.listWalletEntries, listWalletEntries),
  handleRoute(walletRoutes.createCoinPurchase, createCoinPurchase),
  handleRoute(walletRoutes.listCoinPurchases, listCoinPurchases),

  handleRoute(payoutRoutes.requestPayout, requestPayout),
  handleRoute(payoutRoutes.listPayouts, listPayouts),
  handleRoute(payoutRoutes.listStaffPayouts, (context, { query }) => listStaffPayouts(context, query)),
  handleRoute(payoutRoutes.decidePayout, (context, { viewerId, params, body }) =>
    decidePayout(context, { viewerId, payoutId: params.id, body }),
  ),

  handleRoute(creatorFundRoutes.getCreatorFund, (context, { viewerId }) => getCreatorFund(context, viewerId)),
  handleRoute(creatorFundRoutes.joinCreatorFund, (context, { viewerId }) => joinCreatorFund(context, viewerId)),
  handleRoute(creatorFundRoutes.leaveCreatorFund, (context, { viewerId }) => leaveCreatorFund(context, viewerId)),
  handleRoute(creatorFundRoutes.listFundPools, (context, { query }) => listFundPools(context, query)),
  handleRoute(creatorFundRoutes.setFundPool, (context, { viewerId, params, body }) =>
    setFundPool(context, { viewerId, ...params, ...body }),
  ),
];
