create type room_kind as enum ('call', 'stream');

-- A room has the id of its call or live stream, and exists until that ends.
create table rooms (
  id uuid primary key,
  kind room_kind not null,
  owner_id uuid not null references users on delete cascade,
  sfu_url text not null,
  -- Set on both rooms of a battle. The participants of each may subscribe to the owner of the other.
  linked_room_id uuid references rooms on delete set null
);
create index on rooms (owner_id);
create index on rooms (linked_room_id);

create table room_participants (
  room_id uuid not null references rooms on delete cascade,
  user_id uuid not null references users on delete cascade,
  can_publish boolean not null,
  -- Null while a publisher is disconnected. The row of any other participant is deleted with their socket.
  socket_id text,
  joined_at timestamptz not null,
  -- Extended by the heartbeat of the socket, so that the participants of a killed server expire.
  expires_at timestamptz not null,
  primary key (room_id, user_id)
) with (fillfactor = 80);
create index on room_participants (room_id, joined_at, user_id);
create index on room_participants (user_id);
create index on room_participants (socket_id);

create table room_feeds (
  id uuid primary key,
  room_id uuid not null,
  user_id uuid not null,
  sfu_handle text not null,
  -- The SFU accepts subscribers only after the peer connection of the publisher is established.
  is_active boolean not null default false,
  is_microphone_on boolean not null,
  is_camera_on boolean not null,
  unique (room_id, user_id),
  foreign key (room_id, user_id) references room_participants on delete cascade
);
create index on room_feeds (user_id);

create table room_subscriptions (
  room_id uuid not null,
  user_id uuid not null,
  feed_id uuid not null references room_feeds on delete cascade,
  sfu_handle text not null,
  is_answered boolean not null default false,
  primary key (room_id, user_id, feed_id),
  foreign key (room_id, user_id) references room_participants on delete cascade
);
create index on room_subscriptions (feed_id);
