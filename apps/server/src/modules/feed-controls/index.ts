import type { ServerModule } from '../../server-module';
import { feedControlHandlers } from './feed-controls.routes';

export const feedControlsModule: ServerModule = { routes: feedControlHandlers };
