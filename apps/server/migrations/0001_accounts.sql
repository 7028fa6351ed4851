create type user_role as enum ('user', 'business', 'moderator', 'admin');
create type audience as enum ('everyone', 'followers', 'subscribers', 'only_me');
create type following_visibility as enum ('everyone', 'followers', 'only_me');
create type message_permission as enum ('everyone', 'followers', 'nobody');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  email_verified boolean not null,
  handle text not null unique check (handle ~ '^[a-z0-9_.]{3,24}$'),
  name text not null,
  bio text not null default '',
  photo_key text,
  links text[] not null default '{}' check (cardinality(links) <= 3),
  birth_date date not null,
  country_code text not null,
  role user_role not null default 'user',
  verified boolean not null default false,
  post_default audience not null,
  following_visibility following_visibility not null,
  message_permission message_permission not null,
  follower_approval boolean not null,
  -- Suspension and deletion are separate, so that cancelling a deletion never lifts a suspension.
  suspended_at timestamptz,
  -- Null beside a suspended_at means an indefinite suspension.
  suspended_until timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz not null
);
-- A mention treats final dots as punctuation, so two handles must differ in more than those.
create unique index users_handle_stem_key on users (rtrim(handle, '.'));
-- For the prefix search of mention suggestions.
create index on users (handle collate "C");

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  device_name text not null default '',
  -- The last time that the user entered a mailed code on this device.
  authenticated_at timestamptz not null,
  -- Updated at most once a day.
  last_used_at timestamptz not null,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on sessions (user_id, created_at, id);
create index on sessions (last_used_at);
create index on sessions (expires_at);

create table login_codes (
  email text not null,
  purpose text not null,
  code_hash text not null,
  link_token_hash text not null unique,
  attempt_count integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

-- Keyed by a hash, so that a refused sign-up leaves no address behind.
create table login_limits (
  email_hash text primary key,
  request_count integer not null default 0,
  failure_count integer not null default 0,
  expires_at timestamptz not null
);

create table signups (
  token_hash text primary key,
  email text not null unique,
  birth_date date,
  expires_at timestamptz not null
);

-- Holds the realtime packets that exceed the size of a NOTIFY payload. The Socket.IO adapter defines its columns.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
