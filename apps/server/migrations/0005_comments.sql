create table comments (
  id uuid primary key,
  video_id uuid not null references videos on delete cascade,
  author_id uuid not null references users on delete cascade,
  request_hash text not null,
  text text not null,
  hidden_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null
);
create index on comments (video_id, created_at, id);
create index on comments (author_id, video_id);
