import type { ServerModule } from '../../server-module';
import { discoveryJobs } from './discovery.jobs';
import { discoveryHandlers } from './discovery.routes';

export const discoveryModule: ServerModule = { routes: discoveryHandlers, jobs: discoveryJobs };
