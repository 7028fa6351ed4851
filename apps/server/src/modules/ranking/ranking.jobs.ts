import { handleJob } from '../../infra/jobs/job-handler';
import { refreshRankKeys } from './ranking.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    refreshRankKeys: EmptyPayload;
  }
}

export const rankingJobs = [handleJob('refreshRankKeys', refreshRankKeys, { cron: '* * * * *' })];
