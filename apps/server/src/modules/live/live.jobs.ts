import { handleJob } from '../../infra/jobs/job-handler';
import { notifyLiveStart } from './live-notifications.service';
import { endOverdueStreams } from './live-streams.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    notifyLiveStart: { streamId: string; cursor?: string };
    endOverdueStreams: EmptyPayload;
  }
}

export const liveJobs = [
  handleJob('notifyLiveStart', notifyLiveStart),
  handleJob('endOverdueStreams', endOverdueStreams, { cron: '* * * * *' }),
];
