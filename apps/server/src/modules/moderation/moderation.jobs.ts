import { handleJob } from '../../infra/jobs/job-handler';
import { mailAppealDecision } from './appeals.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    mailAppealDecision: { appealId: string };
  }
}

export const moderationJobs = [handleJob('mailAppealDecision', mailAppealDecision)];
