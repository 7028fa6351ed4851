/** Reusable steps of tours. */
import { createDemoClip } from '../../apps/server/dev/seed/clips/demo-media';
import type { TourContext } from './tour';

/** Starts on Welcome. */
export async function requestLoginCode({ page, pressControl }: TourContext, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressControl('Send code');
  await page.getByLabel('6-digit code').waitFor();
}

export async function enterLoginCode({ page, server }: TourContext): Promise<void> {
  await page.getByLabel('6-digit code').fill(server.mailer.sentMails.at(-1)?.subject.slice(0, 6) ?? '');
}

/** Starts on a tab, and ends in the Editor. */
export async function importGalleryClip({ page, pressControl }: TourContext): Promise<void> {
  const buffer = await createDemoClip({ foreground: 'mountains', palette: 'sunset', seed: 0 });
  page.once('filechooser', (chooser) => void chooser.setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer }));
  await pressControl('Create');
  await pressControl('Choose from gallery');
}

export async function dragMouse(
  { page }: TourContext,
  [start, ...points]: [[number, number], ...[number, number][]],
): Promise<void> {
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of points) await page.mouse.move(...point, { steps: 4 });
  await page.mouse.up();
}
