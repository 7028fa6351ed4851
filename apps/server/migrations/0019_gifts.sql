create table gift_sends (
  id uuid primary key,
  request_hash text not null,
  gift_id text not null,
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  stream_id uuid references live_streams on delete set null,
  coins integer not null check (coins > 0 and coins % 2 = 0),
  created_at timestamptz not null,
  check (from_id <> to_id)
);
create index on gift_sends (from_id);
create index on gift_sends (to_id);
create index on gift_sends (stream_id, from_id) include (coins) where stream_id is not null;
