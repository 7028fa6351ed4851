import { handleJob } from '../../infra/jobs/job-handler';
import { deleteExpiredLoginRows } from './login-codes.repository';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deleteExpiredLoginRows: EmptyPayload;
  }
}

export const authJobs = [handleJob('deleteExpiredLoginRows', deleteExpiredLoginRows, { cron: '*/10 * * * *' })];
