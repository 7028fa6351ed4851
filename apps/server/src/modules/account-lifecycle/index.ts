import type { ServerModule } from '../../server-module';

export const accountLifecycleModule: ServerModule = {};
