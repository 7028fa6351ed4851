import type { Insertable, Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { DataExports } from '../../infra/database/schema.generated';

export type ExportRow = Selectable<DataExports>;

export function findUnexpiredExport(
  { db, clock }: QueryContext,
  filter: { id: string } | { userId: string },
): Promise<ExportRow | undefined> {
  return db
    .selectFrom('dataExports')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

/** Returns undefined when the id exists. */
export function insertExport({ db }: QueryContext, row: Insertable<DataExports>): Promise<ExportRow | undefined> {
  return db
    .insertInto('dataExports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when the export was deleted or already has an archive. */
export async function attachArchive(
  { db }: QueryContext,
  { id, ...changes }: Pick<ExportRow, 'id' | 'mediaKey' | 'byteCount' | 'expiresAt'>,
): Promise<boolean> {
  const result = await db
    .updateTable('dataExports')
    .set(changes)
    .where('id', '=', id)
    .where('mediaKey', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows === 1n;
}

export function deleteUserExportRows({ db }: QueryContext, userId: string): Promise<ExportRow[]> {
  return db.deleteFrom('dataExports').where('userId', '=', userId).returningAll().execute();
}

export function deleteExpiredExportRows({ db, clock }: QueryContext): Promise<ExportRow[]> {
  return db.deleteFrom('dataExports').where('expiresAt', '<=', clock.now()).returningAll().execute();
}
