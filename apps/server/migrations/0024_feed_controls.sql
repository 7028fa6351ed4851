create table dismissed_videos (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  primary key (user_id, video_id)
);
create index on dismissed_videos (video_id);

create table muted_terms (
  user_id uuid not null references users on delete cascade,
  term text not null,
  -- A caption that has all of these in caption_words is muted.
  words text[] not null,
  -- True in scripts without spaces, where a word of caption_words is any 3 characters.
  matches_prefix boolean not null,
  primary key (user_id, term)
);

create table viewing_settings (
  user_id uuid primary key references users on delete cascade,
  history_cleared_at timestamptz,
  -- Null means the default of the age band.
  reminder_minutes integer
);
