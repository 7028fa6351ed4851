import { callUpdateEvent } from '@short-video/contract/calls';
import type { Context } from '../../context';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { toCall } from './calls.mappers';
import { getCallRow, type StoredCall } from './calls.repository';

export async function emitCallUpdate(
  context: Context,
  { id: callId, callerId, calleeId }: Pick<StoredCall, 'id' | 'callerId' | 'calleeId'>,
): Promise<void> {
  for (const viewerId of [callerId, calleeId]) {
    const call = toCall(context, viewerId, await getCallRow(context, { viewerId, callId }));
    emitEvent(context, [getUserChannel(viewerId)], callUpdateEvent, call);
  }
}
