create type report_target_type as enum ('video', 'comment', 'user', 'stream', 'message', 'listing', 'story');
create type report_status as enum ('open', 'actioned', 'dismissed');
create type report_reason as enum (
  'spam', 'harassment', 'hate', 'violence', 'sexual', 'self_harm', 'minor_safety', 'misinformation', 'impersonation',
  'illegal', 'other'
);

-- The reports on one target that staff review together. target_id has no foreign key: a case outlives its target.
create table report_cases (
  id uuid primary key default gen_random_uuid(),
  target_type report_target_type not null,
  target_id uuid not null,
  author_id uuid not null references users on delete cascade,
  -- The target as its first reporter saw it.
  evidence jsonb not null,
  status report_status not null default 'open',
  report_count integer not null default 0 check (report_count >= 0),
  reasons report_reason[] not null default '{}',
  is_hidden boolean not null default false,
  created_at timestamptz not null,
  resolved_at timestamptz,
  check ((status = 'open') = (resolved_at is null))
);
create unique index on report_cases (target_type, target_id) where status = 'open';
create index on report_cases (status, created_at, id);
create index on report_cases (status, target_type, created_at, id);
create index on report_cases (author_id, created_at, id);

create table reports (
  id uuid primary key,
  case_id uuid not null references report_cases on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  request_hash text not null,
  -- Copied from the case, so that the access policy reads a viewer's reported targets from one index.
  target_type report_target_type not null,
  target_id uuid not null,
  reason report_reason not null,
  note text not null,
  -- Null when it equals the evidence of the case.
  evidence jsonb,
  created_at timestamptz not null,
  unique (reporter_id, target_type, target_id, case_id)
);
create index on reports (case_id, created_at, id);

create function update_report_count() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update report_cases set
      report_count = report_count + 1,
      reasons = case when new.reason = any(reasons) then reasons else reasons || new.reason end
    where id = new.case_id;
  else
    update report_cases set report_count = report_count - 1 where id = old.case_id;
  end if;
  return null;
end $$;
create trigger update_report_count after insert or delete on reports
for each row execute function update_report_count();
