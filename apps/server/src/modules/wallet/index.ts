import type { ServerModule } from '../../server-module';

export const walletModule: ServerModule = {};
