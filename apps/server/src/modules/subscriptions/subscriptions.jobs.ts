import { handleJob } from '../../infra/jobs/job-handler';
import { renewSubscriptions } from './renewals.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    renewSubscriptions: EmptyPayload;
  }
}

export const subscriptionJobs = [handleJob('renewSubscriptions', renewSubscriptions, { cron: '* * * * *' })];
