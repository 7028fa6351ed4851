import { type Message, messagingEvents } from '@short-video/contract/messaging';
import type { NotificationEvent } from '@short-video/contract/notifications';
import type { Context } from '../../context';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { emitNotification } from '../notifications/notifications.service';
import { loadMessage } from './message-history.service';
import { findVisibleMessage, type MessageRow } from './messages.repository';
import type { MessageWithState } from './messaging.mappers';

export interface AppendedMessage {
  row: MessageWithState;
  notificationEvent: NotificationEvent | null;
}

/** Emits a new message to the devices of both members, and returns it as its sender sees it. */
export async function emitNewMessage(context: Context, { row, notificationEvent }: AppendedMessage): Promise<Message> {
  const { messageReceived } = messagingEvents;
  const message = await loadMessage(context, row.senderId, row);
  emitEvent(context, [getUserChannel(row.senderId)], messageReceived, { message });
  if (row.state !== 'declined') {
    const payload = { message: await loadMessage(context, row.recipientId, row) };
    emitEvent(context, [getUserChannel(row.recipientId)], messageReceived, payload);
  }
  if (notificationEvent) emitNotification(context, row.recipientId, notificationEvent);
  return message;
}

/** Emits the stored state of a message to each member who may see it. */
export async function emitMessageUpdate(context: Context, { id, senderId, recipientId }: MessageRow): Promise<void> {
  for (const viewerId of [senderId, recipientId]) {
    const row = await findVisibleMessage(context, { viewerId, messageId: id });
    if (!row) continue;
    const message = await loadMessage(context, viewerId, row);
    emitEvent(context, [getUserChannel(viewerId)], messagingEvents.messageUpdated, { message });
  }
}

export function emitConversationUpdate(context: Context, { userId, peerId }: { userId: string; peerId: string }): void {
  emitEvent(context, [getUserChannel(userId)], messagingEvents.conversationUpdated, { peerId });
}
