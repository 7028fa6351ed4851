import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { isInAudience, isVisibleContent, isVisibleUser } from './access.predicates';

/**
 * The viewer may see the row of `live_streams`, and has not been removed from it by its host.
 * A stream that is hidden pending review keeps its current viewers, and admits no new ones.
 */
export function isWatchableStream(context: QueryContext, viewerId: string): RawBuilder<boolean> {
  const authorIdColumn = 'liveStreams.hostId';
  return sql`(
    ${isInAudience(context, viewerId, { audienceColumn: 'liveStreams.audience', authorIdColumn })}
    and not exists (
      select from live_viewers ban where ban.stream_id = live_streams.id and ban.user_id = ${viewerId} and ban.is_banned
    )
    and (
      ${isVisibleContent(context, viewerId, { table: 'liveStreams', authorIdColumn, targetType: 'stream' })}
      or (
        live_streams.removed_at is null
        and ${isVisibleUser(context, viewerId, authorIdColumn)}
        and exists (
          select from room_participants watching
          where watching.room_id = live_streams.id and watching.user_id = ${viewerId}
        )
      )
    )
  )`;
}
