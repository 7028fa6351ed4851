import type { ServerModule } from '../../server-module';

export const roomsModule: ServerModule = {};
