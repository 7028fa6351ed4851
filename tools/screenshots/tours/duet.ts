import { createDemoClip } from '../../../apps/server/dev/seed/clips/demo-media';
import { postClip } from '../../../apps/server/dev/signed-in-user';
import type { Tour } from '../tour';

/** A render runs at a low CPU priority, beside the browser. */
const RENDER_TIMEOUT_MS = 120_000;

export const tour: Tour = {
  handle: 'tomas',
  run: async ({ page, users, openPath, pressControl, captureScreen }) => {
    const sourceClip = await createDemoClip({ foreground: 'mountains', palette: 'dawn', seed: 9 });
    const source = await postClip(users.noor.api, sourceClip, { caption: 'Show me your morning' });
    await openPath(`/videos/${source.id}`);
    await pressControl(/^Share/);
    await captureScreen('remix-share');
    await pressControl('Stitch');
    await page.getByTestId('thumbnail').last().locator('img').waitFor();
    await captureScreen('stitch-picker');
    await pressControl('Next');
    await captureScreen('stitch-camera');
    await pressControl('Close camera');

    await pressControl(/^Share/);
    await pressControl('Duet');
    await page.getByRole('button', { name: 'Record', disabled: false }).waitFor();
    await captureScreen('duet-camera');
    const buffer = await createDemoClip({ foreground: 'waves', palette: 'amber', seed: 7 });
    page.once('filechooser', (chooser) => void chooser.setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer }));
    await pressControl('Choose from gallery');
    await page.getByRole('button', { name: 'Next' }).waitFor();
    await captureScreen('duet-editor');
    await pressControl('Next');
    await captureScreen('duet-post');
    await pressControl('Post');
    await page.getByText('Your video is posted').waitFor({ timeout: RENDER_TIMEOUT_MS });

    const { items } = await users.tomas.api.listUserVideos(users.tomas.id);
    const duet = items.find(({ remix }) => remix?.source?.id === source.id);
    if (!duet) throw new Error(`no duet of videoId=${source.id} was published`);
    await openPath(`/videos/${duet.id}`);
    await page.getByRole('link', { name: 'Duet with @noor' }).waitFor();
    await captureScreen('duet-published');
    await users.noor.api.deleteVideo(source.id);
    await openPath(`/videos/${duet.id}`);
    await page.getByText('This video is hidden').waitFor();
    await captureScreen('duet-hidden');
    await users.tomas.api.deleteVideo(duet.id);
  },
};
