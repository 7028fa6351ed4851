import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { DB } from './schema.generated';

/** Returns false when the row violates a unique constraint, after waiting for a concurrent insert of the same key. */
export async function insertIfAbsent<Table extends keyof DB>(
  insertion: InsertQueryBuilder<DB, Table, InsertResult>,
): Promise<boolean> {
  const result = await insertion.onConflict((conflict) => conflict.doNothing()).executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}
