import { handleJob } from '../../infra/jobs/job-handler';
import type { ServerModule } from '../../server-module';

export const mediaModule: ServerModule = {
  jobs: [handleJob('deleteFiles', (context, { keyPrefix }) => context.storage.deleteFiles(keyPrefix))],
};
