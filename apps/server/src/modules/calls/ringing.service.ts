import { type Call, type NewCall, RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { acquireLock, runTransaction } from '../../infra/database/database';
import { assertSameRequest, hashRequest } from '../../infra/idempotency';
import { lockUserPair } from '../access/access.repository';
import { requireAcceptedConversation } from '../messaging/conversations.service';
import { appendCallLog } from '../messaging/messages.service';
import { createNotification } from '../notifications/notifications.service';
import { enqueueDeadlineJob } from '../rooms/deadline-jobs';
import { insertRoom } from '../rooms/rooms.repository';
import { addPublishers } from '../rooms/rooms.service';
import { requireSfuClient } from '../rooms/sfu-handles.service';
import { emitCallUpdate } from './call-events';
import { getCallStatus } from './calls.mappers';
import { type CallParams, findOpenCall, insertCall, lockCall, requireOwnCall, updateCall } from './calls.repository';
import { finishCall, getCall } from './calls.service';

type StartParams = NewCall & { callerId: string; requestHash: string; sfuUrl: string };

async function connectCall(transaction: Context, { viewerId, callId }: CallParams): Promise<void> {
  const call = await lockCall(transaction, callId);
  if (call?.calleeId !== viewerId || getCallStatus(transaction, call) !== 'ringing') {
    throw new ApiError('invalid_state', `callId=${callId} is not ringing for userId=${viewerId}`);
  }
  await updateCall(transaction, callId, { status: 'connected', startedAt: transaction.clock.now() });
  await addPublishers(transaction, { roomId: callId, kind: 'call', userIds: [call.callerId, call.calleeId] });
}

/** Returns the id of the call between the two users, or null when the callee is busy. */
async function openCall(transaction: Context, { sfuUrl, ...call }: StartParams): Promise<string | null> {
  const { id, callerId, calleeId } = call;
  await lockUserPair(transaction, [callerId, calleeId]);
  await requireAcceptedConversation(transaction, { viewerId: callerId, peerId: calleeId });
  for (const userId of [callerId, calleeId].toSorted()) await acquireLock(transaction, `calls:${userId}`);

  const repeatedCall = await lockCall(transaction, id);
  if (repeatedCall) {
    assertSameRequest(repeatedCall, call.requestHash);
    return id;
  }

  const ownCall = await findOpenCall(transaction, callerId);
  if (ownCall?.status === 'ringing' && ownCall.callerId === calleeId) {
    await connectCall(transaction, { viewerId: callerId, callId: ownCall.id });
    return ownCall.id;
  }
  if (ownCall) throw new ApiError('already_in_call', `the caller is in callId=${ownCall.id}`);
  if (await findOpenCall(transaction, calleeId)) return null;

  await insertCall(transaction, { ...call, status: 'ringing', createdAt: transaction.clock.now() });
  await insertRoom(transaction, { id, kind: 'call', ownerId: callerId, sfuUrl });
  await enqueueDeadlineJob(transaction, 'call', RING_TIMEOUT_MS);
  await createNotification(transaction, { type: 'call', actorId: callerId, recipientId: calleeId });
  return id;
}

/** Idempotent. When two users call each other at once, the second request answers the call of the first. */
export async function startCall(
  context: Context,
  { viewerId, body }: { viewerId: string; body: NewCall },
): Promise<Call> {
  const parties = { callerId: viewerId, calleeId: body.calleeId };
  if (body.calleeId === viewerId) throw new ApiError('self_not_allowed', `calleeId=${viewerId} is the caller`);
  const sfuUrl = await requireSfuClient(context).selectServer();
  for (const userId of Object.values(parties)) {
    const call = await findOpenCall(context, userId);
    if (call && getCallStatus(context, call) === 'missed') await finishCall(context, call.id);
  }

  const params = { ...body, ...parties, sfuUrl, requestHash: hashRequest(viewerId, body) };
  const callId = await runTransaction(context, (transaction) => openCall(transaction, params));
  if (callId === null) {
    await appendCallLog(context, { ...parties, callId: body.id, kind: body.kind, status: 'missed', durationSec: 0 });
    throw new ApiError('callee_busy', `calleeId=${body.calleeId} is in another call`);
  }
  await emitCallUpdate(context, { id: callId, ...parties });
  return getCall(context, { viewerId, callId });
}

/** Succeeds once, so that only one of the callee's devices joins the room. */
export async function answerCall(context: Context, params: CallParams): Promise<Call> {
  const call = await requireOwnCall(context, params);
  await runTransaction(context, (transaction) => connectCall(transaction, params));
  await emitCallUpdate(context, call);
  return getCall(context, params);
}

export async function getIncomingCall(context: Context, viewerId: string): Promise<{ call: Call | null }> {
  const call = await findOpenCall(context, viewerId);
  const isIncoming = call?.calleeId === viewerId && getCallStatus(context, call) === 'ringing';
  return { call: isIncoming ? await getCall(context, { viewerId, callId: call.id }) : null };
}
