import type { Browser } from 'playwright-core';
import type { DemoData } from '../../apps/server/dev/seed/demo-data';
import { DEMO_LOCATION } from '../../apps/server/dev/seed/videos.seed';
import { LARGE_PHONE, savePhoneScreenshots } from './images';
import type { Tour, TourContext } from './tour';

async function signIn(
  { server, users, page, openPath }: TourContext,
  handle: NonNullable<Tour['handle']>,
): Promise<void> {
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
  // Many tours sign in with one address, which would reach its hourly limit.
  await demoData.server.context.db.deleteFrom('loginLimits').execute();
  const page = await browser.newPage({
    viewport: LARGE_PHONE,
    deviceScaleFactor: tour.deviceScaleFactor,
    locale: 'en-US',
    permissions: ['geolocation', 'camera', 'microphone'],
    geolocation: { latitude: DEMO_LOCATION.lat, longitude: DEMO_LOCATION.lng },
  });
  page.on('dialog', (dialog) => void dialog.accept());
  page.on('pageerror', (error) => {
    console.error(`page error in tour=${name}: ${error.message}`);
    process.exitCode = 1;
  });
  await page.addInitScript(`localStorage.setItem('defaultServerUrl', '${demoData.server.url}')`);
  const context: TourContext = {
    ...demoData,
    page,
    openPath: async (path) => void (await page.goto(previewUrl + path)),
    pressControl: (controlName, role = 'button') =>
      page.getByRole(role, { name: controlName, exact: true }).last().click(),
    captureScreen: (screenName) => savePhoneScreenshots(page, screenName),
  };
  try {
    if (tour.handle) await signIn(context, tour.handle);
    await tour.run(context);
  } catch (error) {
    console.error(`tour=${name} failed`, error);
    await savePhoneScreenshots(page, `${name}-failure`);
    process.exitCode = 1;
  }
  await page.close();
}
