import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import { fetchPage } from '../../infra/database/pagination';
import type { CoinPurchases } from '../../infra/database/schema.generated';

export type PurchaseRow = Selectable<CoinPurchases>;

/** Returns false when the id exists. */
export function insertPurchase({ db }: QueryContext, purchase: Insertable<CoinPurchases>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('coinPurchases').values(purchase));
}

/** Applies no access check. Inside a transaction, it locks the row. */
export function requirePurchase({ db }: QueryContext, purchaseId: string): Promise<PurchaseRow> {
  return db
    .selectFrom('coinPurchases')
    .selectAll()
    .where('id', '=', purchaseId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `purchaseId=${purchaseId} not found`));
}

export async function updatePurchase(
  { db }: QueryContext,
  id: string,
  changes: Updateable<CoinPurchases>,
): Promise<void> {
  await db.updateTable('coinPurchases').set(changes).where('id', '=', id).execute();
}

export function fetchPurchases({ db }: QueryContext, userId: string, query: PageQuery): Promise<Page<PurchaseRow>> {
  const purchases = db.selectFrom('coinPurchases').selectAll().where('userId', '=', userId);
  return fetchPage(purchases, query, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' });
}
