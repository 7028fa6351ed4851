import type { ServerModule } from '../../server-module';
import { notificationJobs } from './notifications.jobs';
import { notificationEventHandlers, notificationHandlers } from './notifications.routes';

export const notificationsModule: ServerModule = {
  routes: notificationHandlers,
  events: notificationEventHandlers,
  jobs: notificationJobs,
};
