import type { Browser, Locator, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { buildConsole } from '../../server/dev/build-console';
import { launchChromium } from '../../server/dev/chromium';
import type { SignedInUser } from '../../server/dev/signed-in-user';
import { createUser } from '../../server/test/factories/users';
import { server, setUpTestServer } from '../../server/test/test-server';

export let page: Page;
export let moderator: SignedInUser;
export let admin: SignedInUser;

export function setUpConsole() {
  let browser: Browser;

  beforeAll(buildConsole);
  setUpTestServer();
  beforeAll(async () => {
    browser = await launchChromium();
    page = await browser.newPage({ viewport: { width: 1360, height: 850 }, locale: 'en-US', reducedMotion: 'reduce' });
    [moderator, admin] = await Promise.all([createUser({ role: 'moderator' }), createUser({ role: 'admin' })]);
  });
  afterEach(async () => expect(await page.pageErrors()).toEqual([]));
  afterAll(() => browser.close());
}

/** `user: null` opens the console signed out. */
export async function openConsole(path: string, user: SignedInUser | null = moderator) {
  await page.goto(`${server.url}/v1/config`);
  await page.evaluate((sessionToken) => localStorage.setItem('sessionToken', sessionToken), user?.sessionToken ?? '');
  await page.goto(`${server.url}/console${path}`);
}

export function getRow(text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getDialog() {
  return page.getByRole('dialog');
}

export function clickButton(name: string, scope: Page | Locator = page) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function waitForText(text: string, scope: Page | Locator = page) {
  return scope.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the request has succeeded, which closes the dialog. */
export async function submitDialog(buttonName: string) {
  await clickButton(buttonName, getDialog());
  await getDialog().waitFor({ state: 'detached' });
}

export async function chooseOption(placeholder: string, name: string) {
  await page.getByPlaceholder(placeholder).click();
  await page.getByRole('option', { name, exact: true }).click();
}
