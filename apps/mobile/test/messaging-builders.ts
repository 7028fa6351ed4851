import { randomUUID } from 'node:crypto';
import type { Conversation, Message } from '@short-video/contract/messaging';
import type { Notification } from '@short-video/contract/notifications';
import { buildUser } from './builders';

export const me = buildUser();
export const peer = buildUser({ handle: 'maya', name: 'Maya' });
export const conversationId = randomUUID();

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: conversationId,
    memberIds: [me.id, peer.id],
    peer,
    state: 'accepted',
    requesterId: peer.id,
    isMuted: false,
    unreadCount: 0,
    preview: 'Hello',
    lastMessageAt: new Date().toISOString(),
    ...fields,
  };
}

/** From `peer` to `me`. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId,
    sequence: 1,
    senderId: peer.id,
    recipientId: me.id,
    type: 'text',
    body: 'Hello',
    mediaUrl: null,
    coverUrl: null,
    isProcessing: false,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    video: null,
    call: null,
    isUnsent: false,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  };
}

export function buildOwnMessage(fields: Partial<Message> = {}): Message {
  return buildMessage({ senderId: me.id, recipientId: peer.id, ...fields });
}

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'follow',
    actor: peer,
    text: 'started following you',
    coverUrl: null,
    targetPath: `/users/${peer.id}`,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
