import { createDemoClip } from '../../../apps/server/dev/seed/clips/demo-media';
import type { Tour } from '../tour';

export const tour: Tour = {
  handle: 'maya',
  run: async ({ page, pressControl, captureScreen }) => {
    const buffer = await createDemoClip({ foreground: 'mountains', palette: 'sunset', seed: 0 });
    page.once('filechooser', (chooser) => void chooser.setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer }));
    await pressControl('Create');
    await pressControl('Choose from gallery');
    await page.getByLabel('Caption').fill('Back on the ridge #s');
    await captureScreen('post');

    await pressControl('Save draft');
    await pressControl('Profile', 'tab');
    await captureScreen('post-profile');
    await pressControl(/Drafts/);
    await captureScreen('post-drafts');
  },
};
