-- A trusted extension: the owner of the database may create it.
create extension if not exists unaccent;

-- Removes letter case, accents, Hebrew and Arabic vowel marks, invisible characters, and the signs # and @.
create function fold_search_text(value text) returns text language sql immutable strict
return translate(
  lower(normalize(
    regexp_replace(
      unaccent('unaccent', normalize(value, nfkd)),
      '[\u0591-\u05BD\u05C1\u05C2\u064B-\u065F\u200B-\u200F\u2060-\u2069\uFE0E\uFE0F\uFEFF]', '', 'g'
    ),
    nfc
  )),
  'ς#@', 'σ  '
);

-- A word is a run of letters and digits, or any single symbol. In scripts without spaces (Thai, Lao, Myanmar, Khmer,
-- Kana and Han), a word of 3 characters starts at every character, so that prefix matching finds any substring.
create function split_search_words(value text) returns text[] language sql immutable strict
return array(
  select word
  from fold_search_text(value) folded_text,
    cast('[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF]+' as text) unspaced_pattern,
    lateral (
      select left(match[1], 32) as word
      from regexp_matches(regexp_replace(folded_text, unspaced_pattern, ' ', 'g'), '[[:alnum:]]+|\S', 'g') match
      union
      select substr(match[1], start_index, 3)
      from regexp_matches(folded_text, unspaced_pattern, 'g') match, generate_series(1, length(match[1])) start_index
    ) words
);

-- The word and, from 4 characters, each deletion of one character. Two words share a key if they differ by one
-- insertion, deletion, substitution or transposition.
create function list_typo_keys(word text) returns text[] language sql immutable strict
return ('~' || word) || array(
  select '~' || overlay(word placing '' from index for 1) from generate_series(1, length(word)) index
  where length(word) >= 4
);

-- Every prefix and typo key of every word. The cost keeps the planner from evaluating it in a sequential scan.
create function get_name_keys(name text) returns tsvector language sql immutable strict cost 10000
return array_to_tsvector(array(
  select key from unnest(split_search_words(name)) word, lateral (
    select left(word, generate_series(1, length(word))) union all select unnest(list_typo_keys(word))
  ) keys (key)
));

-- Matches get_name_keys when every word of search_text does. The text form of a tsvector quotes each key.
create function get_name_query(search_text text, allows_typos boolean) returns tsquery language sql immutable strict
return (
  select string_agg('(' || replace(array_to_tsvector(word || typo_keys)::text, ' ', '|') || ')', '&')::tsquery
  from unnest(split_search_words(search_text)) word,
    lateral (select case when allows_typos then list_typo_keys(word) end as typo_keys) keys
);

-- The handle appears twice, so that "devpatel" and "dev_patel" both match dev_patel.
create function get_user_keys(handle text, name text) returns tsvector language sql immutable strict cost 10000
return get_name_keys(handle || ' ' || translate(handle, '_.', '') || ' ' || name);

create index on users using gin (get_user_keys(handle, name)) with (fastupdate = off);
-- Under the collation "C" of the column, only ASCII characters would count as letters.
create index on hashtags using gin (get_name_keys(name collate "default")) with (fastupdate = off);
create index on sounds using gin (get_name_keys(title)) with (fastupdate = off);

-- A B-tree, because a GIN index reads every match of a common word before it returns the first.
create table caption_words (
  video_id uuid not null references videos on delete cascade,
  word text collate "C" not null,
  published_at timestamptz not null,
  primary key (video_id, word)
);
create index on caption_words (word, published_at desc, video_id);

create function replace_caption_words() returns trigger language plpgsql as $$
begin
  delete from caption_words where video_id = new.id;
  insert into caption_words (video_id, word, published_at)
  select new.id, unnest(split_search_words(new.caption)), new.published_at;
  return null;
end $$;
create trigger replace_caption_words after insert or update of caption, published_at on videos
for each row when (new.published_at is not null) execute function replace_caption_words();

-- The refreshTrends job rewrites these two tables.
create table hashtag_trends (
  name text collate "C" primary key,
  account_count integer not null
);

create table sound_trends (
  sound_id uuid primary key references sounds on delete cascade,
  account_count integer not null
);

create index on user_stats (follower_count, user_id);

create table concepts (
  id uuid primary key,
  request_hash text not null,
  title text not null,
  prompt text not null,
  hashtag text not null,
  sound_id uuid references sounds on delete set null,
  created_at timestamptz not null
);
create index on concepts (created_at, id);
create index on concepts (sound_id);

-- The great-circle distance on a sphere with a radius of 6,371 km, by the haversine formula.
create function get_distance_km(latitude1 float8, longitude1 float8, latitude2 float8, longitude2 float8)
returns float8 language sql immutable
return 2 * 6371 * asin(least(1, sqrt(
  sind((latitude2 - latitude1) / 2) ^ 2 + cosd(latitude1) * cosd(latitude2) * sind((longitude2 - longitude1) / 2) ^ 2
)));

-- Numbers the cells of a grid of 0.5 degrees. The longitude wraps at the 180th meridian.
create function get_geo_cell(latitude float8, longitude float8) returns integer language sql immutable
return floor(2 * latitude)::integer * 720 + (floor(2 * longitude)::integer + 720) % 720;

-- The cells that cover the bounding box of a circle. A circle around a pole spans every longitude.
create function list_geo_cells(latitude float8, longitude float8, radius_km float8)
returns integer[] language sql immutable
return array(
  select distinct get_geo_cell(row_index / 2.0, column_index / 2.0)
  from degrees(radius_km / 6371) latitude_span,
    lateral (
      select case when abs(latitude) + latitude_span >= 90 then 180 else asind(sind(latitude_span) / cosd(latitude)) end
    ) box (longitude_span),
    generate_series(floor(2 * (latitude - latitude_span))::integer, floor(2 * (latitude + latitude_span))::integer) row_index,
    generate_series(floor(2 * (longitude - longitude_span))::integer, floor(2 * (longitude + longitude_span))::integer) column_index
);

create index on videos (get_geo_cell(latitude, longitude), published_at, id) where latitude is not null;
