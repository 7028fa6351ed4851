import type { ServerModule } from '../../server-module';
import { moderationJobs } from './moderation.jobs';
import { moderationHandlers, registerEvidenceMediaRoute } from './moderation.routes';

export const moderationModule: ServerModule = {
  routes: moderationHandlers,
  jobs: moderationJobs,
  registerRawRoutes: registerEvidenceMediaRoute,
};
