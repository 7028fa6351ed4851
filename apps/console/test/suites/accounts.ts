import { describe, expect, it } from 'vitest';
import { createTeen, createUser } from '../../../server/test/factories/users';
import {
  admin,
  chooseOption,
  clickButton,
  getDialog,
  getRow,
  moderator,
  openConsole,
  page,
  submitDialog,
} from '../console-driver';

async function searchForUser(user) {
  const response = page.waitForResponse(/search=user_/);
  await page.getByRole('searchbox').fill(user.email);
  await response;
}

async function createSuspendedUser() {
  const user = await createUser();
  await moderator.api.suspendUser(user.id, { reason: 'hate', durationDays: null });
  return user;
}

describe('accounts', () => {
  it.each([
    ['7 days', expect.any(String)],
    ['Indefinitely', null],
  ])('finds a user and suspends them with the period "%s"', async (period, suspendedUntil) => {
    const user = await createUser();
    await openConsole('/users');
    await searchForUser(user);

    await clickButton('Suspend', getRow(user.handle));
    await getDialog().getByText(period).click();
    await submitDialog('Suspend');

    expect(await moderator.api.getManagedUser(user.id)).toMatchObject({ status: 'suspended', suspendedUntil });
  });

  it('restores a suspended user', async () => {
    const user = await createSuspendedUser();
    await openConsole('/users');
    await page.getByLabel('Suspended only').press('Space');

    await clickButton('Restore', getRow(user.handle));

    await getRow(user.handle).waitFor({ state: 'detached' });
    expect(await moderator.api.getManagedUser(user.id)).toMatchObject({ status: 'active' });
  });

  it('corrects a birth date', async () => {
    const user = await createTeen();
    await openConsole(`/users/${user.id}`);

    await clickButton('Correct birth date');
    await getDialog().getByLabel('Birth date').fill('1990-05-17');
    await submitDialog('Save');

    expect(await user.api.getMe()).toMatchObject({ birthDate: '1990-05-17' });
  });

  it('makes a user a moderator', async () => {
    const user = await createUser();
    await openConsole('/roles', admin);
    await searchForUser(user);

    await clickButton('Change role', getRow(user.handle));
    await getDialog().getByLabel('Role').selectOption('moderator');
    await submitDialog('Save');

    expect(await user.api.getMe()).toMatchObject({ role: 'moderator' });
  });

  it('filters the audit log by action', async () => {
    const user = await createSuspendedUser();
    await moderator.api.restoreUser(user.id);
    await openConsole('/audit-log');

    await chooseOption('All actions', 'User suspended');

    await expect.poll(() => getRow(user.handle).allTextContents()).toEqual([expect.stringContaining('Hate speech')]);
  });
});
