create type subscription_status as enum ('active', 'cancelled', 'expired');

create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  subscriber_id uuid not null references users on delete cascade,
  creator_id uuid not null references users on delete cascade,
  status subscription_status not null,
  -- The price that the subscriber agreed to. Every renewal charges it.
  price_coins integer not null check (price_coins > 0 and price_coins % 2 = 0),
  -- Access ends here, whatever the status.
  renews_at timestamptz not null,
  unique (subscriber_id, creator_id),
  check (subscriber_id <> creator_id)
);
create index on subscriptions (creator_id, renews_at);
create index on subscriptions (renews_at) where status <> 'expired';
