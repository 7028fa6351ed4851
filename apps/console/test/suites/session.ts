import { describe, expect, it } from 'vitest';
import { createUser, readLoginMail } from '../../../server/test/factories/users';
import { admin, clickButton, moderator, openConsole, page, waitForText } from '../console-driver';

function getHeading() {
  return page.getByRole('heading', { level: 1 }).textContent();
}

describe('the session', () => {
  it('signs in with the mailed code after a wrong one', async () => {
    await openConsole('', null);
    await page.getByLabel('Email').fill(moderator.email);
    await clickButton('Send code');
    await waitForText('Check your email');
    const { code } = readLoginMail(moderator.email);
    await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
    await clickButton('Sign in');
    await waitForText('That code isn’t right');

    await page.getByLabel('6-digit code').fill(code);
    await clickButton('Sign in');

    await expect.poll(getHeading).toBe('Overview');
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
