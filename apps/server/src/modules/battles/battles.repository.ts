import { ApiError } from '@short-video/contract/errors';
import { type InferResult, type Insertable, sql, type Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import type { Battles } from '../../infra/database/schema.generated';
import { isUnblockedUser } from '../access/access.predicates';

export interface BattleParams {
  viewerId: string;
  battleId: string;
}

const IS_OPEN = sql<boolean>`battles.status in ('invited', 'active')`;

function selectBattles({ db }: QueryContext) {
  return db
    .selectFrom('battles')
    .innerJoin('liveStreams as inviting', 'inviting.id', 'invitingStreamId')
    .innerJoin('liveStreams as invited', 'invited.id', 'invitedStreamId')
    .selectAll('battles')
    .select(['inviting.hostId as invitingHostId', 'invited.hostId as invitedHostId']);
}

export type BattleRow = InferResult<ReturnType<typeof selectBattles>>[number];

export function findBattle(context: QueryContext, battleId: string): Promise<BattleRow | undefined> {
  return selectBattles(context).where('battles.id', '=', battleId).executeTakeFirst();
}

export function getBattle(context: QueryContext, battleId: string): Promise<BattleRow> {
  return selectBattles(context).where('battles.id', '=', battleId).executeTakeFirstOrThrow();
}

export function requireOwnBattle(context: QueryContext, { viewerId, battleId }: BattleParams): Promise<BattleRow> {
  return selectBattles(context)
    .where('battles.id', '=', battleId)
    .where((eb) => eb.or({ 'inviting.hostId': viewerId, 'invited.hostId': viewerId }))
    .where(isUnblockedUser(viewerId, 'inviting.hostId'))
    .where(isUnblockedUser(viewerId, 'invited.hostId'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `battleId=${battleId} not found`));
}

const selectOpenBattle = defineQuery((context, { streamId }: { streamId: string }) =>
  selectBattles(context)
    .where(IS_OPEN)
    .where((eb) => eb.or({ invitingStreamId: streamId, invitedStreamId: streamId })),
);

/** A stream has at most one battle that is invited or active. Its deadline may have passed. */
export async function findOpenBattle(context: QueryContext, streamId: string): Promise<BattleRow | undefined> {
  const [battle] = await selectOpenBattle(context, { streamId });
  return battle;
}

export function listOverdueBattles(context: QueryContext): Promise<BattleRow[]> {
  return selectBattles(context).where(IS_OPEN).where('endsAt', '<=', context.clock.now()).execute();
}

export async function insertBattle({ db }: QueryContext, battle: Insertable<Battles>): Promise<void> {
  await db.insertInto('battles').values(battle).execute();
}

export async function updateBattle(
  { db }: QueryContext,
  battleId: string,
  changes: Updateable<Battles>,
): Promise<void> {
  await db.updateTable('battles').set(changes).where('id', '=', battleId).execute();
}

/** Does nothing unless the stream is in a battle whose deadline has not passed. */
export const addBattleScore = defineQuery(({ db, clock }, { streamId, coins }: { streamId: string; coins: number }) =>
  db
    .updateTable('battles')
    .set({
      invitingScore: sql`inviting_score + case inviting_stream_id when ${streamId} then ${coins} else 0 end`,
      invitedScore: sql`invited_score + case invited_stream_id when ${streamId} then ${coins} else 0 end`,
    })
    .where((eb) => eb.or({ invitingStreamId: streamId, invitedStreamId: streamId }))
    .where('status', '=', 'active')
    .where('endsAt', '>', clock.now()),
);
