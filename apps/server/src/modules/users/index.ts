import type { ServerModule } from '../../server-module';
import { userCommands } from './users.commands';
import { registerAvatarRoute, userHandlers } from './users.routes';

export const usersModule: ServerModule = {
  routes: userHandlers,
  commands: userCommands,
  registerRawRoutes: registerAvatarRoute,
};
