import type { ServerModule } from '../../server-module';
import { badgeHandlers } from './badges.routes';
import { registerAvatarRoute, userHandlers } from './users.routes';

export const usersModule: ServerModule = {
  routes: [...userHandlers, ...badgeHandlers],
  registerRawRoutes: registerAvatarRoute,
};
