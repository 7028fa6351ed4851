/** Locks use the clock of the database, because the clocks of two machines can differ. */
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';

/** The lock of a killed server is free after this time. */
const expiresAt = sql<Date>`now() + interval '10 seconds'`;

export interface UploadLock {
  uploadKey: string;
  holderId: string;
}

/** Returns false while another holder has the lock. */
export async function claimUploadLock({ db }: QueryContext, lock: UploadLock): Promise<boolean> {
  const row = await db
    .insertInto('uploadLocks')
    .values({ ...lock, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('uploadKey')
        .doUpdateSet({ holderId: lock.holderId, isReleaseRequested: false, expiresAt })
        .where('uploadLocks.expiresAt', '<', sql<Date>`now()`),
    )
    .returning('holderId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function requestUploadLockRelease({ db }: QueryContext, uploadKey: string): Promise<void> {
  await db.updateTable('uploadLocks').set({ isReleaseRequested: true }).where('uploadKey', '=', uploadKey).execute();
}

/** Returns false when the holder must stop, because it has lost the lock or another request waits for it. */
export async function renewUploadLock({ db }: QueryContext, lock: UploadLock): Promise<boolean> {
  const row = await db
    .updateTable('uploadLocks')
    .set({ expiresAt })
    .where((eb) => eb.and(lock))
    .returning('isReleaseRequested')
    .executeTakeFirst();
  return row?.isReleaseRequested === false;
}

export async function deleteUploadLock({ db }: QueryContext, lock: UploadLock): Promise<void> {
  await db
    .deleteFrom('uploadLocks')
    .where((eb) => eb.and(lock))
    .execute();
}

export async function deleteExpiredUploadLocks({ db }: QueryContext): Promise<void> {
  await db
    .deleteFrom('uploadLocks')
    .where('expiresAt', '<', sql<Date>`now()`)
    .execute();
}
