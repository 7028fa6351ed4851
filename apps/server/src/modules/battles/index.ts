import type { ServerModule } from '../../server-module';

export const battlesModule: ServerModule = {};
