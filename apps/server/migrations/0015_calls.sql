create type call_kind as enum ('voice', 'video');
create type call_status as enum ('ringing', 'connected', 'ended', 'declined', 'missed');

create table calls (
  id uuid primary key,
  caller_id uuid not null references users on delete cascade,
  callee_id uuid not null references users on delete cascade,
  request_hash text not null,
  kind call_kind not null,
  status call_status not null,
  created_at timestamptz not null,
  -- When the callee answered.
  started_at timestamptz,
  ended_at timestamptz,
  check (caller_id <> callee_id),
  check ((ended_at is null) = (status in ('ringing', 'connected')))
);
create index on calls (caller_id);
create index on calls (callee_id);
create unique index calls_open_caller on calls (caller_id) where ended_at is null;
create unique index calls_open_callee on calls (callee_id) where ended_at is null;
