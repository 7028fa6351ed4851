import type { ServerModule } from '../../server-module';
import { subscriptionJobs } from './subscriptions.jobs';
import { subscriptionHandlers } from './subscriptions.routes';

export const subscriptionsModule: ServerModule = { routes: subscriptionHandlers, jobs: subscriptionJobs };
