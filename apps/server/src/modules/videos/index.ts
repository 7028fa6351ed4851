import type { ServerModule } from '../../server-module';
import { videoJobs } from './videos.jobs';
import { registerVideoMediaRoute, videoHandlers } from './videos.routes';

export const videosModule: ServerModule = {
  routes: videoHandlers,
  jobs: videoJobs,
  registerRawRoutes: registerVideoMediaRoute,
};
