import type { ServerModule } from '../../server-module';
import { storyJobs } from './stories.jobs';
import { registerStoryMediaRoute, storyHandlers } from './stories.routes';

export const storiesModule: ServerModule = {
  routes: storyHandlers,
  jobs: storyJobs,
  registerRawRoutes: registerStoryMediaRoute,
};
