create type ledger_account as enum (
  -- Each wallet has these three.
  'coins', 'earnings', 'debt',
  -- The operator's accounts have no stored balance, so that transfers do not queue on one row.
  'sales', 'fees', 'fund', 'payouts_requested', 'payouts_paid'
);
create type transfer_kind as enum (
  'purchase', 'refund', 'gift', 'subscription', 'fund', 'payout_request', 'payout_payment', 'payout_rejection'
);

-- A wallet has its own id, so that its entries outlive the purge of its user with no link to the person.
create table wallets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  coin_balance bigint not null default 0 constraint coin_balance_not_negative check (coin_balance >= 0),
  earned_coins bigint not null default 0 constraint earned_coins_not_negative check (earned_coins >= 0),
  -- The negated sum of the account 'debt'.
  debt_coins bigint not null default 0 check (debt_coins >= 0),
  check (coin_balance = 0 or debt_coins = 0)
) with (fillfactor = 80);

create table ledger_transfers (
  id uuid primary key default gen_random_uuid(),
  kind transfer_kind not null,
  -- The purchase, gift, payout or fund pool. It has no foreign key, because a purge deletes those rows.
  reference_id uuid not null,
  created_at timestamptz not null,
  constraint transfer_is_unique unique (kind, reference_id)
);

create table ledger_entries (
  id uuid primary key default gen_random_uuid(),
  transfer_id uuid not null references ledger_transfers,
  account ledger_account not null,
  wallet_id uuid references wallets,
  coins bigint not null check (coins <> 0),
  created_at timestamptz not null,
  check ((wallet_id is not null) = (account in ('coins', 'earnings', 'debt')))
);
create index on ledger_entries (transfer_id);
create index on ledger_entries (wallet_id, created_at, id) where wallet_id is not null;

create function insert_wallet() returns trigger language plpgsql as $$
begin
  insert into wallets (user_id) values (new.id);
  return null;
end $$;
create trigger insert_wallet after insert on users for each row execute function insert_wallet();

-- One statement inserts all entries of a transfer.
create function apply_ledger_entries() returns trigger language plpgsql as $$
declare
  delta record;
begin
  if exists (select from new_entries group by transfer_id having sum(coins) <> 0) then
    raise check_violation using message = 'the entries of a transfer must sum to zero';
  end if;

  -- Updating in id order prevents a deadlock between users who pay each other concurrently.
  for delta in
    select wallet_id,
      coalesce(sum(coins) filter (where account = 'coins'), 0) as coins,
      coalesce(sum(coins) filter (where account = 'earnings'), 0) as earnings,
      coalesce(sum(coins) filter (where account = 'debt'), 0) as debt
    from new_entries where wallet_id is not null group by wallet_id order by wallet_id
  loop
    update wallets set
      coin_balance = coin_balance + delta.coins,
      earned_coins = earned_coins + delta.earnings,
      debt_coins = debt_coins - delta.debt
    where id = delta.wallet_id;
  end loop;
  return null;
end $$;
create trigger apply_ledger_entries after insert on ledger_entries referencing new table as new_entries
for each statement execute function apply_ledger_entries();

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise restrict_violation using message = format('%s on table=%s is forbidden: the ledger is append-only', tg_op, tg_table_name);
end $$;
create trigger reject_change before update or delete or truncate on ledger_transfers
for each statement execute function reject_ledger_change();
create trigger reject_change before update or delete or truncate on ledger_entries
for each statement execute function reject_ledger_change();
-- Only the triggers above create a wallet or change a balance.
create trigger reject_change before insert or delete or update of coin_balance, earned_coins, debt_coins on wallets
for each statement when (pg_trigger_depth() = 0) execute function reject_ledger_change();
