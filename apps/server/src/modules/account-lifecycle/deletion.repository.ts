import type { QueryContext } from '../../infra/database/database';

interface PurgedUser {
  id: string;
  email: string;
}

/** The row lock makes a concurrent sign-in either cancel the deletion first or fail afterwards. */
export function lockNextDeletedUser({ db }: QueryContext, requestedBefore: Date): Promise<PurgedUser | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('deletionRequestedAt', '<=', requestedBefore)
    .orderBy('deletionRequestedAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export async function listUploadIds({ db }: QueryContext, ownerId: string): Promise<string[]> {
  const rows = await db.selectFrom('uploads').select('id').where('ownerId', '=', ownerId).execute();
  return rows.map((row) => row.id);
}

/** These files are stored under their senders, but their messages go with the recipient's conversations. */
export async function listReceivedMediaKeys({ db }: QueryContext, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers')
    .innerJoin('messages', 'messages.conversationId', 'conversationMembers.conversationId')
    .select(['mediaKey', 'coverKey'])
    .where('conversationMembers.userId', '=', userId)
    .where('messages.recipientId', '=', userId)
    .where('mediaKey', 'is not', null)
    .execute();
  return rows.flatMap(({ mediaKey, coverKey }) => [mediaKey, coverKey]).filter((key) => key !== null);
}

/** Foreign keys delete or unlink every other row, and triggers correct the counters. */
export async function deleteUserRows({ db }: QueryContext, { id, email }: PurgedUser): Promise<void> {
  await db.deleteFrom('loginCodes').where('email', '=', email).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
}
