import { handleJob } from '../../infra/jobs/job-handler';
import { endOverdueBattles } from './battles.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    endOverdueBattles: EmptyPayload;
  }
}

export const battleJobs = [handleJob('endOverdueBattles', endOverdueBattles, { cron: '* * * * *' })];
