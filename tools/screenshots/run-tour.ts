import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';
import type { DemoData } from '../../apps/server/dev/seed/demo-data';
import { DEMO_LOCATION } from '../../apps/server/dev/seed/videos.seed';
import type { Tour, TourContext } from './tour';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE_DELAY_MS = 900;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const images: Buffer[] = [];
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    images.push(await page.screenshot());
  }
  await page.setViewportSize(LARGE_PHONE);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, { join: { across: 2, shim: 8, background: '#666' } }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  console.log(`screenshots/${name}.png`);
}

async function signIn(
  { server, users, page, openPath }: TourContext,
  handle: NonNullable<Tour['handle']>,
): Promise<void> {
  // Many tours sign in with one address, which would reach its hourly limit.
  await server.context.db.deleteFrom('loginLimits').execute();
  await users[handle].api.requestLoginCode(users[handle].email);
  await openPath(/\/login\/\S+/.exec(server.mailer.sentMails.at(-1)?.text ?? '')?.[0] ?? '/');
  await page.getByRole('tab', { name: 'For You' }).waitFor();
}

export async function runTour({
  name,
  tour,
  browser,
  previewUrl,
  demoData,
}: {
  name: string;
  tour: Tour;
  browser: Browser;
  previewUrl: string;
  demoData: DemoData;
}): Promise<void> {
  const page = await browser.newPage({
    viewport: LARGE_PHONE,
    locale: 'en-US',
    permissions: ['geolocation', 'camera', 'microphone'],
    geolocation: { latitude: DEMO_LOCATION.lat, longitude: DEMO_LOCATION.lng },
  });
  page.on('pageerror', (error) => console.error(`page error in tour=${name}: ${error.message}`));
  await page.addInitScript(`localStorage.setItem('defaultServerUrl', '${demoData.server.url}')`);
  const context: TourContext = {
    ...demoData,
    page,
    openPath: async (path) => void (await page.goto(previewUrl + path)),
    pressControl: (controlName, role = 'button') =>
      page.getByRole(role, { name: controlName, exact: true }).last().click(),
    captureScreen: (screenName) => saveScreenshot(page, screenName),
  };
  try {
    if (tour.handle) await signIn(context, tour.handle);
    await tour.run(context);
  } catch (error) {
    console.error(`tour=${name} failed`, error);
    await saveScreenshot(page, `${name}-failure`);
    process.exitCode = 1;
  }
  await page.close();
}
