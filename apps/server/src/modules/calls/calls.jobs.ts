import { handleJob } from '../../infra/jobs/job-handler';
import { endOverdueCalls } from './calls.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    endOverdueCalls: EmptyPayload;
  }
}

export const callJobs = [handleJob('endOverdueCalls', endOverdueCalls, { cron: '* * * * *' })];
