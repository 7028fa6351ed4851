import type { ServerModule } from '../../server-module';
import { callJobs } from './calls.jobs';
import { callHandlers } from './calls.routes';

export const callsModule: ServerModule = { routes: callHandlers, jobs: callJobs };
