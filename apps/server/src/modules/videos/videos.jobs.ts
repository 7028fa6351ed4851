import { handleJob } from '../../infra/jobs/job-handler';
import { optimizeVideo, publishVideo } from './publishing.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    publishVideo: { videoId: string };
    optimizeVideo: { videoId: string; initialMediaKey: string };
  }
}

export const videoJobs = [
  handleJob('publishVideo', publishVideo, { runner: 'render' }),
  handleJob('optimizeVideo', optimizeVideo, { runner: 'background' }),
];
