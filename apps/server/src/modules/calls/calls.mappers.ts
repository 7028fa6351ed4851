import { type Call, RING_TIMEOUT_MS } from '@short-video/contract/calls';
import type { Context } from '../../context';
import { addMs, SECOND_MS } from '../../infra/clock';
import { toUserSummary } from '../users/users.mappers';
import type { CallRow, StoredCall } from './calls.repository';

/** A call is missed from its deadline on, also before the job has stored that. */
export function getCallStatus({ clock }: Context, call: StoredCall): Call['status'] {
  const isOverdue = call.status === 'ringing' && addMs(call.createdAt, RING_TIMEOUT_MS) <= clock.now();
  return isOverdue ? 'missed' : call.status;
}

export function getCallDurationSec({ startedAt, endedAt }: StoredCall): number {
  return startedAt && endedAt ? Math.round((endedAt.getTime() - startedAt.getTime()) / SECOND_MS) : 0;
}

export function toCall(context: Context, viewerId: string, row: CallRow): Call {
  return {
    id: row.id,
    callerId: row.callerId,
    calleeId: row.calleeId,
    peer: toUserSummary(context, viewerId === row.callerId ? row.callee : row.caller),
    kind: row.kind,
    status: getCallStatus(context, row),
    startedAt: row.startedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    durationSec: getCallDurationSec(row),
  };
}
