import sharp from 'sharp';
import { LARGE_PHONE, saveImage, takeScreenshot } from '../images';
import { importGalleryClip } from '../steps';
import type { Tour, TourContext } from '../tour';

const SCALE_FACTOR = 2;
/** Keeps the file under 500 KB. */
const OUTPUT_WIDTH = 2800;
const SCREEN_SIZE = `width="${SCALE_FACTOR * LARGE_PHONE.width}" height="${SCALE_FACTOR * LARGE_PHONE.height}"`;
const CORNER_MASK = Buffer.from(`<svg ${SCREEN_SIZE}><rect ${SCREEN_SIZE} rx="36"/></svg>`);

async function openFeed({ pressControl }: TourContext): Promise<void> {
  await pressControl('Like');
}

async function openDiscover({ page, pressControl }: TourContext): Promise<void> {
  await pressControl('Discover', 'tab');
  await page.getByText('Trending hashtags').waitFor();
}

async function openEditor(context: TourContext): Promise<void> {
  const { page, pressControl } = context;
  await importGalleryClip(context);
  await pressControl('Text');
  await page.getByLabel('Your text').fill('Golden hour');
  await pressControl('Script', 'radio');
  await pressControl('Done');
  await page.getByLabel(/^Edit text/).waitFor();
}

async function openLiveRoom({ page, openPath, pressControl }: TourContext): Promise<void> {
  await openPath('/live');
  await pressControl(/Noor Haddad is live/);
  await page.getByLabel('Video of Noor Haddad').waitFor();
  await page.getByRole('button', { name: 'Like' }).click({ clickCount: 5, delay: 100 });
}

async function openProfile({ page, openPath }: TourContext): Promise<void> {
  await openPath('/profile');
  await page
    .getByRole('button', { name: /^Video:/ })
    .first()
    .waitFor();
}

/** The row of screens that the README shows. */
export const tour: Tour = {
  handle: 'maya',
  deviceScaleFactor: SCALE_FACTOR,
  run: async (context) => {
    const images: Buffer[] = [];
    for (const openScreen of [openFeed, openDiscover, openEditor, openLiveRoom, openProfile]) {
      await openScreen(context);
      const image = sharp(await takeScreenshot(context.page)).composite([{ input: CORNER_MASK, blend: 'dest-in' }]);
      images.push(await image.toBuffer());
    }
    const row = sharp(images, { join: { across: images.length, shim: 40, background: '#0000' } });
    const scaledRow = sharp(await row.png().toBuffer()).resize(OUTPUT_WIDTH);
    await saveImage(scaledRow.png({ palette: true, compressionLevel: 9 }), 'screens');
  },
};
