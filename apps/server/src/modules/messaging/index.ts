import type { ServerModule } from '../../server-module';
import { messagingJobs } from './messaging.jobs';
import { messagingEventHandlers, messagingHandlers, registerAttachmentRoute } from './messaging.routes';

export const messagingModule: ServerModule = {
  routes: messagingHandlers,
  events: messagingEventHandlers,
  jobs: messagingJobs,
  registerRawRoutes: registerAttachmentRoute,
};
