import { ApiError } from '@short-video/contract/errors';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { RoomKind, RoomParticipants } from '../../infra/database/schema.generated';

export interface ParticipantKey {
  roomId: string;
  userId: string;
}

export type ParticipantRow = Selectable<RoomParticipants> & { kind: RoomKind; ownerId: string };
export type ParticipantFilter = Partial<ParticipantKey & { socketId: string }>;

function selectParticipants({ db }: QueryContext) {
  return db
    .selectFrom('roomParticipants')
    .innerJoin('rooms', 'rooms.id', 'roomParticipants.roomId')
    .selectAll('roomParticipants')
    .select(['kind', 'ownerId']);
}

/** Until the transaction ends, these participants can add no feed and no subscription. */
export function lockParticipants(transaction: QueryContext, filter: ParticipantFilter): Promise<ParticipantRow[]> {
  return selectParticipants(transaction)
    .where((eb) => eb.and(filter))
    .forUpdate('roomParticipants')
    .execute();
}

export async function requireJoinedParticipant(
  context: QueryContext,
  { roomId, userId, socketId }: Required<ParticipantFilter>,
): Promise<ParticipantRow> {
  const [participant] = await lockParticipants(context, { roomId, userId, socketId });
  if (!participant) throw new ApiError('invalid_state', `this socket has not joined roomId=${roomId}`);
  return participant;
}

export function listExpiredParticipants(context: QueryContext, kind: RoomKind): Promise<ParticipantRow[]> {
  return selectParticipants(context).where('kind', '=', kind).where('expiresAt', '<=', context.clock.now()).execute();
}

/** An existing participant keeps their `canPublish`. */
export async function upsertParticipant(
  { db, clock }: QueryContext,
  participant: Omit<Insertable<RoomParticipants>, 'joinedAt'>,
): Promise<void> {
  const { socketId, expiresAt } = participant;
  await db
    .insertInto('roomParticipants')
    .values({ ...participant, joinedAt: clock.now() })
    .onConflict((conflict) => conflict.columns(['roomId', 'userId']).doUpdateSet({ socketId, expiresAt }))
    .execute();
}

export async function updateParticipant(
  { db }: QueryContext,
  { roomId, userId }: ParticipantKey,
  changes: Updateable<RoomParticipants>,
): Promise<void> {
  await db
    .updateTable('roomParticipants')
    .set(changes)
    .where('roomId', '=', roomId)
    .where('userId', '=', userId)
    .execute();
}

/** Skips the owner of a room who publishes nothing, so that a stream without a picture ends. */
export async function extendParticipants(
  { db }: QueryContext,
  socketId: string,
  expiresAt: Date,
): Promise<(ParticipantKey & { isOwner: boolean })[]> {
  const { rows } = await sql<ParticipantKey & { isOwner: boolean }>`
    update room_participants participant set expires_at = ${expiresAt}
    from rooms
    where participant.socket_id = ${socketId} and rooms.id = participant.room_id and (
      rooms.owner_id <> participant.user_id
      or exists (select from room_feeds where room_id = participant.room_id and user_id = participant.user_id)
    )
    returning participant.room_id, participant.user_id, rooms.owner_id = participant.user_id as is_owner`.execute(db);
  return rows;
}

export async function deleteParticipant({ db }: QueryContext, { roomId, userId }: ParticipantKey): Promise<void> {
  await db.deleteFrom('roomParticipants').where('roomId', '=', roomId).where('userId', '=', userId).execute();
}
