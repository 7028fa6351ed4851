import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { LedgerAccount, TransferKind } from '../../infra/database/schema.generated';

type WalletAccount = 'coins' | 'earnings' | 'debt';

/** `coins` is positive for the account that receives. */
export type LedgerEntry =
  | { account: WalletAccount; userId: string; coins: number }
  | { account: Exclude<LedgerAccount, WalletAccount>; coins: number };

export interface Transfer {
  kind: TransferKind;
  /** The cause of the transfer. The database accepts one transfer for each `kind` and `referenceId`. */
  referenceId: string;
  entries: LedgerEntry[];
}

export async function insertTransfer(
  { db, clock }: QueryContext,
  { kind, referenceId, entries }: Transfer,
): Promise<void> {
  await sql`
    with transfer as (
      insert into ledger_transfers (kind, reference_id, created_at)
      values (${kind}, ${referenceId}, ${clock.now()})
      returning id, created_at
    )
    insert into ledger_entries (transfer_id, account, wallet_id, coins, created_at)
    select transfer.id, entry.account, (select id from wallets where user_id = entry."userId"), entry.coins, created_at
    from transfer,
      json_to_recordset(${JSON.stringify(entries)}) as entry (account ledger_account, "userId" uuid, coins bigint)
  `.execute(db);
}

export function listUnbalancedTransfers({ db }: QueryContext): Promise<{ transferId: string; entrySum: number }[]> {
  return db
    .selectFrom('ledgerEntries')
    .select(['transferId', sql<number>`sum(coins)`.as('entrySum')])
    .groupBy('transferId')
    .having(sql`sum(coins)`, '<>', 0)
    .execute();
}

interface BalanceMismatch {
  walletId: string;
  account: WalletAccount;
  balance: number;
  entrySum: number;
}

/** One statement reads one snapshot, so concurrent transfers cause no false result. */
export async function listBalanceMismatches({ db }: QueryContext): Promise<BalanceMismatch[]> {
  const { rows } = await sql<BalanceMismatch>`
    with balances as (
      select id as wallet_id, account::ledger_account, balance
      from wallets,
        lateral (values ('coins', coin_balance), ('earnings', earned_coins), ('debt', -debt_coins)) as stored (account, balance)
    ), entry_sums as (
      select wallet_id, account, sum(coins) as entry_sum from ledger_entries group by wallet_id, account
    )
    select wallet_id, account, balance, coalesce(entry_sum, 0) as entry_sum
    from balances left join entry_sums using (wallet_id, account)
    where balance <> coalesce(entry_sum, 0)
  `.execute(db);
  return rows;
}
