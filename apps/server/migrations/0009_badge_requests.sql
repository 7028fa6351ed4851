create type badge_request_status as enum ('pending', 'approved', 'rejected');

create table badge_requests (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  request_hash text not null,
  reason text not null,
  status badge_request_status not null default 'pending',
  created_at timestamptz not null
);
create index on badge_requests (user_id, created_at);
create index on badge_requests (status, created_at, id);
create unique index on badge_requests (user_id) where status = 'pending';
