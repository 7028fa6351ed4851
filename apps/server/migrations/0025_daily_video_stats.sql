-- The counted views of a video on one UTC day. The job deleteOutdatedVideoStats keeps the longest analytics period.
create table daily_video_stats (
  author_id uuid not null references users on delete cascade,
  date date not null,
  -- A view has already locked its row of video_stats, so this reference, unlike one to videos, takes no other lock.
  video_id uuid not null references video_stats on delete cascade,
  views integer not null,
  completion_sum double precision not null,
  primary key (author_id, date, video_id)
) with (fillfactor = 80);
create index on daily_video_stats (video_id);

create or replace function update_view_counts() returns trigger language plpgsql as $$
declare
  view_delta integer := coalesce(new.view_count, 0) - coalesce(old.view_count, 0);
  completion_delta double precision := coalesce(new.completion_sum, 0) - coalesce(old.completion_sum, 0);
  video_author_id uuid;
begin
  update video_stats set
    impression_count = impression_count + case tg_op when 'INSERT' then 1 when 'DELETE' then -1 else 0 end,
    view_count = view_count + view_delta,
    completion_sum = greatest(0, completion_sum + completion_delta)
  where video_id = coalesce(new.video_id, old.video_id);

  if view_delta > 0 then
    select author_id into video_author_id from videos where id = new.video_id;

    insert into daily_video_stats (author_id, date, video_id, views, completion_sum)
    values (video_author_id, get_utc_date(new.counted_at), new.video_id, view_delta, completion_delta)
    on conflict (author_id, date, video_id) do update set
      views = daily_video_stats.views + excluded.views,
      completion_sum = daily_video_stats.completion_sum + excluded.completion_sum;

    -- Last, because the views of all of the author's videos wait for this row.
    insert into daily_stats (user_id, date, views) values (video_author_id, get_utc_date(new.counted_at), view_delta)
    on conflict (user_id, date) do update set views = daily_stats.views + excluded.views;
  end if;
  return null;
end $$;

-- video_views has the date of a viewer's latest view only. That view gets the viewer's mean completion.
insert into daily_video_stats (author_id, date, video_id, views, completion_sum)
select author_id, get_utc_date(counted_at), video_id, count(*), sum(completion_sum / view_count)
from video_views join videos on videos.id = video_id
where view_count > 0 and get_utc_date(counted_at) > (select get_utc_date(max(counted_at)) - 28 from video_views)
group by author_id, get_utc_date(counted_at), video_id;
