import type { ServerModule } from '../../server-module';
import { feedHandlers } from './feed.routes';

export const feedModule: ServerModule = { routes: feedHandlers };
