import { handleJob } from '../../infra/jobs/job-handler';
import { purgeDeletedAccounts } from './deletion.service';
import { buildExport, deleteExpiredExports } from './exports.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    purgeDeletedAccounts: EmptyPayload;
    buildExport: { exportId: string };
    deleteExpiredExports: EmptyPayload;
  }
}

export const accountJobs = [
  handleJob('purgeDeletedAccounts', purgeDeletedAccounts, { cron: '23 * * * *' }),
  handleJob('buildExport', buildExport, { runner: 'background' }),
  handleJob('deleteExpiredExports', deleteExpiredExports, { cron: '41 * * * *' }),
];
