create type conversation_state as enum ('request', 'accepted', 'declined');
create type mailbox as enum ('inbox', 'requests', 'declined');
create type message_type as enum (
  'text', 'emoji', 'gif', 'sticker', 'image', 'video', 'voice', 'shared_video', 'call_log'
);

create table conversations (
  id uuid primary key default gen_random_uuid(),
  -- The sender and the recipient of the first message.
  requester_id uuid not null references users on delete cascade,
  addressee_id uuid not null references users on delete cascade,
  state conversation_state not null,
  last_sequence integer not null default 0,
  created_at timestamptz not null,
  check (requester_id <> addressee_id)
) with (fillfactor = 80);
create index on conversations (requester_id);
create index on conversations (addressee_id);

create table conversation_members (
  user_id uuid not null,
  peer_id uuid not null,
  -- The deletion of either user cascades through the conversation.
  conversation_id uuid not null references conversations on delete cascade,
  -- Follows conversations.state for the addressee. For the requester it is always 'inbox'.
  mailbox mailbox not null,
  is_muted boolean not null default false,
  -- A request that gives no push and no badge.
  is_silent_request boolean not null default false,
  unread_count integer not null default 0 check (unread_count >= 0),
  -- The member has deleted their copy of the messages up to this sequence.
  deleted_sequence integer not null default 0,
  -- Null from a deletion until the next message.
  last_message_at timestamptz,
  primary key (user_id, peer_id),
  unique (conversation_id, user_id)
);
create index on conversation_members (user_id, mailbox, last_message_at, conversation_id);
create index on conversation_members (user_id)
where unread_count > 0 and not is_muted and not is_silent_request and mailbox <> 'declined';

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  -- The position in the conversation, from 1. The server assigns it.
  sequence integer not null,
  -- The deletion of either user cascades through the conversation.
  sender_id uuid not null,
  recipient_id uuid not null,
  request_hash text not null,
  type message_type not null,
  body text,
  -- The source of a video that is not rendered yet.
  pending_upload_id uuid,
  media_key text,
  cover_key text,
  width integer,
  height integer,
  duration_sec double precision,
  waveform double precision[],
  video_id uuid references videos on delete set null,
  call jsonb,
  read_at timestamptz,
  unsent_at timestamptz,
  hidden_at timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null,
  unique (conversation_id, sequence)
);
create index on messages (conversation_id, recipient_id, sequence) where read_at is null;
create index on messages (video_id) where video_id is not null;
