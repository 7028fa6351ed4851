import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'leo',
  run: async ({ page, users, videos, openPath, captureScreen }) => {
    await users.leo.api.muteTerm('spoilers');
    const paths = {
      'why-this-video': `/sheets/why-this-video?videoId=${videos[0]?.id}`,
      'choose-interests': '/sheets/choose-interests',
      interests: '/settings/interests',
      'muted-words': '/settings/muted-words',
      'screen-time': '/settings/screen-time',
      'watch-history': '/watch-history',
    };
    for (const [name, path] of Object.entries(paths)) {
      await openPath(path);
      await page.getByRole('heading').last().waitFor();
      await captureScreen(`feed-controls-${name}`);
    }
  },
};
