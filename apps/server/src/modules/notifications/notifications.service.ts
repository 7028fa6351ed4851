import {
  type Notification,
  type NotificationEvent,
  notificationEvents,
  type NotificationType,
} from '@short-video/contract/notifications';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import { addMs, DAY_MS } from '../../infra/clock';
import type { QueryContext } from '../../infra/database/database';
import { mapPage } from '../../infra/database/pagination';
import { emitEvent, getUserChannel } from '../../infra/realtime/realtime-server';
import { toNotification } from './notifications.mappers';
import {
  deleteNotificationsBefore,
  type DeliveryParams,
  findNotification,
  fetchActivity,
  markDelivered,
  upsertNotification,
} from './notifications.repository';
import { pushNotification } from './push.service';

const RETENTION_MS = 90 * DAY_MS;

interface NewNotification {
  type: NotificationType;
  recipientId: string;
  /** null for `badge` and `moderation`, which name no staff member. */
  actorId: string | null;
  /** For `like`, `comment`, `reply` and `mention`. */
  videoId?: string;
  /** For `comment`, `reply`, and a `mention` in a comment. */
  commentId?: string;
  /** For `message`. */
  messageId?: string;
  /** For `live_start`. */
  streamId?: string;
  /** The title of a stream, the name of a gift, a badge decision, or the whole text of a `moderation` notification. */
  detail?: string;
}

/** Groups the likes of one video, and keeps an action that is undone and repeated from notifying again. */
function getGroupKey({ type, actorId, videoId, commentId, streamId }: NewNotification): string | null {
  if (type === 'like' || type === 'mention') return `${type}:${commentId ?? videoId}`;
  if (type === 'follow' || type === 'follow_request') return `${type}:${actorId}`;
  if (type === 'live_start') return `${type}:${streamId}`;
  return null;
}

/**
 * Stores a notification and enqueues its delivery. It does nothing when the actor is the recipient. Blocks, the
 * visibility of the video or comment and the recipient's settings are checked at delivery.
 */
export async function createNotification(transaction: QueryContext, notification: NewNotification): Promise<void> {
  if (notification.actorId === notification.recipientId) return;
  await upsertNotification(transaction, { ...notification, groupKey: getGroupKey(notification) });
}

export function emitNotification(context: Context, recipientId: string, event: NotificationEvent): void {
  emitEvent(context, [getUserChannel(recipientId)], notificationEvents.notificationReceived, event);
}

export async function deliverNotification(context: Context, params: DeliveryParams): Promise<void> {
  const row = await findNotification(context, params);
  if (!row) return;

  const notification = toNotification(context, row);
  const isSilent = row.isDisabled || row.deliveredAt !== null;
  emitNotification(context, row.recipientId, { notification, isSilent });
  if (isSilent) return;

  await pushNotification(context, row.recipientId, notification);
  await markDelivered(context, params);
}

export async function listNotifications(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<Notification>> {
  return mapPage(await fetchActivity(context, viewerId, query), (row) => toNotification(context, row));
}

export function deleteOldNotifications(context: Context): Promise<void> {
  return deleteNotificationsBefore(context, addMs(context.clock.now(), -RETENTION_MS));
}
