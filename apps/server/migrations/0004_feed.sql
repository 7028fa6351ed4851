-- A row is an impression. view_count is the number of UTC days on which it counted as a view.
create table video_views (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  seen_at timestamptz not null,
  counted_at timestamptz,
  view_count integer not null,
  completion_sum double precision not null,
  primary key (user_id, video_id)
);
create index on video_views (user_id, seen_at, video_id);
create index on video_views (video_id);

-- The topic 'all' holds the user's total weight.
create table user_interests (
  user_id uuid not null references users on delete cascade,
  topic text collate "C" not null,
  weight double precision not null,
  primary key (user_id, topic)
) with (fillfactor = 80);

-- The videos that For You has returned to one device since its first page. Losing a row only restarts that list.
create unlogged table feed_sessions (
  session_id uuid primary key references sessions on delete cascade,
  served_video_ids uuid[] not null
);

create function update_view_counts() returns trigger language plpgsql as $$
declare
  view_delta integer := coalesce(new.view_count, 0) - coalesce(old.view_count, 0);
begin
  update video_stats set
    impression_count = impression_count + case tg_op when 'INSERT' then 1 when 'DELETE' then -1 else 0 end,
    view_count = view_count + view_delta,
    completion_sum = greatest(0, completion_sum + coalesce(new.completion_sum, 0) - coalesce(old.completion_sum, 0))
  where video_id = coalesce(new.video_id, old.video_id);

  if view_delta > 0 then
    insert into daily_stats (user_id, date, views)
    select author_id, get_utc_date(new.counted_at), view_delta from videos where id = new.video_id
    on conflict (user_id, date) do update set views = daily_stats.views + excluded.views;
  end if;
  return null;
end $$;
create trigger update_view_counts after insert or delete on video_views
for each row execute function update_view_counts();
create trigger update_view_counts_on_update after update on video_views
for each row when (new.view_count <> old.view_count) execute function update_view_counts();
