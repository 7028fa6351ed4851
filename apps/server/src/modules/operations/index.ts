import type { ServerModule } from '../../server-module';

export const operationsModule: ServerModule = {};
