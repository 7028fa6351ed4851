create type notice_type as enum ('content_removed', 'account_suspended', 'report_actioned', 'report_dismissed');
create type appeal_status as enum ('pending', 'approved', 'rejected');

create table notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type notice_type not null,
  -- Null for an action without a report.
  case_id uuid references report_cases on delete cascade,
  -- What staff removed without a report.
  target_type text check (target_type in ('sound', 'stream')),
  target_id uuid,
  content_text text not null default '',
  reason report_reason not null,
  note text not null default '',
  suspended_until timestamptz,
  -- Authorizes one appeal and nothing else. A suspended user has no session token.
  appeal_token text unique,
  created_at timestamptz not null,
  check ((appeal_token is not null) = (type in ('content_removed', 'account_suspended')))
);
create index on notices (user_id, created_at, id);
create index on notices (case_id);

create table appeals (
  id uuid primary key,
  notice_id uuid not null unique references notices on delete cascade,
  request_hash text not null,
  text text not null,
  status appeal_status not null default 'pending',
  response text not null default '',
  created_at timestamptz not null
);
create index on appeals (status, created_at, id);
