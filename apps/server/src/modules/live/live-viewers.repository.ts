import { ApiError } from '@short-video/contract/errors';
import type { GuestState } from '@short-video/contract/live-viewers';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { LiveViewers } from '../../infra/database/schema.generated';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';
import type { StreamParams } from './live-streams.repository';

/** `viewerId` is the caller, and `userId` is the viewer of the stream whom the call concerns. */
export interface LiveViewerParams extends StreamParams {
  userId: string;
}

type ViewerKey = Pick<LiveViewerParams, 'streamId' | 'userId'>;

function selectViewers(context: QueryContext, { viewerId, streamId }: StreamParams) {
  return context.db
    .selectFrom('liveViewers')
    .leftJoin('liveGuests', (join) =>
      join
        .onRef('liveGuests.streamId', '=', 'liveViewers.streamId')
        .onRef('liveGuests.userId', '=', 'liveViewers.userId'),
    )
    .select([
      'isMuted',
      sql<GuestState>`coalesce(live_guests.state::text, 'none')`.as('guestState'),
      selectUserSummary(viewerId, 'liveViewers.userId').as('user'),
    ])
    .where('liveViewers.streamId', '=', streamId)
    .where(isVisibleUser(context, viewerId, 'liveViewers.userId'));
}

export type ViewerRow = InferResult<ReturnType<typeof selectViewers>>[number];

export function findViewer(context: QueryContext, params: LiveViewerParams): Promise<ViewerRow | undefined> {
  return selectViewers(context, params).where('liveViewers.userId', '=', params.userId).executeTakeFirst();
}

export async function requireViewer(context: QueryContext, params: LiveViewerParams): Promise<ViewerRow> {
  const viewer = await findViewer(context, params);
  if (!viewer) throw new ApiError('not_found', `userId=${params.userId} has not watched streamId=${params.streamId}`);
  return viewer;
}

/** The viewers who are in the room now, latest first. */
export function fetchCurrentViewers(
  context: QueryContext,
  params: StreamParams & { query: PageQuery },
): Promise<Page<ViewerRow>> {
  const viewers = selectViewers(context, params)
    .innerJoin('roomParticipants', 'roomParticipants.userId', 'liveViewers.userId')
    .where('roomParticipants.roomId', '=', params.streamId);
  return fetchPage(viewers, params.query, {
    sortColumn: 'joinedAt',
    sortType: 'time',
    idColumn: 'roomParticipants.userId',
  });
}

/** In the order of their request or invitation. */
export function fetchGuests(
  context: QueryContext,
  params: StreamParams & { query: PageQuery },
): Promise<Page<ViewerRow>> {
  const guests = selectViewers(context, params).where('liveGuests.state', 'is not', null);
  return fetchPage(guests, params.query, {
    sortColumn: 'liveGuests.createdAt',
    sortType: 'time',
    idColumn: 'liveGuests.userId',
    direction: 'asc',
  });
}

export async function updateViewer(
  { db }: QueryContext,
  { streamId, userId }: ViewerKey,
  changes: Updateable<LiveViewers>,
): Promise<void> {
  await db
    .updateTable('liveViewers')
    .set(changes)
    .where('streamId', '=', streamId)
    .where('userId', '=', userId)
    .execute();
}

export async function upsertGuest(
  { db, clock }: QueryContext,
  { streamId, userId }: ViewerKey,
  state: Exclude<GuestState, 'none'>,
): Promise<void> {
  await db
    .insertInto('liveGuests')
    .values({ streamId, userId, state, createdAt: clock.now() })
    .onConflict((conflict) => conflict.columns(['streamId', 'userId']).doUpdateSet({ state }))
    .execute();
}

export async function deleteGuest({ db }: QueryContext, { streamId, userId }: ViewerKey): Promise<void> {
  await db.deleteFrom('liveGuests').where('streamId', '=', streamId).where('userId', '=', userId).execute();
}
