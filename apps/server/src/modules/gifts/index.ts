import type { ServerModule } from '../../server-module';
import { giftHandlers } from './gifts.routes';

export const giftsModule: ServerModule = { routes: giftHandlers };
