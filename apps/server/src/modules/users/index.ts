import type { ServerModule } from '../../server-module';
import { badgeHandlers } from './badges.routes';
import { userCommands } from './users.commands';
import { registerAvatarRoute, userHandlers } from './users.routes';

export const usersModule: ServerModule = {
  routes: [...userHandlers, ...badgeHandlers],
  commands: userCommands,
  registerRawRoutes: registerAvatarRoute,
};
