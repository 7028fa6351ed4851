import { dragMouse, importGalleryClip } from '../steps';
import type { Tour, TourContext } from '../tour';

async function visitCamera({ page, pressControl, captureScreen }: TourContext): Promise<void> {
  await pressControl('Story', 'radio');
  await captureScreen('studio-camera');
  await pressControl('Post', 'radio');
  await pressControl('Timer');
  await pressControl('Record');
  await captureScreen('studio-countdown');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await captureScreen('studio-recording');
  await pressControl('Stop recording');
  await pressControl('Speed');
  await captureScreen('studio-segments');
}

async function visitEditor(context: TourContext): Promise<void> {
  const { page, pressControl, captureScreen } = context;
  await pressControl('Text');
  await page.getByLabel('Your text').fill('Golden hour\nЗолотой час');
  await pressControl('Script', 'radio');
  await captureScreen('studio-text');
  await pressControl('Done');
  await page.getByLabel(/^Edit text/).hover();
  await dragMouse(context, [
    [195, 392],
    [180, 200],
  ]);

  await pressControl('Stickers');
  await captureScreen('studio-stickers');
  await pressControl('Add sticker: cool');

  const panelSteps = {
    Draw: () =>
      dragMouse(context, [
        [80, 520],
        [150, 560],
        [230, 520],
        [300, 560],
      ]),
    Filters: () => pressControl('Teal', 'radio'),
    Effects: () => pressControl('Vignette', 'radio'),
    Trim: async () => {
      const thumbnails = page.getByTestId('thumbnail');
      await thumbnails.last().locator('img').waitFor();
      await page.getByLabel('Trim start').dragTo(thumbnails.nth(2), { force: true, steps: 4 });
    },
    Volume: () => Promise.resolve(),
  };
  for (const [panel, runStep] of Object.entries(panelSteps)) {
    await pressControl(panel);
    await runStep();
    await captureScreen(`studio-${panel.toLowerCase()}`);
    await pressControl('Done');
  }
  await captureScreen('studio-editor');
}

export const tour: Tour = {
  handle: 'maya',
  run: async (context) => {
    const { page, pressControl, captureScreen } = context;
    await importGalleryClip(context);
    await visitEditor(context);
    await pressControl('Next');
    await page.getByLabel('Caption').fill('Back on the ridge #s');
    await captureScreen('post');

    await pressControl('Save draft');
    await pressControl('Profile', 'tab');
    await pressControl(/Drafts/);
    await captureScreen('post-drafts');

    await pressControl('Back');
    await pressControl('Create');
    await visitCamera(context);
  },
};
