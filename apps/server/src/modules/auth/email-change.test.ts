import { describe, expect, it } from 'vitest';
import { createSecondDevice } from '../../../test/factories/messaging';
import { attemptSignIn } from '../../../test/factories/moderation';
import { advanceClock } from '../../../test/factories/server-state';
import { createAnonymousApi, createHandle, createUser, readLoginMail } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';
import { MINUTE_MS } from '../../infra/clock';

setUpTestServer();

describe('an email change', () => {
  async function requestChange(email = `${createHandle()}@example.com`) {
    const user = await createUser();
    await user.api.requestEmailChange(email);
    return { user, email, code: readLoginMail(email).code };
  }

  it('moves the sign-in to the new address', async () => {
    const { user, email, code } = await requestChange();

    await user.api.changeEmail({ email, code });

    expect(await attemptSignIn({ email })).toMatchObject({ user: { id: user.id } });
  });

  it('notifies the previous address', async () => {
    const { user, email, code } = await requestChange();

    await user.api.changeEmail({ email, code });

    expect(server.mailer.sentMails.at(-1)).toMatchObject({
      to: user.email,
      subject: expect.stringContaining('changed'),
    });
  });

  it('signs out every other device', async () => {
    const { user, email, code } = await requestChange();
    await createSecondDevice(user);

    await user.api.changeEmail({ email, code });

    expect((await user.api.listDevices()).items).toMatchObject([{ isCurrent: true }]);
  });

  it('is refused when the address has an account', async () => {
    const { user, email, code } = await requestChange((await createUser()).email);

    await expect(user.api.changeEmail({ email, code })).rejects.toMatchObject({ code: 'email_taken' });
  });

  it('has a code that does not work for another account', async () => {
    const { email, code } = await requestChange();
    const otherUser = await createUser();

    await expect(otherUser.api.changeEmail({ email, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('has a code that does not sign in', async () => {
    const { email, code } = await requestChange();

    await expect(createAnonymousApi().createSession({ email, code })).rejects.toMatchObject({ code: 'code_expired' });
  });
});

describe('15 minutes after the sign-in', () => {
  it('an email change is refused', async () => {
    const { api } = await createUser();
    advanceClock(15 * MINUTE_MS);

    await expect(api.requestEmailChange('new@example.com')).rejects.toMatchObject({
      code: 'reauthentication_required',
    });
  });

  it('an email change is accepted after a code from the current address', async () => {
    const { api, email } = await createUser();
    advanceClock(15 * MINUTE_MS);
    await api.requestReauthenticationCode();

    await api.reauthenticateSession(readLoginMail(email).code);

    await expect(api.requestEmailChange('new@example.com')).resolves.toBeUndefined();
  });
});

it('refuses the reauthentication code of another device', async () => {
  const user = await createUser();
  const otherDevice = await createSecondDevice(user);
  await user.api.requestReauthenticationCode();

  const reauthentication = otherDevice.api.reauthenticateSession(readLoginMail(user.email).code);

  await expect(reauthentication).rejects.toMatchObject({ code: 'code_expired' });
});
