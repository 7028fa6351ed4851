import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Page } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';

export const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const ANIMATION_DELAY_MS = 900;

export async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  return page.screenshot();
}

export async function saveImage(image: Sharp, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await image.toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  console.log(`screenshots/${name}.png`);
}

/** Saves the page at both phone sizes, side by side. */
export async function savePhoneScreenshots(page: Page, name: string): Promise<void> {
  const images: Buffer[] = [];
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    images.push(await takeScreenshot(page));
  }
  await page.setViewportSize(LARGE_PHONE);
  await saveImage(sharp(images, { join: { across: 2, shim: 8, background: '#666' } }), name);
}
