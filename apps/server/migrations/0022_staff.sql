create table blocked_terms (
  id uuid primary key,
  -- Normalized words, separated by one space.
  term text not null unique,
  first_word text not null generated always as (split_part(term, ' ', 1)) stored,
  -- As staff typed it.
  display_term text not null,
  created_at timestamptz not null
);
create index on blocked_terms (first_word);
create index on blocked_terms (created_at, id);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  -- Orders the entries of one transaction, whose times can be equal.
  sequence bigint generated always as identity,
  actor_id uuid references users on delete set null,
  action text not null,
  user_id uuid references users on delete set null,
  target_id uuid,
  detail text not null default '',
  created_at timestamptz not null
);
create index on audit_entries (sequence, id);
create index on audit_entries (action, sequence, id);
create index on audit_entries (actor_id, sequence, id);
create index on audit_entries (user_id, sequence, id);

-- detail is free text that can name the affected user, so it goes when that user is purged.
create function anonymize_audit_entry() returns trigger language plpgsql as $$
begin
  new.target_id := null;
  new.detail := '';
  return new;
end $$;
create trigger anonymize_audit_entry before update of user_id on audit_entries
for each row when (new.user_id is null) execute function anonymize_audit_entry();

create index on users (created_at, id);
create index on users (created_at, id) where suspended_at is not null;
create index on users (created_at, id) where role in ('moderator', 'admin');

-- Rows inserted per UTC day, for the console's overview. A later deletion does not change the history.
create table daily_insert_counts (
  date date not null,
  table_name text not null,
  -- Spreads connections over several rows, so that concurrent inserts do not wait for one row lock.
  shard integer not null default pg_backend_pid() % 16,
  row_count integer not null,
  primary key (date, table_name, shard)
) with (fillfactor = 50);

create function update_daily_insert_counts() returns trigger language plpgsql as $$
begin
  insert into daily_insert_counts (date, table_name, row_count)
  select get_utc_date(created_at), tg_table_name, count(*) from inserted_rows group by 1
  on conflict (date, table_name, shard)
  do update set row_count = daily_insert_counts.row_count + excluded.row_count;
  return null;
end $$;
create trigger update_daily_insert_counts after insert on users referencing new table as inserted_rows
for each statement execute function update_daily_insert_counts();
create trigger update_daily_insert_counts after insert on videos referencing new table as inserted_rows
for each statement execute function update_daily_insert_counts();
create trigger update_daily_insert_counts after insert on reports referencing new table as inserted_rows
for each statement execute function update_daily_insert_counts();
