import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'morgan',
  run: async ({ page, openPath, pressControl, captureScreen }) => {
    await openPath('/review-queue');
    await page.getByText('Video · @tomas').waitFor();
    await captureScreen('review-queue');
    await pressControl(/^Video · @tomas/);
    await captureScreen('review-case');
    await pressControl('Suspend');
    await captureScreen('review-suspend');
  },
};
