create table stories (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  request_hash text not null,
  status video_status not null,
  audience audience not null,
  edit_spec jsonb not null,
  duration_sec double precision not null check (duration_sec > 0),
  width integer not null,
  height integer not null,
  media_key text,
  cover_key text,
  view_count integer not null default 0 check (view_count >= 0),
  hidden_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (status <> 'published' or num_nulls(media_key, cover_key) = 0)
) with (fillfactor = 80);
create index on stories (author_id, expires_at, id);
create index on stories (expires_at);

create table story_views (
  story_id uuid not null references stories on delete cascade,
  viewer_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (story_id, viewer_id)
);
create index on story_views (story_id, created_at, viewer_id);
create index on story_views (viewer_id);

create function update_story_view_count() returns trigger language plpgsql as $$
begin
  update stories set view_count = view_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.story_id, old.story_id);
  return null;
end $$;
create trigger update_story_view_count after insert or delete on story_views
for each row execute function update_story_view_count();
