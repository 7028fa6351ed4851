import type { ServerModule } from '../../server-module';

export const giftsModule: ServerModule = {};
