import { ApiError } from '@short-video/contract/errors';
import {
  type Chat,
  type ConversationState,
  MAX_REQUEST_MESSAGE_COUNT,
  type NewMessage,
} from '@short-video/contract/messaging';
import type { Privacy, User } from '@short-video/contract/users';

export interface Recipient {
  id: string;
  ageBand: User['ageBand'];
  messagePermission: Privacy['messagePermission'];
  followsSender: boolean;
  isFollowedBySender: boolean;
}

export type FirstMessageOutcome = 'accepted' | 'request' | 'silent_request' | 'refused';

/** A teen gets messages and calls from current followers only, whatever the state of the conversation. */
export function isUnfollowedTeen({
  ageBand,
  isFollowedBySender,
}: Pick<Recipient, 'ageBand' | 'isFollowedBySender'>): boolean {
  return ageBand === 'teen' && !isFollowedBySender;
}

export function getFirstMessageOutcome(recipient: Recipient): FirstMessageOutcome {
  const { messagePermission, followsSender, isFollowedBySender } = recipient;
  if (messagePermission === 'nobody' || isUnfollowedTeen(recipient)) return 'refused';
  if (followsSender) return 'accepted';
  return messagePermission === 'followers' && !isFollowedBySender ? 'silent_request' : 'request';
}

/** A declined request gives its sender the same result as a pending one. */
export function getSendPermission(
  recipient: Recipient,
  conversation?: { state: ConversationState; requesterId: string; lastSequence: number },
): Chat['permission'] {
  if (isUnfollowedTeen(recipient)) return 'refused';
  const isReplyToRequest = conversation?.requesterId === recipient.id;
  if (conversation?.state === 'accepted' || isReplyToRequest) return 'any';

  const outcome = getFirstMessageOutcome(recipient);
  if (outcome === 'refused') return 'refused';
  if (outcome === 'accepted') return 'any';
  return (conversation?.lastSequence ?? 0) < MAX_REQUEST_MESSAGE_COUNT ? 'text_only' : 'limit_reached';
}

/** The error is the same for every cause of a refusal, so that it does not reveal the recipient's age band. */
export function createRefusalError(recipientId: string): ApiError {
  return new ApiError('messaging_refused', `recipientId=${recipientId} does not accept messages from the caller`);
}

export function assertSendPermission(permission: Chat['permission'], { type, recipientId }: NewMessage): void {
  if (permission === 'refused') throw createRefusalError(recipientId);
  if (permission === 'limit_reached') {
    throw new ApiError(
      'request_limit_reached',
      `the request to recipientId=${recipientId} already has ${MAX_REQUEST_MESSAGE_COUNT} messages`,
    );
  }
  if (permission === 'text_only' && type !== 'text' && type !== 'emoji') {
    throw new ApiError('request_text_only', `type=${type} requires an accepted conversation`);
  }
}
