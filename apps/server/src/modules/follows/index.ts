import type { ServerModule } from '../../server-module';
import { followHandlers } from './follows.routes';

export const followsModule: ServerModule = { routes: followHandlers };
