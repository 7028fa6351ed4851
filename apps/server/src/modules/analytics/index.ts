import type { ServerModule } from '../../server-module';

export const analyticsModule: ServerModule = {};
