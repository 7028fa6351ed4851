import { handleJob } from '../../infra/jobs/job-handler';
import { refreshTrends } from './trends.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    refreshTrends: EmptyPayload;
  }
}

export const discoveryJobs = [handleJob('refreshTrends', refreshTrends, { cron: '*/5 * * * *' })];
