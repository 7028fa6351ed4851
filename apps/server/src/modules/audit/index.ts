import type { ServerModule } from '../../server-module';
import { auditHandlers } from './audit.routes';

export const auditModule: ServerModule = { routes: auditHandlers };
