import type { ServerModule } from '../../server-module';
import { battleJobs } from './battles.jobs';
import { battleHandlers } from './battles.routes';

export const battlesModule: ServerModule = { routes: battleHandlers, jobs: battleJobs };
