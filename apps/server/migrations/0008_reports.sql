create type report_target_type as enum ('video', 'comment', 'user', 'stream', 'message', 'listing', 'story');

create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  target_type report_target_type not null,
  target_id uuid not null,
  created_at timestamptz not null,
  unique (reporter_id, target_type, target_id)
);
