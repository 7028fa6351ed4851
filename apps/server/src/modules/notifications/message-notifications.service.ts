/** Messages are the most frequent notifications, so one that needs no push skips the queue. */
import type { PreviewSource } from '@short-video/contract/message-preview';
import type { NotificationEvent } from '@short-video/contract/notifications';
import type { Context } from '../../context';
import { toUserSummary } from '../users/users.mappers';
import { getMessageContent } from './notifications.mappers';
import { getMessageDeliveryInfo } from './notifications.repository';
import { createNotification } from './notifications.service';
import { isForegroundOnThisServer } from './push.service';

interface NotifiedMessage extends PreviewSource {
  id: string;
  senderId: string;
  recipientId: string;
  createdAt: Date;
}

/** Returns the event for `emitNotification` after the transaction, or null when the queue delivers it. */
export async function prepareMessageNotification(
  transaction: Context,
  message: NotifiedMessage,
): Promise<NotificationEvent | null> {
  const { id, senderId: actorId, recipientId } = message;
  const { actor, isDisabled, pushSessionIds } = await getMessageDeliveryInfo(transaction, { actorId, recipientId });
  if (!pushSessionIds.every((sessionId) => isForegroundOnThisServer(transaction, sessionId))) {
    await createNotification(transaction, { type: 'message', actorId, recipientId, messageId: id });
    return null;
  }
  return {
    isSilent: isDisabled,
    notification: {
      ...getMessageContent(actorId, message),
      id,
      type: 'message',
      actor: toUserSummary(transaction, actor),
      coverUrl: null,
      isRead: false,
      createdAt: message.createdAt.toISOString(),
    },
  };
}
