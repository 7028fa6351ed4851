import type { AuditFilter, StaffAction } from '@short-video/contract/audit';
import type { PageQuery } from '@short-video/contract/pagination';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

interface StaffActionParams {
  /** null for an operator command. */
  actorId: string | null;
  action: StaffAction;
  /** The affected user. Their purge also clears `targetId` and `detail`. */
  userId?: string | null;
  /** The affected resource, when it is not a user. */
  targetId?: string;
  /** One line for the readers of the audit log. */
  detail?: string;
}

/** Call it in the transaction that makes the change. */
export async function recordStaffAction({ db, clock }: QueryContext, params: StaffActionParams): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ ...params, createdAt: clock.now() })
    .execute();
}

export function listAuditRows(
  { db }: QueryContext,
  { action, actorId, userId, ...pageQuery }: PageQuery & AuditFilter,
) {
  const entries = db
    .selectFrom('auditEntries')
    .select([
      'id',
      'action',
      'targetId',
      'detail',
      'createdAt',
      selectUserSummary(null, 'auditEntries.actorId').$castTo<UserSummaryRow | null>().as('actor'),
      selectUserSummary(null, 'auditEntries.userId').$castTo<UserSummaryRow | null>().as('user'),
    ])
    .$narrowType<{ action: StaffAction }>()
    .where((eb) => eb.and({ action, actorId, userId }));
  return fetchPage(entries, pageQuery, { sortColumn: 'sequence', sortType: 'integer', idColumn: 'id' });
}
