create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (followee_id, created_at, follower_id);
create index on follows (follower_id, created_at, followee_id);

create table follow_requests (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follow_requests (followee_id, created_at, follower_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table user_stats (
  user_id uuid primary key references users on delete cascade,
  follower_count integer not null default 0 check (follower_count >= 0),
  following_count integer not null default 0 check (following_count >= 0),
  like_count bigint not null default 0 check (like_count >= 0)
) with (fillfactor = 80);

create table daily_stats (
  user_id uuid not null references users on delete cascade,
  date date not null,
  views integer not null default 0,
  likes integer not null default 0,
  followers_gained integer not null default 0,
  primary key (user_id, date)
) with (fillfactor = 80);

create function get_utc_date(value timestamptz) returns date
language sql immutable return (value at time zone 'UTC')::date;

create function insert_user_stats() returns trigger language plpgsql as $$
begin
  insert into user_stats (user_id) values (new.id);
  return null;
end $$;
create trigger insert_user_stats after insert on users for each row execute function insert_user_stats();

create function update_follow_counts() returns trigger language plpgsql as $$
declare
  follow follows := coalesce(new, old);
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  -- Locking in id order prevents a deadlock between users who follow each other concurrently.
  perform from user_stats where user_id in (follow.follower_id, follow.followee_id) order by user_id for no key update;
  update user_stats set following_count = following_count + delta where user_id = follow.follower_id;
  update user_stats set follower_count = follower_count + delta where user_id = follow.followee_id;

  if tg_op = 'INSERT' then
    insert into daily_stats (user_id, date, followers_gained) values (new.followee_id, get_utc_date(new.created_at), 1)
    on conflict (user_id, date) do update set followers_gained = daily_stats.followers_gained + 1;
  else
    update daily_stats set followers_gained = followers_gained - 1
    where user_id = old.followee_id and date = get_utc_date(old.created_at);
  end if;
  return null;
end $$;
create trigger update_follow_counts after insert or delete on follows
for each row execute function update_follow_counts();
