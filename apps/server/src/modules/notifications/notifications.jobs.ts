import { handleJob } from '../../infra/jobs/job-handler';
import { deleteOldNotifications, deliverNotification } from './notifications.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deliverNotification: { notificationId: string; recipientId: string };
    deleteOldNotifications: EmptyPayload;
  }
}

export const notificationJobs = [
  handleJob('deliverNotification', deliverNotification),
  handleJob('deleteOldNotifications', deleteOldNotifications, { cron: '23 * * * *' }),
];
