import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await openPath('/settings/delete-account');
    await page.getByLabel(/to confirm/).fill('maya');
    await captureScreen('account-delete');

    await pressControl('Download your data first');
    await page.getByText('What you made').waitFor();
    await captureScreen('account-export');

    await pressControl('Request my data');
    await page.getByText('Your file is ready').waitFor();
    await captureScreen('account-export-ready');
  },
};
