create type media_type as enum ('video', 'image', 'audio');
create type video_status as enum ('processing', 'published', 'failed');
create type remix_type as enum ('duet', 'stitch');

create table uploads (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  media_type media_type not null,
  byte_count bigint not null check (byte_count > 0),
  -- The result of probing the completed file, so that it is probed once.
  media_info jsonb,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on uploads (owner_id, created_at);
create index on uploads (expires_at);

create table videos (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  request_hash text not null,
  status video_status not null,
  caption text not null,
  hashtags text[] not null,
  sound_id uuid,
  audience audience not null,
  comments_on boolean not null,
  duet_on boolean not null default false,
  stitch_on boolean not null default false,
  -- Outlives the deletion of the source, so that the remix stays hidden.
  remix_type remix_type,
  remix_source_id uuid references videos on delete set null,
  latitude double precision,
  longitude double precision,
  edit_spec jsonb not null,
  duration_sec double precision not null check (duration_sec > 0),
  width integer not null,
  height integer not null,
  media_key text,
  cover_key text,
  -- Set while reports hide the video pending review.
  hidden_at timestamptz,
  -- Set when staff remove the video.
  removed_at timestamptz,
  created_at timestamptz not null,
  published_at timestamptz,
  -- A remix is never a source, so the access policy follows one reference at most.
  check (remix_type is null or not (duet_on or stitch_on)),
  check ((latitude is null) = (longitude is null)),
  check (status <> 'published' or num_nulls(media_key, cover_key, published_at) = 0)
);
create index on videos (author_id, published_at, id);
create index on videos (published_at, id);
create index on videos (remix_source_id) where remix_source_id is not null;

-- Apart from videos and video_topics, so that a counter update rewrites none of their index entries.
create table video_stats (
  video_id uuid primary key references videos on delete cascade,
  impression_count integer not null default 0 check (impression_count >= 0),
  view_count bigint not null default 0 check (view_count >= 0),
  completion_sum double precision not null default 0,
  like_count integer not null default 0 check (like_count >= 0),
  save_count integer not null default 0 check (save_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  commenter_count integer not null default 0 check (commenter_count >= 0),
  share_count integer not null default 0 check (share_count >= 0),
  is_rank_stale boolean not null default false
) with (fillfactor = 80);
create index on video_stats (video_id) where is_rank_stale;

-- One row for each ranked list that a published video is in: 'all', '#HASHTAG' and 'sound:ID'.
create table video_topics (
  video_id uuid not null references videos on delete cascade,
  topic text collate "C" not null,
  rank_key double precision not null,
  is_public boolean not null,
  primary key (video_id, topic)
);
create index on video_topics (topic, rank_key, video_id);

create table hashtags (
  name text collate "C" primary key,
  -- Counts public videos only, so that suggestions reveal nothing of a private caption.
  video_count integer not null check (video_count >= 0)
);
create index on hashtags (video_count);

create table likes (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  created_at timestamptz not null,
  primary key (video_id, user_id)
);
create index on likes (user_id, created_at, video_id);

create table saves (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  created_at timestamptz not null,
  primary key (video_id, user_id)
);
create index on saves (user_id, created_at, video_id);

create table shares (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  created_at timestamptz not null,
  primary key (video_id, user_id)
);
create index on shares (user_id);

create function insert_video_stats() returns trigger language plpgsql as $$
begin
  insert into video_stats (video_id) values (new.id);
  return null;
end $$;
create trigger insert_video_stats after insert on videos for each row execute function insert_video_stats();

create function mark_rank_stale() returns trigger language plpgsql as $$
begin
  new.is_rank_stale := true;
  return new;
end $$;
create trigger mark_rank_stale before update of completion_sum, like_count, commenter_count, share_count on video_stats
for each row execute function mark_rank_stale();

create function update_hashtag_count() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' and new.is_public and starts_with(new.topic, '#') then
    insert into hashtags (name, video_count) values (substr(new.topic, 2), 1)
    on conflict (name) do update set video_count = hashtags.video_count + 1;
  elsif tg_op = 'DELETE' and old.is_public and starts_with(old.topic, '#') then
    update hashtags set video_count = video_count - 1 where name = substr(old.topic, 2);
  end if;
  return null;
end $$;
create trigger update_hashtag_count after insert or delete on video_topics
for each row execute function update_hashtag_count();

create function update_like_counts() returns trigger language plpgsql as $$
declare
  liked_video_id uuid := coalesce(new.video_id, old.video_id);
  -- Null when the deletion of the video cascades here. subtract_video_likes covers that case.
  video_author_id uuid := (select author_id from videos where id = liked_video_id);
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update video_stats set like_count = like_count + delta where video_id = liked_video_id;
  update user_stats set like_count = like_count + delta where user_id = video_author_id;

  if tg_op = 'INSERT' then
    insert into daily_stats (user_id, date, likes) values (video_author_id, get_utc_date(new.created_at), 1)
    on conflict (user_id, date) do update set likes = daily_stats.likes + 1;
  else
    update daily_stats set likes = likes - 1 where user_id = video_author_id and date = get_utc_date(old.created_at);
  end if;
  return null;
end $$;
create trigger update_like_counts after insert or delete on likes for each row execute function update_like_counts();

create function subtract_video_likes() returns trigger language plpgsql as $$
declare
  video_like_count integer := (select like_count from video_stats where video_id = old.id for update);
begin
  update user_stats set like_count = like_count - video_like_count
  where user_id = old.author_id and exists (select from users where id = old.author_id);
  return old;
end $$;
create trigger subtract_video_likes before delete on videos for each row execute function subtract_video_likes();

create function update_save_count() returns trigger language plpgsql as $$
begin
  update video_stats set save_count = save_count + case tg_op when 'INSERT' then 1 else -1 end
  where video_id = coalesce(new.video_id, old.video_id);
  return null;
end $$;
create trigger update_save_count after insert or delete on saves for each row execute function update_save_count();

create function update_share_count() returns trigger language plpgsql as $$
begin
  update video_stats set share_count = share_count + case tg_op when 'INSERT' then 1 else -1 end
  where video_id = coalesce(new.video_id, old.video_id);
  return null;
end $$;
create trigger update_share_count after insert or delete on shares for each row execute function update_share_count();
