import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'tomas',
  run: async ({ page, users, videos, openPath, pressControl, captureScreen }) => {
    await page.getByRole('button', { name: 'Comments' }).first().waitFor();
    await captureScreen('video-overlay');
    await openPath(`/videos/${videos.find((video) => video.authorId === users.maya.id)?.id}`);
    await pressControl('Share');
    await captureScreen('share-sheet');
    await pressControl('Close');

    await pressControl('Comments');
    await pressControl('View 1 reply');
    await captureScreen('comments');
    await pressControl(/^Reply to/);
    await page.getByLabel('Add a comment').fill('Ask @');
    await captureScreen('comments-mention');
  },
};
