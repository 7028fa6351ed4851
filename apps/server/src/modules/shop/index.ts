import type { ServerModule } from '../../server-module';
import { registerListingMediaRoute, shopHandlers } from './shop.routes';

export const shopModule: ServerModule = { routes: shopHandlers, registerRawRoutes: registerListingMediaRoute };
