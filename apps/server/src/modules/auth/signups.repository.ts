import { ApiError } from '@short-video/contract/errors';
import type { Selectable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { Signups } from '../../infra/database/schema.generated';

type SignupRow = Selectable<Signups>;

export async function upsertSignup({ db }: QueryContext, signup: SignupRow): Promise<void> {
  await db
    .insertInto('signups')
    .values(signup)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(signup))
    .execute();
}

export function lockSignup({ db, clock }: QueryContext, tokenHash: string): Promise<SignupRow> {
  return db
    .selectFrom('signups')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.now())
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('signup_token_invalid', 'signupToken is expired, used or revoked'));
}

export async function deleteSignup({ db }: QueryContext, tokenHash: string): Promise<void> {
  await db.deleteFrom('signups').where('tokenHash', '=', tokenHash).execute();
}
