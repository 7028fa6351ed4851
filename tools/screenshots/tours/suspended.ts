import { SUSPENDED_DEMO_HANDLE } from '../../../apps/server/dev/seed/moderation.seed';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: null,
  run: async ({ page, server, openPath, pressControl, captureScreen }) => {
    await openPath('/');
    await page.getByLabel('Email').fill(`${SUSPENDED_DEMO_HANDLE}@example.com`);
    await pressControl('Send code');
    await page.getByLabel('6-digit code').waitFor();
    await page.getByLabel('6-digit code').fill(server.mailer.sentMails.at(-1)?.subject.slice(0, 6) ?? '');
    await page.getByText('Your account is suspended').waitFor();
    await captureScreen('suspended');
  },
};
