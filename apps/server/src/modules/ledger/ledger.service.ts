import { ApiError } from '@short-video/contract/errors';
import { isConstraintViolation, type QueryContext } from '../../infra/database/database';
import {
  insertTransfer,
  type LedgerEntry,
  listBalanceMismatches,
  listUnbalancedTransfers,
  type Transfer,
} from './ledger.repository';

/**
 * The only function that moves coins. The database updates the balances, and refuses entries that do not sum to
 * zero or that overdraw a wallet. The wallets stay locked until the transaction ends, so call it late.
 */
export async function createTransfer(transaction: QueryContext, transfer: Transfer): Promise<void> {
  const label = `transfer kind=${transfer.kind} referenceId=${transfer.referenceId}`;
  try {
    await insertTransfer(transaction, { ...transfer, entries: transfer.entries.filter(({ coins }) => coins !== 0) });
  } catch (error) {
    if (isConstraintViolation(error, 'coin_balance_not_negative')) {
      throw new ApiError('insufficient_coins', `${label} exceeds coinBalance`);
    }
    if (isConstraintViolation(error, 'earned_coins_not_negative')) {
      throw new ApiError('insufficient_earnings', `${label} exceeds earnedCoins`);
    }
    if (isConstraintViolation(error, 'transfer_is_unique')) throw new ApiError('id_conflict', `${label} exists`);
    throw error;
  }
}

/** The entries of a gift or a subscription: the recipient earns half of `coins`, and the operator keeps half. */
export function splitPayment(payment: { fromId: string; toId: string; coins: number }): LedgerEntry[] {
  const { fromId, toId, coins } = payment;
  return [
    { account: 'coins', userId: fromId, coins: -coins },
    { account: 'earnings', userId: toId, coins: coins / 2 },
    { account: 'fees', coins: coins / 2 },
  ];
}

/** Recomputes every transfer and balance from the entries. Returns one line for each discrepancy. */
export async function verifyLedger(context: QueryContext): Promise<string[]> {
  const transfers = await listUnbalancedTransfers(context);
  const balances = await listBalanceMismatches(context);
  return [
    ...transfers.map(({ transferId, entrySum }) => `transferId=${transferId} has entrySum=${entrySum}, expected 0`),
    ...balances.map(
      ({ walletId, account, balance, entrySum }) =>
        `walletId=${walletId} account=${account} has balance=${balance}, expected entrySum=${entrySum}`,
    ),
  ];
}
