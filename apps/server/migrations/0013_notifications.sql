create type notification_type as enum (
  'message', 'like', 'comment', 'reply', 'mention', 'follow', 'follow_request', 'follow_accepted',
  'call', 'live_start', 'gift', 'subscription', 'badge', 'moderation'
);
create type push_platform as enum ('ios', 'android');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  recipient_id uuid not null references users on delete cascade,
  -- In a group, the latest actor. Null for a staff decision.
  actor_id uuid references users on delete cascade,
  type notification_type not null,
  -- Notifications of one recipient with the same group_key share a row.
  group_key text,
  video_id uuid references videos on delete cascade,
  comment_id uuid references comments on delete cascade,
  message_id uuid references messages on delete cascade,
  stream_id uuid,
  detail text,
  delivered_at timestamptz,
  read_at timestamptz,
  created_at timestamptz not null,
  unique (recipient_id, group_key)
);
-- Messages and calls show in their conversation, not in the Activity list.
create index on notifications (recipient_id, created_at, id) where type not in ('message', 'call');
create index on notifications (recipient_id) where type not in ('message', 'call') and read_at is null;
create index on notifications (actor_id);
create index on notifications (video_id) where video_id is not null;
create index on notifications (comment_id) where comment_id is not null;
create index on notifications (message_id) where message_id is not null;
create index on notifications (created_at);

create table disabled_notification_types (
  user_id uuid not null references users on delete cascade,
  type notification_type not null,
  primary key (user_id, type)
);

-- A token belongs to a session, so that signing out and revocation delete it.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  platform push_platform not null,
  token text not null unique
);
