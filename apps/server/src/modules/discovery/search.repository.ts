/** The SQL functions and indexes behind these queries are in the migration 0010_discovery.sql. */
import type { SearchQuery } from '@short-video/contract/discovery';
import type { Page } from '@short-video/contract/pagination';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { hasPrefix } from '../../infra/database/has-prefix';
import { fetchPage } from '../../infra/database/pagination';
import { selectVisibleVideos, type VideoRow } from '../access/access.selections';
import { type Candidates, FOLLOWER_COUNT, type ListParams, rankCandidates } from './ranked-lists.repository';

// These bounds keep the cost of a search independent of the size of the community.
const MAX_PREFIX_MATCH_COUNT = sql.lit(200);
const MAX_TYPO_MATCH_COUNT = sql.lit(50);
const MAX_CAPTION_MATCH_COUNT = sql.lit(1000);
const MAX_SOUND_OWNER_COUNT = sql.lit(5);
const MAX_SOUNDS_PER_OWNER = sql.lit(20);

const PRIORITIES = { exact: sql.lit(2), prefix: sql.lit(1), typo: sql.lit(0) };

/** `keys` must be the expression of a GIN index on `table`. */
function selectNameMatches(table: string, keyColumn: string, keys: RawBuilder<unknown>, text: string): Candidates {
  const key = sql.ref(keyColumn);
  return sql`
    (select ${key}, ${PRIORITIES.prefix} from ${sql.table(table)}
      where ${keys} @@ (select get_name_query(${text}, allows_typos => false)) limit ${MAX_PREFIX_MATCH_COUNT})
    union all
    (select ${key}, ${PRIORITIES.typo} from ${sql.table(table)}
      where ${keys} @@ (select get_name_query(${text}, allows_typos => true)) limit ${MAX_TYPO_MATCH_COUNT})`;
}

export function selectUserMatches(text: string): Candidates {
  return sql`
    select id, ${PRIORITIES.exact} from users where handle = (select trim(fold_search_text(${text})))
    union all ${selectNameMatches('users', 'id', sql`get_user_keys(handle, name)`, text)}`;
}

export function selectHashtagMatches(hashtag: string): Candidates {
  return sql`
    select name, ${PRIORITIES.exact} from hashtags where name = ${hashtag}
    union all ${selectNameMatches('hashtags', 'name', sql`get_name_keys(name collate "default")`, hashtag)}`;
}

/** Tracks by their title, and the most used Sounds of the users who match `ownerText` best. */
export function selectSoundMatches({ titleText, ownerText }: { titleText: string; ownerText: string }): Candidates {
  const rankedOwners = rankCandidates(selectUserMatches(ownerText), FOLLOWER_COUNT);
  return sql`
    select owner_sounds.id, owners.priority
    from (select key, priority from ${rankedOwners} order by score desc, key_hash desc limit ${MAX_SOUND_OWNER_COUNT}) owners,
      lateral (
        select id from sounds where owner_id = owners.key order by use_count desc, id desc limit ${MAX_SOUNDS_PER_OWNER}
      ) owner_sounds
    union all ${selectNameMatches('sounds', 'id', sql`get_name_keys(title)`, titleText)}`;
}

/** The videos in whose caption every word of the search text starts a word, newest first. */
export function fetchCaptionMatches(
  context: QueryContext,
  { viewerId, query }: ListParams<SearchQuery>,
): Promise<Page<VideoRow>> {
  const isMatchingWord = hasPrefix('word', sql.ref('prefix'));
  const prefixMatches = sql`
    select video_id, published_at from caption_words where ${isMatchingWord}
    order by word, published_at desc limit ${MAX_CAPTION_MATCH_COUNT}`;
  // The rarest word selects the candidates, and the other words filter them. The last ORDER BY tells the planner
  // that the rows are in page order, so that the join stops when the page is full.
  const matches = sql<{ videoId: string; publishedAt: Date }>`(
    with prefixes as (
      select prefix, row_number() over (
        order by (select count(*) from (${prefixMatches}) counted where cardinality(words) > 1), prefix
      ) = 1 as is_rarest
      from split_search_words(${query.q}) words, unnest(words) prefix
    ), candidates as (
      select distinct published_at, video_id from prefixes, lateral (${prefixMatches}) entries where is_rarest
      order by published_at desc, video_id desc limit ${MAX_CAPTION_MATCH_COUNT}
    )
    select * from candidates where (
      select bool_and(exists (select from caption_words where video_id = candidates.video_id and ${isMatchingWord}))
      from prefixes where not is_rarest
    ) is not false
    order by published_at desc, video_id desc
  )`.as('matches');
  return fetchPage(selectVisibleVideos(context, viewerId).innerJoin(matches, 'matches.videoId', 'videos.id'), query, {
    sortColumn: 'matches.publishedAt',
    sortType: 'time',
    idColumn: 'matches.videoId',
  });
}
