import type { Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { LoginCodes, LoginLimits } from '../../infra/database/schema.generated';

export type LoginLimitRow = Selectable<LoginLimits>;

export interface CodeScope {
  email: string;
  /** A code is valid only for the purpose that it was sent for. */
  purpose: 'login' | `email-change:${string}` | `reauthentication:${string}`;
}

/** Returns the counters of the current window, and starts a window that ends at `expiresAt` if there is none. */
export async function lockLoginLimit(
  { db, clock }: QueryContext,
  { emailHash, expiresAt }: Pick<LoginLimitRow, 'emailHash' | 'expiresAt'>,
): Promise<LoginLimitRow> {
  await db.deleteFrom('loginLimits').where('emailHash', '=', emailHash).where('expiresAt', '<=', clock.now()).execute();
  return db
    .insertInto('loginLimits')
    .values({ emailHash, expiresAt })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ emailHash }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function incrementLoginLimit(
  { db }: QueryContext,
  emailHash: string,
  counter: 'requestCount' | 'failureCount',
): Promise<void> {
  await db
    .updateTable('loginLimits')
    .set(counter, (eb) => eb(counter, '+', 1))
    .where('emailHash', '=', emailHash)
    .execute();
}

export async function upsertLoginCode({ db }: QueryContext, loginCode: Selectable<LoginCodes>): Promise<void> {
  await db
    .insertInto('loginCodes')
    .values(loginCode)
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(loginCode))
    .execute();
}

export async function hasUnexpiredCode({ db, clock }: QueryContext, { email, purpose }: CodeScope): Promise<boolean> {
  const row = await db
    .selectFrom('loginCodes')
    .select('expiresAt')
    .where((eb) => eb.and({ email, purpose }))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns undefined when the scope has no unexpired code. */
export function incrementAttemptCount(
  { db, clock }: QueryContext,
  { email, purpose }: CodeScope,
): Promise<Selectable<LoginCodes> | undefined> {
  return db
    .updateTable('loginCodes')
    .set('attemptCount', (eb) => eb('attemptCount', '+', 1))
    .where((eb) => eb.and({ email, purpose }))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst();
}

/** Returns the address of the deleted code, or undefined when there is no unexpired one. */
export async function deleteLoginCode({ db, clock }: QueryContext, linkTokenHash: string): Promise<string | undefined> {
  const row = await db
    .deleteFrom('loginCodes')
    .where('linkTokenHash', '=', linkTokenHash)
    .where('expiresAt', '>', clock.now())
    .returning('email')
    .executeTakeFirst();
  return row?.email;
}

export async function deleteExpiredLoginRows({ db, clock }: QueryContext): Promise<void> {
  for (const table of ['loginCodes', 'loginLimits', 'signups'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
}
