import type { ServerModule } from '../../server-module';

export const callsModule: ServerModule = {};
