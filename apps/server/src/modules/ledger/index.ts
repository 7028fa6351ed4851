import type { ServerModule } from '../../server-module';

export const ledgerModule: ServerModule = {};
