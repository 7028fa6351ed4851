import { notificationEvents, notificationRoutes } from '@short-video/contract/notifications';
import { handleRoute } from '../../infra/http/route-handler';
import { handleEvent } from '../../infra/realtime/event-handler';
import { deleteDisabledType, insertDisabledType, listDisabledTypes } from './notification-settings.repository';
import { markActivityRead } from './notifications.repository';
import { listNotifications } from './notifications.service';
import { setPresence, setPushToken } from './push.service';

export const notificationHandlers = [
  handleRoute(notificationRoutes.listNotifications, listNotifications),
  handleRoute(notificationRoutes.markNotificationsRead, (context, { viewerId, body }) =>
    markActivityRead(context, viewerId, new Date(body.until)),
  ),
  handleRoute(notificationRoutes.getNotificationSettings, async (context, { viewerId }) => ({
    disabledTypes: await listDisabledTypes(context, viewerId),
  })),
  handleRoute(notificationRoutes.enableNotificationType, (context, { viewerId, params }) =>
    deleteDisabledType(context, { userId: viewerId, type: params.type }),
  ),
  handleRoute(notificationRoutes.disableNotificationType, (context, { viewerId, params }) =>
    insertDisabledType(context, { userId: viewerId, type: params.type }),
  ),
  handleRoute(notificationRoutes.setPushToken, (context, { sessionId, body }) =>
    setPushToken(context, { ...body, sessionId }),
  ),
];

export const notificationEventHandlers = [
  handleEvent(notificationEvents.setPresence, (_context, { socket, payload }) =>
    setPresence(socket, payload.isForeground),
  ),
];
