import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await openPath('/analytics');
    await page.getByText('Top videos').waitFor();
    await captureScreen('analytics-7-days');
    await pressControl('Last 28 days');
    await pressControl(/^Likes/, 'tab');
    await captureScreen('analytics-28-days');
  },
};
