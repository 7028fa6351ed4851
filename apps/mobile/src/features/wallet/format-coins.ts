import { formatAmount } from '@short-video/contract/currency';
import { getPayoutAmount } from '@short-video/contract/payouts';
import type { Wallet } from '@short-video/contract/wallet';

/** 12,345. An amount of coins is never abbreviated. */
export function formatCoinCount(coins: number): string {
  return coins.toLocaleString('en');
}

/** 1 coin, 12,345 coins. */
export function formatCoins(coins: number): string {
  return `${formatCoinCount(coins)} ${Math.abs(coins) === 1 ? 'coin' : 'coins'}`;
}

/** What the operator pays for `coins` of earnings, such as $12.34. */
export function formatPayoutValue({ payoutTerms, currency }: Wallet, coins: number): string {
  return formatAmount(getPayoutAmount(coins, payoutTerms.amountPer1000Coins), currency);
}

/** Reads a typed amount with any thousands separator. Returns NaN unless it is a whole number. */
export function parseCoinCount(text: string): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[\s,.'’](?=\d{3}(\D|$))/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
