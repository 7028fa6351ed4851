import { auditRoutes } from '@short-video/contract/audit';
import { handleRoute } from '../../infra/http/route-handler';
import { listAuditEntries } from './audit.service';

export const auditHandlers = [
  handleRoute(auditRoutes.listAuditEntries, (context, { query }) => listAuditEntries(context, query)),
];
