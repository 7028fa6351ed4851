create index on users (deletion_requested_at) where deletion_requested_at is not null;

create table data_exports (
  id uuid primary key,
  user_id uuid not null unique references users on delete cascade,
  -- Null until the archive is stored, as is byte_count.
  media_key text,
  byte_count bigint,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on data_exports (expires_at);

-- One row for each job runner of a running process. The id is the `locked_by` of its jobs.
create table job_runners (
  id text primary key,
  heartbeat_at timestamptz not null
);

-- A row exists while one request reads or writes an upload.
create unlogged table upload_locks (
  upload_key text primary key,
  holder_id uuid not null,
  is_release_requested boolean not null default false,
  expires_at timestamptz not null
);
