import { describe, expect, it } from 'vitest';
import { advanceClock } from '../../../test/factories/server-state';
import {
  createAnonymousApi,
  createHandle,
  createUser,
  markSuspended,
  readLoginMail,
} from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';
import { HOUR_MS, MINUTE_MS } from '../../infra/clock';

setUpTestServer();

async function requestCode(email = `${createHandle()}@example.com`) {
  const api = createAnonymousApi();
  await api.requestLoginCode(email);
  const mail = readLoginMail(email);
  const incorrectCode = mail.code === '000000' ? '111111' : '000000';
  const sendIncorrectCodes = (count: number) =>
    Promise.all(
      Array.from({ length: count }, () =>
        api.createSession({ email, code: incorrectCode }).catch((error) => error.code),
      ),
    );
  return { api, email, ...mail, sendIncorrectCodes };
}

describe('login code', () => {
  it('signs in an existing account', async () => {
    const user = await createUser();
    const { api, email, code } = await requestCode(user.email);

    const result = await api.createSession({ email, code });

    expect(result).toMatchObject({ sessionToken: expect.any(String), user: { id: user.id, emailVerified: true } });
  });

  it('ignores letter case in the address and spaces in the code', async () => {
    const { api, email, code } = await requestCode();

    const result = await api.createSession({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(result).toHaveProperty('signupToken');
  });

  it('works once', async () => {
    const { api, email, code } = await requestCode();
    await api.createSession({ email, code });

    await expect(api.createSession({ email, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('expires after 10 minutes', async () => {
    const { api, email, code } = await requestCode();

    advanceClock(10 * MINUTE_MS);

    await expect(api.createSession({ email, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('accepts the fifth attempt', async () => {
    const { api, email, code, sendIncorrectCodes } = await requestCode();
    await sendIncorrectCodes(4);

    await expect(api.createSession({ email, code })).resolves.toHaveProperty('signupToken');
  });

  it('compares only 5 of 20 concurrent attempts', async () => {
    const { sendIncorrectCodes } = await requestCode();

    const errorCodes = await sendIncorrectCodes(20);

    expect(errorCodes.filter((errorCode) => errorCode === 'code_incorrect')).toHaveLength(5);
  });

  it('is replaced by a resend', async () => {
    const { api, email, linkToken } = await requestCode();

    await api.requestLoginCode(email);

    await expect(api.createSession({ linkToken })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('is not replaced by another account’s request to use the address', async () => {
    const { api, email, code } = await requestCode();

    await (await createUser()).api.requestEmailChange(email);

    await expect(api.createSession({ email, code })).resolves.toHaveProperty('signupToken');
  });

  it('is stored only as a hash', async () => {
    const { email, code } = await requestCode();

    const row = await server.context.db
      .selectFrom('loginCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();

    expect(row.codeHash).not.toContain(code);
  });

  it('does not sign in a suspended account', async () => {
    const user = await createUser();
    await markSuspended(user);
    const { api, email, code } = await requestCode(user.email);

    await expect(api.createSession({ email, code })).rejects.toMatchObject({ code: 'account_suspended' });
  });
});

describe('hourly limits per address', () => {
  async function requestTenCodes() {
    const { api, email } = await requestCode();
    await Promise.all(Array.from({ length: 9 }, () => api.requestLoginCode(email)));
    return { api, email };
  }

  it('refuse the eleventh code request', async () => {
    const { api, email } = await requestTenCodes();

    await expect(api.requestLoginCode(email)).rejects.toMatchObject({
      status: 429,
      data: { retryAfterSec: expect.any(Number) },
    });
  });

  it('reset after an hour', async () => {
    const { api, email } = await requestTenCodes();

    advanceClock(HOUR_MS);

    await expect(api.requestLoginCode(email)).resolves.toBeUndefined();
  });

  it('accept one more code request once the latest link has expired', async () => {
    const { api, email } = await requestTenCodes();
    advanceClock(10 * MINUTE_MS);

    const results = await Promise.allSettled([api.requestLoginCode(email), api.requestLoginCode(email)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  async function requestCodeAfter15Failures() {
    const email = `${createHandle()}@example.com`;
    for (let index = 0; index < 3; index += 1) await (await requestCode(email)).sendIncorrectCodes(5);
    return requestCode(email);
  }

  it('refuse a correct code after 15 failed attempts', async () => {
    const { api, email, code } = await requestCodeAfter15Failures();

    await expect(api.createSession({ email, code })).rejects.toMatchObject({ code: 'login_limited' });
  });

  it('accept the link after 15 failed attempts', async () => {
    const { api, linkToken } = await requestCodeAfter15Failures();

    await expect(api.createSession({ linkToken })).resolves.toHaveProperty('signupToken');
  });
});

describe('login link', () => {
  it('serves a page that opens the app', async () => {
    const { linkUrl, linkToken } = await requestCode();

    expect(await (await fetch(linkUrl)).text()).toContain(`href="shortvideo://login/${linkToken}"`);
  });

  it('works after a mail scanner has opened it', async () => {
    const { api, linkUrl, linkToken } = await requestCode();
    await fetch(linkUrl);

    await expect(api.createSession({ linkToken })).resolves.toHaveProperty('signupToken');
  });

  it('leaves the code valid after a mail scanner has opened it', async () => {
    const { api, linkUrl, email, code } = await requestCode();
    await fetch(linkUrl);

    await expect(api.createSession({ email, code })).resolves.toHaveProperty('signupToken');
  });
});
