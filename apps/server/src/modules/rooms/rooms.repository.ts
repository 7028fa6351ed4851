import { ApiError } from '@short-video/contract/errors';
import type { Insertable, Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { Rooms } from '../../infra/database/schema.generated';
import { isWatchableStream } from '../access/stream.predicates';
import type { ParticipantKey } from './participants.repository';

export type RoomRow = Selectable<Rooms>;

export async function insertRoom({ db }: QueryContext, room: Insertable<Rooms>): Promise<void> {
  await db
    .insertInto('rooms')
    .values(room)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('id_conflict', `id=${room.id} belongs to another call or stream`));
}

/** Until the transaction ends, no one can join the room. */
export function lockRoom({ db }: QueryContext, roomId: string): Promise<RoomRow | undefined> {
  return db.selectFrom('rooms').selectAll().where('id', '=', roomId).forUpdate().executeTakeFirst();
}

export async function deleteRoom({ db }: QueryContext, roomId: string): Promise<void> {
  await db.deleteFrom('rooms').where('id', '=', roomId).execute();
}

export async function setLinkedRoom({ db }: QueryContext, roomId: string, linkedRoomId: string | null): Promise<void> {
  await db.updateTable('rooms').set({ linkedRoomId }).where('id', '=', roomId).execute();
}

/** The room of a call admits its two parties once it is answered. The room of a stream admits who may watch it. */
export function findAccessibleRoom(
  context: QueryContext,
  { roomId, userId }: ParticipantKey,
): Promise<RoomRow | undefined> {
  const { db } = context;
  const participant = db.selectFrom('roomParticipants').select('userId').where('roomId', '=', roomId);
  const stream = db.selectFrom('liveStreams').select('liveStreams.id').where('liveStreams.id', '=', roomId);
  return db
    .selectFrom('rooms')
    .selectAll()
    .where('id', '=', roomId)
    .where((eb) =>
      eb.or([
        eb('kind', '=', 'call').and(eb.exists(participant.where('userId', '=', userId))),
        eb('kind', '=', 'stream').and(eb.exists(stream.where(isWatchableStream(context, userId)))),
      ]),
    )
    .executeTakeFirst();
}

export async function requireAccessibleRoom(context: QueryContext, key: ParticipantKey): Promise<RoomRow> {
  const room = await findAccessibleRoom(context, key);
  if (!room) throw new ApiError('not_found', `roomId=${key.roomId} not found`);
  return room;
}
