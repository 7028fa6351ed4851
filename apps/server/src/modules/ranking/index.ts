import type { ServerModule } from '../../server-module';
import { rankingJobs } from './ranking.jobs';

export const rankingModule: ServerModule = { jobs: rankingJobs };
