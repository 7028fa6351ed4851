create type purchase_status as enum ('pending', 'paid', 'failed', 'refunded');
create type payout_status as enum ('requested', 'paid', 'rejected');

-- Every amount is in minor units of its currency.
create table coin_purchases (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  request_hash text not null,
  pack_coins integer not null check (pack_coins > 0),
  amount bigint not null check (amount > 0),
  currency text not null,
  status purchase_status not null,
  provider_ref text,
  created_at timestamptz not null
);
create index on coin_purchases (user_id, created_at, id);

create table payouts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  request_hash text not null,
  coins integer not null check (coins > 0),
  amount bigint not null check (amount >= 0),
  currency text not null,
  payee_details text not null,
  status payout_status not null,
  note text not null default '',
  created_at timestamptz not null,
  decided_at timestamptz,
  check ((status = 'requested') = (decided_at is null))
);
create index on payouts (user_id, created_at, id);
create index on payouts (status, created_at, id);

create table creator_settings (
  user_id uuid primary key references users on delete cascade,
  gifts_on boolean not null default true,
  -- Null while the user offers no subscription.
  subscription_price_coins integer check (subscription_price_coins > 0 and subscription_price_coins % 2 = 0),
  fund_enrolled_at timestamptz
);
create index on creator_settings (fund_enrolled_at) where fund_enrolled_at is not null;

create function insert_creator_settings() returns trigger language plpgsql as $$
begin
  insert into creator_settings (user_id) values (new.id);
  return null;
end $$;
create trigger insert_creator_settings after insert on users for each row execute function insert_creator_settings();

create table fund_pools (
  id uuid primary key default gen_random_uuid(),
  -- The first instant of a UTC month.
  starts_at timestamptz not null unique,
  pool_coins integer not null check (pool_coins >= 0),
  distributed_coins integer not null default 0 check (distributed_coins between 0 and pool_coins),
  recipient_count integer not null default 0,
  distributed_at timestamptz
);
