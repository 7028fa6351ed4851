import { handleJob } from '../../infra/jobs/job-handler';
import { renderMessageVideo } from './attachments.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    renderMessageVideo: { messageId: string };
  }
}

export const messagingJobs = [handleJob('renderMessageVideo', renderMessageVideo, { runner: 'render' })];
