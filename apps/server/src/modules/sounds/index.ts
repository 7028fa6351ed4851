import type { ServerModule } from '../../server-module';

export const soundsModule: ServerModule = {};
