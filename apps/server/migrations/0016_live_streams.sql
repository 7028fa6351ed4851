create table live_streams (
  id uuid primary key,
  host_id uuid not null references users on delete cascade,
  request_hash text not null,
  title text not null,
  audience audience not null,
  viewer_count integer not null default 0 check (viewer_count >= 0),
  peak_viewer_count integer not null default 0,
  total_viewer_count integer not null default 0 check (total_viewer_count >= 0),
  like_count bigint not null default 0,
  comment_count integer not null default 0 check (comment_count >= 0),
  gift_count integer not null default 0,
  coins_earned bigint not null default 0,
  hidden_at timestamptz,
  removed_at timestamptz,
  started_at timestamptz not null,
  -- Null while the stream is live.
  ended_at timestamptz
) with (fillfactor = 70);
create index on live_streams (host_id);
create unique index live_streams_live_host on live_streams (host_id) where ended_at is null;
create index on live_streams (started_at, id) where ended_at is null;

-- Everyone who has watched, with the restrictions that the host has put on them.
create table live_viewers (
  stream_id uuid not null references live_streams on delete cascade,
  user_id uuid not null references users on delete cascade,
  is_muted boolean not null default false,
  is_banned boolean not null default false,
  primary key (stream_id, user_id)
);
create index on live_viewers (user_id);

create type guest_state as enum ('requested', 'invited', 'accepted');

create table live_guests (
  stream_id uuid not null,
  user_id uuid not null,
  state guest_state not null,
  created_at timestamptz not null,
  primary key (stream_id, user_id),
  foreign key (stream_id, user_id) references room_participants on delete cascade
);

create table live_comments (
  id uuid primary key,
  stream_id uuid not null references live_streams on delete cascade,
  author_id uuid not null references users on delete cascade,
  request_hash text not null,
  text text not null,
  created_at timestamptz not null
);
create index on live_comments (stream_id, created_at, id);
create index on live_comments (author_id);

create type battle_status as enum ('invited', 'declined', 'active', 'ended');

create table battles (
  id uuid primary key,
  -- Side A.
  inviting_stream_id uuid not null references live_streams on delete cascade,
  -- Side B.
  invited_stream_id uuid not null references live_streams on delete cascade,
  request_hash text not null,
  status battle_status not null,
  inviting_score bigint not null default 0,
  invited_score bigint not null default 0,
  started_at timestamptz,
  -- The deadline of the invitation, and after its acceptance the deadline of the battle.
  ends_at timestamptz not null,
  check (inviting_stream_id <> invited_stream_id)
);
create index on battles (inviting_stream_id);
create index on battles (invited_stream_id);
create index on battles (ends_at) where status in ('invited', 'active');

-- A viewer is a participant with a socket, other than the host.
create function update_viewer_count() returns trigger language plpgsql as $$
declare
  participant room_participants := coalesce(new, old);
  delta integer := (new.socket_id is not null)::integer - (old.socket_id is not null)::integer;
begin
  update live_streams
  set viewer_count = viewer_count + delta, peak_viewer_count = greatest(peak_viewer_count, viewer_count + delta)
  where id = participant.room_id and host_id <> participant.user_id and delta <> 0;

  if found and delta > 0 then
    insert into live_viewers (stream_id, user_id) values (new.room_id, new.user_id) on conflict do nothing;
  end if;
  return null;
end $$;
create trigger update_viewer_count after insert or delete or update of socket_id on room_participants
for each row execute function update_viewer_count();

create function update_total_viewer_count() returns trigger language plpgsql as $$
begin
  update live_streams set total_viewer_count = total_viewer_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.stream_id, old.stream_id);
  return null;
end $$;
create trigger update_total_viewer_count after insert or delete on live_viewers
for each row execute function update_total_viewer_count();

create function update_live_comment_count() returns trigger language plpgsql as $$
begin
  update live_streams set comment_count = comment_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.stream_id, old.stream_id);
  return null;
end $$;
create trigger update_live_comment_count after insert or delete on live_comments
for each row execute function update_live_comment_count();
