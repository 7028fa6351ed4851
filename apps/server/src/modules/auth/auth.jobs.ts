import { handleJob } from '../../infra/jobs/job-handler';
import { deleteExpiredLoginRows } from './login-codes.repository';
import { revokeExpiredSessions } from './sessions.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deleteExpiredLoginRows: EmptyPayload;
    revokeExpiredSessions: EmptyPayload;
  }
}

export const authJobs = [
  handleJob('deleteExpiredLoginRows', deleteExpiredLoginRows, { cron: '*/10 * * * *' }),
  handleJob('revokeExpiredSessions', revokeExpiredSessions, { cron: '*/10 * * * *' }),
];
