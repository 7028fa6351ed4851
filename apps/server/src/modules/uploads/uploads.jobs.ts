import { handleJob } from '../../infra/jobs/job-handler';
import { deleteExpiredUploads } from './uploads.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deleteExpiredUploads: EmptyPayload;
  }
}

export const uploadJobs = [handleJob('deleteExpiredUploads', deleteExpiredUploads, { cron: '7 * * * *' })];
