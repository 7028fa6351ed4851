import { RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { ApiError } from '@short-video/contract/errors';
import type { InferResult, Insertable, Updateable } from 'kysely';
import { addMs } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import type { Calls } from '../../infra/database/schema.generated';
import { isUnblockedUser } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';

export interface CallParams {
  viewerId: string;
  callId: string;
}

function selectCalls({ db }: QueryContext) {
  return db.selectFrom('calls').selectAll();
}

export type StoredCall = InferResult<ReturnType<typeof selectCalls>>[number];

/** It applies no access check. */
function selectCallWithParties(context: QueryContext, { viewerId, callId }: CallParams) {
  return selectCalls(context)
    .select(selectUserSummary(viewerId, 'calls.callerId').as('caller'))
    .select(selectUserSummary(viewerId, 'calls.calleeId').as('callee'))
    .where('id', '=', callId);
}

export type CallRow = InferResult<ReturnType<typeof selectCallWithParties>>[number];

export function getCallRow(context: QueryContext, params: CallParams): Promise<CallRow> {
  return selectCallWithParties(context, params).executeTakeFirstOrThrow();
}

export function requireOwnCall(context: QueryContext, { viewerId, callId }: CallParams): Promise<CallRow> {
  return selectCallWithParties(context, { viewerId, callId })
    .where((eb) => eb.or({ callerId: viewerId, calleeId: viewerId }))
    .where(isUnblockedUser(viewerId, 'calls.callerId'))
    .where(isUnblockedUser(viewerId, 'calls.calleeId'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `callId=${callId} not found`));
}

export function lockCall(transaction: QueryContext, callId: string): Promise<StoredCall | undefined> {
  return selectCalls(transaction).where('id', '=', callId).forUpdate().executeTakeFirst();
}

/** A user has at most one call that is ringing or connected. */
export function findOpenCall(context: QueryContext, userId: string): Promise<StoredCall | undefined> {
  return selectCalls(context)
    .where('endedAt', 'is', null)
    .where((eb) => eb.or({ callerId: userId, calleeId: userId }))
    .executeTakeFirst();
}

export function listUnansweredCalls(context: QueryContext): Promise<StoredCall[]> {
  return selectCalls(context)
    .where('endedAt', 'is', null)
    .where('status', '=', 'ringing')
    .where('createdAt', '<=', addMs(context.clock.now(), -RING_TIMEOUT_MS))
    .execute();
}

export async function insertCall({ db }: QueryContext, call: Insertable<Calls>): Promise<void> {
  await db.insertInto('calls').values(call).execute();
}

export async function updateCall({ db }: QueryContext, callId: string, changes: Updateable<Calls>): Promise<void> {
  await db.updateTable('calls').set(changes).where('id', '=', callId).execute();
}
