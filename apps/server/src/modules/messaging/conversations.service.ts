import { ApiError } from '@short-video/contract/errors';
import {
  type Chat,
  type Conversation,
  type ConversationQuery,
  MAX_NEW_REQUESTS_PER_HOUR,
  messagingEvents,
  type NewMessage,
  type UnreadCounts,
} from '@short-video/contract/messaging';
import type { Page } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import type { QueryContext } from '../../infra/database/database';
import { mapPage } from '../../infra/database/pagination';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { countUnreadActivity } from '../notifications/notifications.repository';
import { toUserSummary } from '../users/users.mappers';
import {
  findConversation,
  findMembership,
  insertConversation,
  fetchConversations,
  listUnreadMemberships,
  type Membership,
  type PeerParams,
  requireRecipient,
  updateConversationState,
} from './conversations.repository';
import {
  assertSendPermission,
  createRefusalError,
  getFirstMessageOutcome,
  getSendPermission,
  isUnfollowedTeen,
} from './message-policy';
import { toConversation } from './messaging.mappers';

/** Checks that the viewer may send `message`, creates or accepts its conversation, and returns the conversationId. */
export async function openConversation(transaction: Context, viewerId: string, message: NewMessage): Promise<string> {
  const peerId = message.recipientId;
  const membership = await findMembership(transaction, { viewerId, peerId });
  if (membership?.state === 'accepted' && !isUnfollowedTeen(membership.recipient)) return membership.conversationId;

  const recipient = await requireRecipient(transaction, { viewerId, peerId });
  const permission = getSendPermission(recipient, membership);
  assertSendPermission(permission, message);
  const isAccepted = permission === 'any';
  if (membership) {
    if (isAccepted) await updateConversationState(transaction, membership.conversationId, 'accepted');
    return membership.conversationId;
  }

  if (!isAccepted) {
    const limit = { maxCount: MAX_NEW_REQUESTS_PER_HOUR, windowSec: 3600 };
    await transaction.rateLimiter.consumeQuota(`message-request:${viewerId}`, limit);
  }
  return insertConversation(transaction, {
    requesterId: viewerId,
    addresseeId: peerId,
    state: isAccepted ? 'accepted' : 'request',
    isSilentRequest: getFirstMessageOutcome(recipient) === 'silent_request',
  });
}

/** Throws `invalid_state` without an accepted conversation, and otherwise as a message to `peerId` would. */
export async function requireAcceptedConversation(context: QueryContext, params: PeerParams): Promise<Membership> {
  const membership = await findMembership(context, params);
  if (membership && isUnfollowedTeen(membership.recipient)) throw createRefusalError(params.peerId);
  if (membership?.state === 'accepted') return membership;

  await requireRecipient(context, params);
  throw new ApiError(
    'invalid_state',
    `the caller has no conversation with state=accepted with userId=${params.peerId}`,
  );
}

export async function sendTyping(context: Context, params: PeerParams): Promise<void> {
  await requireAcceptedConversation(context, params);
  emitEvent(context, [getUserChannel(params.peerId)], messagingEvents.typingReceived, { senderId: params.viewerId });
}

export async function getChat(context: Context, params: PeerParams): Promise<Chat> {
  const recipient = await requireRecipient(context, params);
  const row = await findConversation(context, params);
  return {
    peer: toUserSummary(context, recipient.summary),
    conversation: row ? toConversation(context, row) : null,
    permission: getSendPermission(recipient, row),
  };
}

export async function listConversations(
  context: Context,
  { viewerId, query }: { viewerId: string; query: ConversationQuery },
): Promise<Page<Conversation>> {
  return mapPage(await fetchConversations(context, viewerId, query), (row) => toConversation(context, row));
}

export async function getUnreadCounts(context: Context, viewerId: string): Promise<UnreadCounts> {
  const memberships = await listUnreadMemberships(context, viewerId);
  const inboxMemberships = memberships.filter(({ mailbox }) => mailbox === 'inbox');
  return {
    messages: inboxMemberships.reduce((total, { unreadCount }) => total + unreadCount, 0),
    requests: memberships.length - inboxMemberships.length,
    activity: await countUnreadActivity(context, viewerId),
  };
}
