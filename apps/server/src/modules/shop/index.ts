import type { ServerModule } from '../../server-module';

export const shopModule: ServerModule = {};
