import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import type { LiveComments } from '../../infra/database/schema.generated';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';
import type { StreamParams } from './live-streams.repository';

export interface AuthorRow {
  author: UserSummaryRow;
  isSubscriber: boolean;
}

function subscribesToHost({ clock }: QueryContext, userIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from subscriptions
    where subscriber_id = ${sql.ref(userIdColumn)} and creator_id = live_streams.host_id and renews_at > ${clock.now()}
  )`;
}

/** Throws unless the user is in the room of the stream. */
export function requireAuthor(
  context: QueryContext,
  { viewerId, streamId }: StreamParams,
): Promise<AuthorRow & { isMuted: boolean | null }> {
  return context.db
    .selectFrom('roomParticipants')
    .innerJoin('liveStreams', 'liveStreams.id', 'roomParticipants.roomId')
    .leftJoin('liveViewers', (join) =>
      join.on('liveViewers.streamId', '=', streamId).on('liveViewers.userId', '=', viewerId),
    )
    .select([
      'isMuted',
      selectUserSummary(null, 'roomParticipants.userId').as('author'),
      subscribesToHost(context, 'roomParticipants.userId').as('isSubscriber'),
    ])
    .where('roomParticipants.roomId', '=', streamId)
    .where('roomParticipants.userId', '=', viewerId)
    .executeTakeFirstOrThrow(() => new ApiError('invalid_state', `the caller has not joined roomId=${streamId}`));
}

/** Returns false when the id exists. */
export function insertLiveComment({ db }: QueryContext, comment: Insertable<LiveComments>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('liveComments').values(comment));
}

export function getStoredLiveComment({ db }: QueryContext, id: string): Promise<{ id: string; requestHash: string }> {
  return db.selectFrom('liveComments').select(['id', 'requestHash']).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Newest first. */
export function fetchLiveComments(
  context: QueryContext,
  { viewerId, streamId, query }: StreamParams & { query: PageQuery },
): Promise<Page<AuthorRow & { id: string; text: string }>> {
  const comments = context.db
    .selectFrom('liveComments')
    .innerJoin('liveStreams', 'liveStreams.id', 'liveComments.streamId')
    .select([
      'liveComments.id',
      'text',
      selectUserSummary(null, 'liveComments.authorId').as('author'),
      subscribesToHost(context, 'liveComments.authorId').as('isSubscriber'),
    ])
    .where('streamId', '=', streamId)
    .where(isVisibleUser(context, viewerId, 'liveComments.authorId'));
  return fetchPage(comments, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'liveComments.id' });
}

/** The participants who block, or are blocked by, some of `authorIds`. */
export async function listBlockingParticipants(
  { db }: QueryContext,
  streamId: string,
  authorIds: string[],
): Promise<{ userId: string; hiddenAuthorIds: string[] }[]> {
  if (authorIds.length === 0) return [];
  const { rows } = await sql<{ userId: string; hiddenAuthorIds: string[] }>`
    select user_id, array_agg(author_id) as hidden_author_ids
    from (
      select blocker_id as user_id, blocked_id as author_id from blocks where blocked_id = any(${authorIds})
      union all select blocked_id, blocker_id from blocks where blocker_id = any(${authorIds})
    ) pairs
    join room_participants using (user_id)
    where room_id = ${streamId}
    group by user_id`.execute(db);
  return rows;
}
