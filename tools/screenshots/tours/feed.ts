import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, videos, openPath, pressControl, captureScreen }) => {
    await page.getByRole('button', { name: 'Pause video' }).waitFor();
    await captureScreen('feed-for-you');
    await pressControl('Following', 'tab');
    await captureScreen('feed-following');

    await openPath(`/videos/${videos.find((video) => video.caption.length > 2000)?.id}`);
    await page.getByText('The whole story').waitFor();
    await captureScreen('feed-long-caption');
    await page.getByText('The whole story').click();
    await captureScreen('feed-expanded-caption');
  },
};
