import type { Tour } from '../tour';

export const tour: Tour = {
  handle: null,
  run: async ({ page, server, openPath, pressControl, captureScreen }) => {
    await openPath('/');
    await page.getByLabel('Email').fill('new.member@example.com');
    await captureScreen('auth-welcome');

    await pressControl('Send code');
    await page.getByLabel('6-digit code').waitFor();
    await captureScreen('auth-code');

    await page.getByLabel('6-digit code').fill(server.mailer.sentMails.at(-1)?.subject.slice(0, 6) ?? '');
    await page.getByLabel('Day', { exact: true }).fill('14');
    await page.getByLabel('Month').fill('3');
    await page.getByLabel('Year').fill('1998');
    await captureScreen('auth-age-check');

    await pressControl('Next');
    await pressControl('Create account');
    await captureScreen('auth-profile-setup');
  },
};
