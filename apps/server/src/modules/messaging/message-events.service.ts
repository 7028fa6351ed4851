import { type Message, messagingEvents } from '@short-video/contract/messaging';
import type { Context } from '../../context';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { loadMessage } from './message-history.service';
import { findVisibleMessage, type MessageRow } from './messages.repository';
import type { MessageWithState } from './messaging.mappers';

/** Emits a new message to the devices of both members, and returns it as its sender sees it. */
export async function emitNewMessage(context: Context, row: MessageWithState): Promise<Message> {
  const { messageReceived } = messagingEvents;
  const message = await loadMessage(context, row.senderId, row);
  emitEvent(context, [getUserChannel(row.senderId)], messageReceived, { message });
  if (row.state !== 'declined') {
    const payload = { message: await loadMessage(context, row.recipientId, row) };
    emitEvent(context, [getUserChannel(row.recipientId)], messageReceived, payload);
  }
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
