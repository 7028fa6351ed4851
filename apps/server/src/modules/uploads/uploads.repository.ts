import type { Insertable, Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import type { Uploads } from '../../infra/database/schema.generated';

export type UploadRow = Selectable<Uploads>;

/** Returns false when the id exists. */
export function insertUpload({ db }: QueryContext, upload: Insertable<Uploads>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('uploads').values(upload));
}

/** Returns undefined unless the upload belongs to `ownerId`. */
export function renewUpload(
  { db }: QueryContext,
  { id, ownerId, expiresAt }: Pick<UploadRow, 'id' | 'ownerId' | 'expiresAt'>,
): Promise<UploadRow | undefined> {
  return db
    .updateTable('uploads')
    .set({ expiresAt })
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
}

export async function updateMediaInfo({ db }: QueryContext, id: string, mediaInfo: object): Promise<void> {
  await db
    .updateTable('uploads')
    .set({ mediaInfo: JSON.stringify(mediaInfo) })
    .where('id', '=', id)
    .execute();
}

export async function sumUploadedBytes(
  { db }: QueryContext,
  { ownerId, since }: { ownerId: string; since: Date },
): Promise<number> {
  const { byteCount } = await db
    .selectFrom('uploads')
    .select(({ fn }) => fn.sum<number | null>('byteCount').as('byteCount'))
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return byteCount ?? 0;
}

/** Deletes one expired row and returns its id. */
export async function deleteExpiredUpload({ db, clock }: QueryContext): Promise<string | undefined> {
  const expiredId = db
    .selectFrom('uploads')
    .select('id')
    .where('expiresAt', '<', clock.now())
    .limit(1)
    .forUpdate()
    .skipLocked();
  const row = await db.deleteFrom('uploads').where('id', '=', expiredId).returning('id').executeTakeFirst();
  return row?.id;
}
