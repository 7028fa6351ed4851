import type { ServerModule } from '../../server-module';

export const messagingModule: ServerModule = {};
