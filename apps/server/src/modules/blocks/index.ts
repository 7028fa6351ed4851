import type { ServerModule } from '../../server-module';
import { blockHandlers } from './blocks.routes';

export const blocksModule: ServerModule = { routes: blockHandlers };
