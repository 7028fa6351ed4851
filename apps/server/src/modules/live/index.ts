import type { ServerModule } from '../../server-module';
import { liveEventHandlers } from './live.events';
import { liveJobs } from './live.jobs';
import { liveHandlers } from './live.routes';

export const liveModule: ServerModule = { routes: liveHandlers, events: liveEventHandlers, jobs: liveJobs };
