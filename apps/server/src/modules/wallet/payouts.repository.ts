import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import type { Payouts, PayoutStatus } from '../../infra/database/schema.generated';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

export type PayoutRow = Selectable<Payouts>;

const BY_CREATION_TIME = { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' } as const;

/** Returns false when the id exists. */
export function insertPayout({ db }: QueryContext, payout: Insertable<Payouts>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('payouts').values(payout));
}

/** Applies no access check. Inside a transaction, it locks the row. */
export function requirePayout({ db }: QueryContext, payoutId: string): Promise<PayoutRow> {
  return db
    .selectFrom('payouts')
    .selectAll()
    .where('id', '=', payoutId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `payoutId=${payoutId} not found`));
}

export async function updatePayout({ db }: QueryContext, id: string, changes: Updateable<Payouts>): Promise<void> {
  await db.updateTable('payouts').set(changes).where('id', '=', id).execute();
}

export function fetchUserPayouts({ db }: QueryContext, userId: string, query: PageQuery): Promise<Page<PayoutRow>> {
  return fetchPage(db.selectFrom('payouts').selectAll().where('userId', '=', userId), query, BY_CREATION_TIME);
}

/** Open requests are listed oldest first, and decided ones newest first. */
export function fetchPayoutsByStatus(
  { db }: QueryContext,
  { status, ...query }: PageQuery & { status: PayoutStatus },
): Promise<Page<PayoutRow & { user: UserSummaryRow }>> {
  const payouts = db
    .selectFrom('payouts')
    .selectAll()
    .select(selectUserSummary(null, 'payouts.userId').as('user'))
    .where('status', '=', status);
  return fetchPage(payouts, query, { ...BY_CREATION_TIME, direction: status === 'requested' ? 'asc' : 'desc' });
}
