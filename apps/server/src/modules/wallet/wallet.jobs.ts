import { handleJob } from '../../infra/jobs/job-handler';
import { distributeCreatorFund } from './creator-fund.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    distributeCreatorFund: EmptyPayload;
  }
}

export const walletJobs = [handleJob('distributeCreatorFund', distributeCreatorFund, { cron: '5 * * * *' })];
