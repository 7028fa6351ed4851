import { handleJob } from '../../infra/jobs/job-handler';
import { deleteOutdatedVideoStats } from './analytics.repository';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deleteOutdatedVideoStats: EmptyPayload;
  }
}

export const analyticsJobs = [handleJob('deleteOutdatedVideoStats', deleteOutdatedVideoStats, { cron: '37 0 * * *' })];
