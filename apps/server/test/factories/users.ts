import { randomUUID } from 'node:crypto';
import { type AccountParams, createApi, signUpUser } from '../../dev/signed-in-user';
import { updateUser } from '../../src/modules/users/users.repository';
import { server } from '../current-server';

export function createHandle() {
  return `user_${randomUUID().slice(0, 8)}`;
}

export function createUser(params: Partial<AccountParams> = {}) {
  return signUpUser(server.context, { handle: createHandle(), ...params });
}

export function createTeen(params: Partial<AccountParams> = {}) {
  return createUser({ ageYears: 15, ...params });
}

export function createAnonymousApi() {
  return createApi(server.url, null);
}

export async function insertBlock(blocker: { id: string }, blocked: { id: string }) {
  await server.context.db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now() })
    .execute();
}

export function markSuspended(user: { id: string }) {
  return updateUser(server.context, user.id, { suspendedAt: server.clock.now() });
}

/** The code and link of the latest login mail to `email`. */
export function readLoginMail(email: string) {
  const mail = server.mailer.sentMails.findLast(({ to }) => to === email);
  if (!mail) throw new Error(`no mail was sent to email=${email}`);
  const linkUrl = /http\S+/.exec(mail.text)?.[0] ?? '';
  return { code: /\d{6}/.exec(mail.subject)?.[0] ?? '', linkUrl, linkToken: linkUrl.split('/').at(-1) ?? '' };
}
