import type { ServerModule } from '../../server-module';
import { createMediaRoute } from '../media/media.routes';
import { accountJobs } from './account-lifecycle.jobs';
import { accountHandlers } from './account-lifecycle.routes';
import { requireOwnExport } from './exports.service';

export const accountLifecycleModule: ServerModule = {
  routes: accountHandlers,
  jobs: accountJobs,
  registerRawRoutes: createMediaRoute('exports', requireOwnExport, {
    'Cache-Control': 'no-store',
    'Content-Disposition': 'attachment; filename="my-data.zip"',
  }),
};
