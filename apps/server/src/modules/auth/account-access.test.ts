import { describe, expect, it } from 'vitest';
import { createApi } from '../../../dev/signed-in-user';
import { advanceClock } from '../../../test/factories/server-state';
import { createAnonymousApi, createHandle, createUser, readLoginMail } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function signIn(email: string, deviceName?: string) {
  const api = createAnonymousApi();
  await api.requestLoginCode(email);
  return api.createSession({ email, code: readLoginMail(email).code, deviceName });
}

it('returns room credentials with a session', async () => {
  const { email } = await createUser();

  expect(await signIn(email)).toMatchObject({ realtimeToken: expect.any(String), iceServers: expect.any(Array) });
});

describe('devices', () => {
  it('lists the newest first, and marks the current one', async () => {
    const user = await createUser();
    advanceClock(1000);

    await signIn(user.email, 'Pixel 9');

    expect((await user.api.listDevices()).items).toMatchObject([
      { deviceName: 'Pixel 9', isCurrent: false },
      { isCurrent: true },
    ]);
  });

  it('refuses the token of a revoked device', async () => {
    const user = await createUser();
    const { items } = await user.api.listDevices();
    const otherDevice = createApi(server.url, (await signIn(user.email)).sessionToken);

    await otherDevice.deleteSession(items[0].id);

    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('keeps a session that another user tries to revoke', async () => {
    const [user, stranger] = await Promise.all([createUser(), createUser()]);
    const { items } = await user.api.listDevices();

    await stranger.api.deleteSession(items[0].id);

    expect(await user.api.getMe()).toMatchObject({ id: user.id });
  });
});

describe('an email change', () => {
  async function requestChange(email = `${createHandle()}@example.com`) {
    const user = await createUser();
    await user.api.requestEmailChange(email);
    return { user, email, code: readLoginMail(email).code };
  }

  it('moves the sign-in to the new address', async () => {
    const { user, email, code } = await requestChange();

    await user.api.changeEmail({ email, code });

    expect(await signIn(email)).toMatchObject({ user: { id: user.id } });
  });

  it('notifies the previous address', async () => {
    const { user, email, code } = await requestChange();

    await user.api.changeEmail({ email, code });

    expect(server.mailer.sentMails.at(-1)).toMatchObject({
      to: user.email,
      subject: expect.stringContaining('changed'),
    });
  });

  it('is refused when the address has an account', async () => {
    const { user, email, code } = await requestChange((await createUser()).email);

    await expect(user.api.changeEmail({ email, code })).rejects.toMatchObject({ code: 'email_taken' });
  });

  it('has a code that does not work for another account', async () => {
    const { email, code } = await requestChange();
    const stranger = await createUser();

    await expect(stranger.api.changeEmail({ email, code })).rejects.toMatchObject({ code: 'code_incorrect' });
  });

  it('has a code that does not sign in', async () => {
    const { email, code } = await requestChange();

    await expect(createAnonymousApi().createSession({ email, code })).rejects.toMatchObject({ code: 'code_incorrect' });
  });
});
