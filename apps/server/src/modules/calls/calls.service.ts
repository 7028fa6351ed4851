import type { Call } from '@short-video/contract/calls';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { appendCallLog } from '../messaging/messages.service';
import { listExpiredParticipants } from '../rooms/participants.repository';
import { closeRoom, emitRoomEnded } from '../rooms/rooms.service';
import { emitCallUpdate } from './call-events';
import { getCallDurationSec, getCallStatus, toCall } from './calls.mappers';
import {
  type CallParams,
  findOpenCall,
  listUnansweredCalls,
  lockCall,
  requireOwnCall,
  type StoredCall,
  updateCall,
} from './calls.repository';

export async function getCall(context: Context, params: CallParams): Promise<Call> {
  return toCall(context, params.viewerId, await requireOwnCall(context, params));
}

function getFinalStatus(context: Context, call: StoredCall, endedById?: string): 'ended' | 'declined' | 'missed' {
  const status = getCallStatus(context, call);
  if (status === 'connected') return 'ended';
  return status === 'ringing' && endedById === call.calleeId ? 'declined' : 'missed';
}

/** Closes the room and logs the call in the chat. It does nothing for a call that is already finished. */
export async function finishCall(context: Context, callId: string, endedById?: string): Promise<void> {
  const call = await runTransaction(context, async (transaction) => {
    const openCall = await lockCall(transaction, callId);
    if (!openCall || openCall.endedAt) return null;

    const changes = { status: getFinalStatus(context, openCall, endedById), endedAt: context.clock.now() };
    await updateCall(transaction, callId, changes);
    await closeRoom(transaction, callId);
    return { ...openCall, ...changes };
  });
  if (!call) return;

  emitRoomEnded(context, callId);
  await emitCallUpdate(context, call);
  await appendCallLog(context, { ...call, callId, durationSec: getCallDurationSec(call) });
}

export async function endCall(context: Context, params: CallParams): Promise<Call> {
  await requireOwnCall(context, params);
  await finishCall(context, params.callId, params.viewerId);
  return getCall(context, params);
}

export async function endUserCalls(context: Context, userId: string): Promise<void> {
  const call = await findOpenCall(context, userId);
  if (call) await finishCall(context, call.id);
}

export async function endCallBetween(context: Context, [firstId, secondId]: [string, string]): Promise<void> {
  const call = await findOpenCall(context, firstId);
  if (call && [call.callerId, call.calleeId].includes(secondId)) await finishCall(context, call.id);
}

/** Finishes the calls that have rung for too long, and those with a party who has not reconnected in time. */
export async function endOverdueCalls(context: Context): Promise<void> {
  for (const call of await listUnansweredCalls(context)) await finishCall(context, call.id);
  for (const { roomId } of await listExpiredParticipants(context, 'call')) await finishCall(context, roomId);
}
