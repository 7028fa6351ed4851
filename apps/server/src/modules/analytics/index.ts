import type { ServerModule } from '../../server-module';
import { analyticsHandlers } from './analytics.routes';

export const analyticsModule: ServerModule = { routes: analyticsHandlers };
