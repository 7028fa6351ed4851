import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { isVisibleVideo } from '../access/access.predicates';

function hasMutedTerm(viewerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from muted_terms where user_id = ${viewerId} and not exists (
      select from unnest(muted_terms.words) muted_word where not exists (
        select from caption_words where video_id = videos.id
          and case when matches_prefix then starts_with(word, muted_word) else word = muted_word end
      )
    )
  )`;
}

/** The viewer may watch the row of `videos`, and has neither dismissed nor muted it. */
export function isFeedVideo(context: QueryContext, viewerId: string): RawBuilder<boolean> {
  // The uncorrelated subqueries run once per statement, so a viewer without muted terms costs nothing per row.
  return sql`(
    ${isVisibleVideo(context, viewerId)}
    and videos.id not in (select video_id from dismissed_videos where user_id = ${viewerId})
    and (not exists (select from muted_terms where user_id = ${viewerId}) or not ${hasMutedTerm(viewerId)})
  )`;
}
