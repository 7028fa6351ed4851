import type { ReportTarget } from '@short-video/contract/moderation';
import { type RawBuilder, sql } from 'kysely';
import { addMs, DAY_MS } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';

const MAX_COPIED_COMMENT_COUNT = 50;
const MAX_COPIED_COMMENT_AGE_MS = DAY_MS;

/** The viewer has hosted or joined the stream of the row of `live_comments`. */
function isInJoinedStream(viewerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from live_viewers where stream_id = live_comments.stream_id and user_id = ${viewerId}
    union all select from live_streams where id = live_comments.stream_id and host_id = ${viewerId}
  )`;
}

/**
 * The texts of the live comments that a report by `viewerId` copies, latest first. All are by the target's author,
 * because no other user's purge deletes the copy.
 */
export async function listReportedLiveComments(
  { db, clock }: QueryContext,
  { viewerId, authorId, targetType, targetId }: ReportTarget & { viewerId: string; authorId: string },
): Promise<string[]> {
  if (targetType !== 'user' && targetType !== 'stream') return [];
  const rows = await db
    .selectFrom('liveComments')
    .select('text')
    .where('authorId', '=', authorId)
    .where('createdAt', '>', addMs(clock.now(), -MAX_COPIED_COMMENT_AGE_MS))
    .where((eb) => (targetType === 'stream' ? eb('streamId', '=', targetId) : isInJoinedStream(viewerId)))
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(MAX_COPIED_COMMENT_COUNT))
    .execute();
  return rows.map((row) => row.text);
}
