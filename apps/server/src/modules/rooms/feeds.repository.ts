import { ApiError } from '@short-video/contract/errors';
import { type InferResult, type Insertable, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { RoomFeeds } from '../../infra/database/schema.generated';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';
import type { RoomRow } from './rooms.repository';

export interface FeedFilter {
  id?: string;
  roomId?: string;
  userId?: string;
}

/** `linkedRoomId` is the other room that receives the feed. Only the feed of an owner has one. */
function selectFeeds({ db }: QueryContext) {
  const room = db.selectFrom('rooms').where('rooms.id', '=', sql.ref<string>('roomFeeds.roomId'));
  return db
    .selectFrom('roomFeeds')
    .selectAll()
    .select(room.select('linkedRoomId').where('ownerId', '=', sql.ref<string>('roomFeeds.userId')).as('linkedRoomId'));
}

export type FeedRow = InferResult<ReturnType<typeof selectFeeds>>[number];

/** The feeds of other users that a participant of `room` may subscribe to. */
function selectOfferedFeeds(context: QueryContext, { room, userId }: { room: RoomRow; userId: string }) {
  const feeds = selectFeeds(context).where('roomId', 'in', [room.id, room.linkedRoomId ?? room.id]);
  return context.db
    .selectFrom(feeds.as('feeds'))
    .selectAll()
    .where((eb) => eb.or({ roomId: room.id, linkedRoomId: room.id }))
    .where('isActive', '=', true)
    .where('userId', '<>', userId)
    .where(isVisibleUser(context, userId, 'feeds.userId'));
}

export function listOfferedFeeds(context: QueryContext, params: { room: RoomRow; userId: string }): Promise<FeedRow[]> {
  return selectOfferedFeeds(context, params).execute();
}

export function requireOfferedFeed(context: QueryContext, params: { room: RoomRow; userId: string; feedId: string }) {
  return selectOfferedFeeds(context, params)
    .select(selectUserSummary(params.userId, 'feeds.userId').as('user'))
    .where('id', '=', params.feedId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `feedId=${params.feedId} not found`));
}

/** Until the transaction ends, no one can subscribe to these feeds. */
export function lockFeeds(transaction: QueryContext, filter: FeedFilter): Promise<FeedRow[]> {
  return selectFeeds(transaction)
    .where((eb) => eb.and(filter))
    .forUpdate()
    .execute();
}

export async function insertFeed({ db }: QueryContext, feed: Insertable<RoomFeeds>): Promise<void> {
  await db.insertInto('roomFeeds').values(feed).execute();
}

export async function updateFeeds(
  { db }: QueryContext,
  filter: FeedFilter,
  changes: Updateable<RoomFeeds>,
): Promise<void> {
  await db
    .updateTable('roomFeeds')
    .set(changes)
    .where((eb) => eb.and(filter))
    .execute();
}

export async function deleteFeed({ db }: QueryContext, feedId: string): Promise<void> {
  await db.deleteFrom('roomFeeds').where('id', '=', feedId).execute();
}
