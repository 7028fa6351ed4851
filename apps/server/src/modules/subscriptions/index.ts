import type { ServerModule } from '../../server-module';

export const subscriptionsModule: ServerModule = {};
