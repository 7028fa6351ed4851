import type { ServerModule } from '../../server-module';
import { analyticsJobs } from './analytics.jobs';
import { analyticsHandlers } from './analytics.routes';

export const analyticsModule: ServerModule = { routes: analyticsHandlers, jobs: analyticsJobs };
