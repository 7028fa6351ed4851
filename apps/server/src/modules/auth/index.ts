import type { ServerModule } from '../../server-module';
import { authJobs } from './auth.jobs';
import { authHandlers, registerLoginLinkPage } from './auth.routes';

export const authModule: ServerModule = {
  routes: authHandlers,
  jobs: authJobs,
  registerRawRoutes: registerLoginLinkPage,
};
