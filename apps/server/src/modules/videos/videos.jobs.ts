import { handleJob } from '../../infra/jobs/job-handler';
import { optimizeVideo, publishVideo } from './publishing.service';
import { deleteSilentSound } from './silent-audio.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    publishVideo: { videoId: string };
    deleteSilentSound: { videoId: string };
    optimizeVideo: { videoId: string; initialMediaKey: string };
  }
}

export const videoJobs = [
  handleJob('publishVideo', publishVideo, { runner: 'render' }),
  handleJob('deleteSilentSound', deleteSilentSound),
  handleJob('optimizeVideo', optimizeVideo, { runner: 'background' }),
];
