import type { ServerModule } from '../../server-module';
import { uploadJobs } from './uploads.jobs';
import { registerTusRoutes, uploadHandlers } from './uploads.routes';

export const uploadsModule: ServerModule = {
  routes: uploadHandlers,
  jobs: uploadJobs,
  registerRawRoutes: registerTusRoutes,
};
