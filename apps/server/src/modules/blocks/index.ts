import type { ServerModule } from '../../server-module';

export const blocksModule: ServerModule = {};
