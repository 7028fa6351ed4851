create table sounds (
  id uuid primary key,
  title text not null,
  owner_id uuid references users on delete cascade,
  source_video_id uuid unique references videos on delete cascade,
  media_key text not null,
  duration_sec double precision not null,
  use_count integer not null default 0 check (use_count >= 0),
  removed_at timestamptz,
  created_at timestamptz not null
);
create index on sounds (owner_id);

alter table videos add foreign key (sound_id) references sounds on delete set null;
create index on videos (sound_id);
