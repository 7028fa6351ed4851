import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type CreatorSettings, type Wallet, type WalletEntry, walletEvents } from '@short-video/contract/wallet';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { toUserSummary } from '../users/users.mappers';
import { assertEligible, getRestriction } from './eligibility';
import { fetchWalletEntries, getOwnWallet, updateStoredCreatorSettings } from './wallet.repository';

export async function getWallet(context: Context, viewerId: string): Promise<Wallet> {
  const { config, paymentGateway } = context;
  const owner = await getOwnWallet(context, viewerId);
  const restriction = getRestriction(context, owner);
  return {
    userId: viewerId,
    coinBalance: owner.coinBalance,
    earnedCoins: owner.earnedCoins,
    debtCoins: owner.debtCoins,
    giftsOn: owner.giftsOn,
    subscriptionPriceCoins: owner.subscriptionPriceCoins,
    restriction,
    currency: config.PAYMENT_CURRENCY,
    coinPacks: paymentGateway && !restriction ? config.COIN_PACKS : [],
    payoutTerms: { minCoins: config.PAYOUT_MIN_COINS, amountPer1000Coins: config.PAYOUT_AMOUNT_PER_1000_COINS },
  };
}

export async function updateCreatorSettings(
  context: Context,
  { viewerId, body }: { viewerId: string; body: Partial<CreatorSettings> },
): Promise<Wallet> {
  assertEligible(context, await getOwnWallet(context, viewerId), 'changing creator settings');
  await updateStoredCreatorSettings(context, viewerId, body);
  return getWallet(context, viewerId);
}

export async function listWalletEntries(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<WalletEntry>> {
  return mapPage(await fetchWalletEntries(context, viewerId, query), (row) => ({
    ...row,
    counterparty: row.counterparty && toUserSummary(context, row.counterparty),
    createdAt: row.createdAt.toISOString(),
  }));
}

export function emitWalletUpdate(context: Context, userId: string): void {
  emitEvent(context, [getUserChannel(userId)], walletEvents.walletUpdated, {});
}
