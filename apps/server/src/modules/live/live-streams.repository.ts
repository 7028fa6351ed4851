import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, type Insertable, type Selectable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { LiveStreams } from '../../infra/database/schema.generated';
import { selectUserSummary } from '../access/access.selections';
import { isWatchableStream } from '../access/stream.predicates';

export interface StreamParams {
  viewerId: string;
  streamId: string;
}

export type StoredStream = Selectable<LiveStreams>;

function selectStoredStreams({ db }: QueryContext) {
  return db.selectFrom('liveStreams').selectAll();
}

/** The columns for `toLiveStream`. It applies no access check. */
function selectStreams(context: QueryContext, viewerId: string) {
  return selectStoredStreams(context).select([
    selectUserSummary(viewerId, 'liveStreams.hostId').as('host'),
    sql<string[]>`array(
      select user_id from live_guests where stream_id = live_streams.id and state = 'accepted' order by created_at
    )`.as('guestIds'),
  ]);
}

export type StreamRow = InferResult<ReturnType<typeof selectStreams>>[number];

/** Throws the same `not_found` for a missing stream and for one that the viewer may not see. It may have ended. */
export async function requireWatchableStream(context: QueryContext, params: StreamParams): Promise<StreamRow> {
  const [stream] = await selectWatchableStream(context, params);
  if (!stream) throw new ApiError('not_found', `streamId=${params.streamId} not found`);
  return stream;
}

const selectWatchableStream = defineQuery((context, { viewerId, streamId }: StreamParams) =>
  selectStreams(context, viewerId).where('id', '=', streamId).where(isWatchableStream(context, viewerId)),
);

export function requireOwnStream(context: QueryContext, { viewerId, streamId }: StreamParams): Promise<StreamRow> {
  return selectStreams(context, viewerId)
    .where('id', '=', streamId)
    .where('hostId', '=', viewerId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `streamId=${streamId} not found`));
}

/** The streams that are live, newest first. Staff see them whatever their audience. */
export function fetchLiveStreams(
  context: QueryContext,
  { viewerId, query, isStaff }: { viewerId: string; query: PageQuery; isStaff: boolean },
): Promise<Page<StreamRow>> {
  const streams = selectStreams(context, viewerId)
    .where('endedAt', 'is', null)
    .$if(!isStaff, (liveStreams) => liveStreams.where(isWatchableStream(context, viewerId)));
  return fetchPage(streams, query, { sortColumn: 'startedAt', sortType: 'time', idColumn: 'id' });
}

export function findStoredStream(context: QueryContext, streamId: string): Promise<StoredStream | undefined> {
  return selectStoredStreams(context).where('id', '=', streamId).executeTakeFirst();
}

/** A user hosts at most one stream that is live. */
export function findHostedStream(context: QueryContext, hostId: string): Promise<StoredStream | undefined> {
  return selectStoredStreams(context).where('hostId', '=', hostId).where('endedAt', 'is', null).executeTakeFirst();
}

export function lockStreams(transaction: QueryContext, streamIds: string[]): Promise<StoredStream[]> {
  return selectStoredStreams(transaction).where('id', 'in', streamIds).orderBy('id').forNoKeyUpdate().execute();
}

export async function insertStream({ db }: QueryContext, stream: Insertable<LiveStreams>): Promise<void> {
  await db.insertInto('liveStreams').values(stream).execute();
}

function updateLiveStream({ db }: QueryContext, streamId: string) {
  return db.updateTable('liveStreams').where('id', '=', streamId).where('endedAt', 'is', null);
}

export async function markStreamEnded(context: QueryContext, streamId: string): Promise<void> {
  await updateLiveStream(context, streamId).set({ endedAt: context.clock.now() }).execute();
}

/** Throws once the stream has ended, so that its summary is final. */
export function incrementStreamCounts(
  context: QueryContext,
  streamId: string,
  { likeCount = 0, giftCount = 0, coinsEarned = 0 }: Partial<StoredStream>,
): Promise<StoredStream> {
  return updateLiveStream(context, streamId)
    .set((eb) => ({
      likeCount: eb('likeCount', '+', likeCount),
      giftCount: eb('giftCount', '+', giftCount),
      coinsEarned: eb('coinsEarned', '+', coinsEarned),
    }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('stream_ended', `streamId=${streamId} has ended`));
}

export function fetchFollowerIds(
  { db }: QueryContext,
  hostId: string,
  query: PageQuery,
): Promise<Page<{ followerId: string }>> {
  const follows = db.selectFrom('follows').select('followerId').where('followeeId', '=', hostId);
  return fetchPage(follows, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'followerId' });
}

export async function filterSubscriberIds(
  { db, clock }: QueryContext,
  hostId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('subscriptions')
    .select('subscriberId')
    .where('creatorId', '=', hostId)
    .where('subscriberId', '=', sql<string>`any(${userIds})`)
    .where('renewsAt', '>', clock.now())
    .execute();
  return rows.map((row) => row.subscriberId);
}
