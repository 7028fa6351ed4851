import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { buildConsole } from '../../../apps/server/dev/build-console';
import { saveImage, takeScreenshot } from '../images';
import type { Tour } from '../tour';

/** Chromium finishes the animation of its spinner after a video has loaded. */
const VIDEO_SPINNER_DURATION_MS = 1500;

async function capturePage(page: Page, name: string): Promise<void> {
  await saveImage(sharp(await takeScreenshot(page)).png({ palette: true }), `console-${name}`);
}

/** Every page of the web console, at desktop size. */
export const tour: Tour = {
  handle: null,
  run: async ({ page, server, users, pressControl }) => {
    await buildConsole();
    await page.setViewportSize({ width: 1360, height: 850 });
    await page.goto(`${server.url}/console`);
    await page.getByLabel('Email').fill(users.ada.email);
    await capturePage(page, 'sign-in');
    await page.evaluate(`localStorage.setItem('sessionToken', '${users.ada.sessionToken}')`);
    await page.reload();
    await page.getByRole('navigation').waitFor();

    // The last link opens the admin's own account.
    for (const link of (await page.getByRole('navigation').getByRole('link').all()).slice(0, -1)) {
      await link.click();
      await page.waitForTimeout(VIDEO_SPINNER_DURATION_MS);
      await capturePage(page, (await link.innerText()).toLowerCase().replace(' ', '-'));
    }

    await pressControl('Users', 'link');
    await pressControl(/@maya\.official_/, 'link');
    await capturePage(page, 'account');
    await pressControl(/^Comment ·/, 'link');
    await capturePage(page, 'report');
    await pressControl('Suspend');
    await capturePage(page, 'suspend');
  },
};
