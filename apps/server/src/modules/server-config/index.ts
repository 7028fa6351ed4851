import type { ServerModule } from '../../server-module';
import { registerServerPages, serverConfigHandlers } from './server-config.routes';

export const serverConfigModule: ServerModule = {
  routes: serverConfigHandlers,
  registerRawRoutes: registerServerPages,
};
