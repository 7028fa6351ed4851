import { notificationRoutes, type NotificationType, type PushToken } from '@short-video/contract/notifications';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createNotificationsApi(sendRequest: SendRequest) {
  return {
    listNotifications: (query: PageQueryInput = {}) => sendRequest(notificationRoutes.listNotifications, { query }),
    markNotificationsRead: (until: string) =>
      sendRequest(notificationRoutes.markNotificationsRead, { body: { until } }),
    getNotificationSettings: () => sendRequest(notificationRoutes.getNotificationSettings, {}),
    enableNotificationType: (type: NotificationType) =>
      sendRequest(notificationRoutes.enableNotificationType, { params: { type } }),
    disableNotificationType: (type: NotificationType) =>
      sendRequest(notificationRoutes.disableNotificationType, { params: { type } }),
    setPushToken: (body: PushToken) => sendRequest(notificationRoutes.setPushToken, { body }),
  };
}
