create table comments (
  id uuid primary key,
  video_id uuid not null references videos on delete cascade,
  author_id uuid not null references users on delete cascade,
  -- Always a top-level comment: there is one level of replies.
  parent_id uuid references comments on delete cascade,
  request_hash text not null,
  text text not null,
  is_pinned boolean not null default false,
  like_count integer not null default 0 check (like_count >= 0),
  reply_count integer not null default 0 check (reply_count >= 0),
  hidden_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null,
  check (parent_id is null or not is_pinned)
) with (fillfactor = 90);
-- Also serves the foreign key. Given a second index on video_id, a generic plan could sort all comments of a video.
create index on comments (video_id, (parent_id is null), created_at, id);
create unique index on comments (video_id) where is_pinned;
create index on comments (parent_id, created_at, id) where parent_id is not null;
create index on comments (author_id);

create table comment_likes (
  comment_id uuid not null references comments on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (comment_id, user_id)
);
create index on comment_likes (user_id);

-- Written only by update_comment_counts, which deletes a row with its last comment. A cascade would delete the row
-- before the trigger has read it, so the table has no foreign keys.
create table video_commenters (
  video_id uuid not null,
  user_id uuid not null,
  comment_count integer not null,
  primary key (video_id, user_id)
);

-- The counters include every comment that staff have not removed.
create function update_comment_counts() returns trigger language plpgsql as $$
declare
  changed comments := coalesce(new, old);
  delta integer := (tg_op <> 'DELETE' and new.removed_at is null)::int - (tg_op <> 'INSERT' and old.removed_at is null)::int;
  author_comment_count integer;
begin
  if delta = 0 then return null; end if;

  insert into video_commenters values (changed.video_id, changed.author_id, delta)
  on conflict (video_id, user_id) do update set comment_count = video_commenters.comment_count + delta
  returning comment_count into author_comment_count;
  if author_comment_count = 0 then
    delete from video_commenters where video_id = changed.video_id and user_id = changed.author_id;
  end if;

  update video_stats set
    comment_count = comment_count + delta,
    commenter_count = commenter_count + (author_comment_count > 0)::int - (author_comment_count - delta > 0)::int
  where video_id = changed.video_id;
  update comments set reply_count = reply_count + delta where id = changed.parent_id;
  return null;
end $$;
create trigger update_comment_counts after insert or delete or update of removed_at on comments
for each row execute function update_comment_counts();

create function update_comment_like_count() returns trigger language plpgsql as $$
begin
  update comments set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.comment_id, old.comment_id);
  return null;
end $$;
create trigger update_comment_like_count after insert or delete on comment_likes
for each row execute function update_comment_like_count();
