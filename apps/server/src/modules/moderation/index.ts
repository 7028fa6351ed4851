import type { ServerModule } from '../../server-module';
import { moderationCommands } from './moderation.commands';
import { moderationJobs } from './moderation.jobs';
import { moderationHandlers, registerEvidenceMediaRoute } from './moderation.routes';

export const moderationModule: ServerModule = {
  routes: moderationHandlers,
  jobs: moderationJobs,
  commands: moderationCommands,
  registerRawRoutes: registerEvidenceMediaRoute,
};
