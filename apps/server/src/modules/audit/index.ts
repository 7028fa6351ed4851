import { auditRoutes } from '@short-video/contract/audit';
import { handleRoute } from '../../infra/http/route-handler';
import type { ServerModule } from '../../server-module';
import { listAuditEntries } from './audit.service';

export const auditModule: ServerModule = {
  routes: [handleRoute(auditRoutes.listAuditEntries, (context, { query }) => listAuditEntries(context, query))],
};
