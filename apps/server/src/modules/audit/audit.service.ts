import type { AuditEntry, AuditFilter } from '@short-video/contract/audit';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { toUserSummary } from '../users/users.mappers';
import { listAuditRows } from './audit.repository';

export async function listAuditEntries(context: Context, query: PageQuery & AuditFilter): Promise<Page<AuditEntry>> {
  return mapPage(await listAuditRows(context, query), (row) => ({
    ...row,
    actor: row.actor && toUserSummary(context, row.actor),
    user: row.user && toUserSummary(context, row.user),
    createdAt: row.createdAt.toISOString(),
  }));
}
