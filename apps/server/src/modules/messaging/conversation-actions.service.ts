import { ApiError } from '@short-video/contract/errors';
import { messagingEvents } from '@short-video/contract/messaging';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { lockUserPair } from '../access/access.repository';
import {
  type ConversationParams,
  type Membership,
  requireMembership,
  updateConversationState,
  updateMember,
} from './conversations.repository';
import { emitConversationUpdate } from './message-events.service';
import { countUnreadMessages, markMessagesRead } from './messages.repository';

/** Runs `applyChange` while no message can be added, and returns the membership from before the change. */
async function changeConversation(
  context: Context,
  params: ConversationParams,
  applyChange: (transaction: Context, membership: Membership) => Promise<void>,
): Promise<Membership> {
  const { peerId } = await requireMembership(context, params);
  return runTransaction(context, async (transaction) => {
    await lockUserPair(transaction, [params.viewerId, peerId]);
    const membership = await requireMembership(transaction, params);
    await applyChange(transaction, membership);
    return membership;
  });
}

/** The sender of the request is told of an acceptance only. */
export async function answerRequest(
  context: Context,
  { state, ...params }: ConversationParams & { state: 'accepted' | 'declined' },
): Promise<void> {
  const { viewerId, conversationId } = params;
  const { peerId } = await changeConversation(context, params, async (transaction, membership) => {
    if (membership.state === 'accepted' && state === 'accepted') return;
    if (membership.mailbox === 'inbox') {
      throw new ApiError('invalid_state', `conversationId=${conversationId} is not a request to the caller`);
    }
    await updateConversationState(transaction, conversationId, state);
  });
  emitConversationUpdate(context, { userId: viewerId, peerId });
  if (state === 'accepted') emitConversationUpdate(context, { userId: peerId, peerId: viewerId });
}

export async function setConversationMuted(
  context: Context,
  { isMuted, ...params }: ConversationParams & { isMuted: boolean },
): Promise<void> {
  const membership = await requireMembership(context, params);
  await updateMember(context, params, { isMuted });
  emitConversationUpdate(context, membership);
}

/** Deletes the viewer's copy of the history. The next message lists the conversation again. */
export async function deleteConversation(context: Context, params: ConversationParams): Promise<void> {
  const membership = await changeConversation(context, params, (transaction, { lastSequence }) =>
    updateMember(transaction, params, { deletedSequence: lastSequence, unreadCount: 0, lastMessageAt: null }),
  );
  emitConversationUpdate(context, membership);
}

/** The sender of a request gets no read receipt. */
export async function markConversationRead(
  context: Context,
  { sequence, ...params }: ConversationParams & { sequence: number },
): Promise<void> {
  const readAt = context.clock.now();
  const { userId, peerId, state } = await changeConversation(context, params, async (transaction, membership) => {
    await markMessagesRead(transaction, membership, { sequence, readAt });
    await updateMember(transaction, params, { unreadCount: await countUnreadMessages(transaction, membership) });
  });
  const userIds = state === 'accepted' ? [userId, peerId] : [userId];
  const receipt = { readerId: userId, senderId: peerId, sequence, readAt: readAt.toISOString() };
  emitEvent(context, userIds.map(getUserChannel), messagingEvents.messagesRead, receipt);
}
