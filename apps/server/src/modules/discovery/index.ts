import type { ServerModule } from '../../server-module';

export const discoveryModule: ServerModule = {};
