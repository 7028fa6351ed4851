import { describe, expect, it } from 'vitest';
import { createUser, readLoginMail } from '../../../server/test/factories/users';
import { admin, clickButton, moderator, openConsole, page, waitForText } from '../console-driver';

function getHeading() {
  return page.getByRole('heading', { level: 1 }).textContent();
}

async function requestCode({ email }) {
  await openConsole('', null);
  await page.getByLabel('Email').fill(email);
  await clickButton('Send code');
  await waitForText('Check your email');
  return readLoginMail(email);
}

async function submitCode(text: string) {
  await page.getByLabel('6-digit code').fill(text);
  await clickButton('Sign in');
}

describe('the session', () => {
  it('signs in with the mailed code after a wrong one', async () => {
    const { code } = await requestCode(moderator);
    await submitCode(code === '000000' ? '111111' : '000000');
    await waitForText('That code isn’t right');

    await submitCode(code);

    await expect.poll(getHeading).toBe('Overview');
  });

  it('signs in with the pasted link of the mail', async () => {
    const { linkUrl } = await requestCode(moderator);

    await submitCode(linkUrl);

    await expect.poll(getHeading).toBe('Overview');
  });

  it('asks for a short-lived token', async () => {
    const { code } = await requestCode(moderator);

    const [request] = await Promise.all([page.waitForRequest('**/v1/auth/sessions'), submitCode(code)]);

    expect(request.postDataJSON()).toMatchObject({ isShortLived: true });
  });

  it('revokes the token on sign-out', async () => {
    const user = await createUser({ role: 'moderator' });
    await openConsole('/sounds', user);

    await clickButton('Sign out');

    await waitForText('Send code');
    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses a user who has lost the role on their next request', async () => {
    const user = await createUser({ role: 'moderator' });
    await openConsole('/', user);
    await waitForText('Pending appeals');
    await admin.api.setUserRole(user.id, 'user');

    await page.getByRole('link', { name: 'Users' }).click();

    await expect.poll(getHeading).toBe('Staff only');
  });

  it('offers a moderator no admin page', async () => {
    await openConsole('/payouts');

    await expect.poll(getHeading).toBe('Overview');
    expect(await page.getByRole('link', { name: /Roles|Payouts|Creator fund/ }).count()).toBe(0);
  });
});
