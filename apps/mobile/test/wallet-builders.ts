import { randomUUID } from 'node:crypto';
import type { Wallet } from '@short-video/contract/wallet';

export function buildWallet(fields: Partial<Wallet> = {}): Wallet {
  return {
    userId: randomUUID(),
    coinBalance: 100,
    earnedCoins: 0,
    debtCoins: 0,
    giftsOn: true,
    subscriptionPriceCoins: null,
    restriction: null,
    currency: 'USD',
    coinPacks: [
      { packCoins: 100, amount: 129 },
      { packCoins: 500, amount: 599 },
    ],
    payoutTerms: { minCoins: 1000, amountPer1000Coins: 1000 },
    ...fields,
  };
}
