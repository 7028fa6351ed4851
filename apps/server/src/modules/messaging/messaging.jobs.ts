import { handleJob } from '../../infra/jobs/job-handler';
import { renderMessageVideo, resumeMessageRenders } from './attachments.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    renderMessageVideo: { messageId: string };
    resumeMessageRenders: EmptyPayload;
  }
}

export const messagingJobs = [
  handleJob('renderMessageVideo', renderMessageVideo, { runner: 'render' }),
  handleJob('resumeMessageRenders', resumeMessageRenders, { cron: '*/10 * * * *' }),
];
