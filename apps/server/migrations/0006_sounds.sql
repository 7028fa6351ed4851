-- A Sound is an uploaded track with its own title and file, or the audio of its source video.
create table sounds (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  source_video_id uuid unique references videos on delete cascade,
  request_hash text not null default '',
  title text,
  media_key text,
  duration_sec double precision not null,
  -- Counts public videos only.
  use_count integer not null default 0 check (use_count >= 0),
  -- Set when staff remove the Sound.
  removed_at timestamptz,
  created_at timestamptz not null,
  check (num_nonnulls(title, media_key) = case when source_video_id is null then 2 else 0 end)
);
create index on sounds (owner_id, use_count, id);
create index on sounds (owner_id, created_at, id) where source_video_id is null;
create index on sounds (use_count, id);

alter table videos add foreign key (sound_id) references sounds on delete set null;
create index on videos (sound_id);

-- The video has audio, and none of it comes from a Sound. Unlike sound_id, it outlives the deletion of that Sound.
alter table videos add column has_original_audio boolean not null default false;

create function update_sound_use_count() returns trigger language plpgsql as $$
declare
  video_topic video_topics := coalesce(new, old);
begin
  if video_topic.is_public and starts_with(video_topic.topic, 'sound:') then
    update sounds set use_count = use_count + case tg_op when 'INSERT' then 1 else -1 end
    where id = split_part(video_topic.topic, ':', 2)::uuid;
  end if;
  return null;
end $$;
create trigger update_sound_use_count after insert or delete on video_topics
for each row execute function update_sound_use_count();
