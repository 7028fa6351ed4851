import assert from 'node:assert/strict';
import { enterLoginCode, importGalleryClip, requestLoginCode } from '../steps';
import type { Tour, TourContext } from '../tour';

const CAPTION = 'My very first video';
const MAX_SWIPE_COUNT = 50;
const SWIPE_DURATION_MS = 1000;

async function signUp(context: TourContext): Promise<void> {
  const { page, openPath, pressControl, captureScreen } = context;
  await openPath('/');
  await page.getByLabel('Email').waitFor();
  await captureScreen('auth-welcome');
  await requestLoginCode(context, 'robin@example.com');
  await captureScreen('auth-code');
  await enterLoginCode(context);

  await page.getByLabel('Day', { exact: true }).fill('14');
  await page.getByLabel('Month').and(page.locator(':focus')).fill('03');
  await page.getByLabel('Year').and(page.locator(':focus')).fill('1998');
  await captureScreen('auth-age-check');
  await pressControl('Next');

  await page.getByLabel('Name', { exact: true }).fill('Robin Vale');
  await page.getByLabel('Username').fill('robin');
  await pressControl('I agree to the terms', 'checkbox');
  await captureScreen('auth-profile-setup');
  await pressControl('Create account');
  await pressControl('#mountains');
  await captureScreen('auth-interests');
  await pressControl('Done');
}

async function visitEmptyScreens({ pressControl, captureScreen }: TourContext): Promise<void> {
  for (const tabName of ['Following', 'Inbox', 'Profile']) {
    await pressControl(tabName, 'tab');
    await captureScreen(`empty-${tabName.toLowerCase()}`);
  }
  await pressControl('Settings');
  for (const rowLabel of ['Analytics', 'Your listings', 'Your tracks', 'Account notices']) {
    await pressControl(rowLabel);
    await captureScreen(`empty-${rowLabel.toLowerCase().replace(' ', '-')}`);
    await pressControl('Back');
  }
  await pressControl('Back');
}

async function postGalleryClip(context: TourContext): Promise<void> {
  const { page, pressControl, captureScreen } = context;
  await importGalleryClip(context);
  await pressControl('Next');
  await page.getByLabel('Caption').fill(CAPTION);
  await pressControl('Post');
  await captureScreen('first-post-uploading');
  await pressControl('Profile', 'tab');
  await page.getByRole('button', { name: `Video: ${CAPTION}` }).waitFor();
  await captureScreen('first-post-profile');
}

async function switchAccount(context: TourContext): Promise<void> {
  await context.pressControl('Settings');
  await context.pressControl('Sign out');
  await context.page.getByRole('button', { name: 'Send code' }).waitFor();
  await requestLoginCode(context, context.users.ingrid.email);
  await enterLoginCode(context);
}

async function likePostInForYou({ page, users, pressControl, captureScreen }: TourContext): Promise<void> {
  const activeRow = page.getByTestId('video-row').filter({ has: page.getByRole('button', { name: 'Pause video' }) });
  for (let swipeCount = 0; !(await activeRow.innerText()).includes(CAPTION); swipeCount++) {
    assert(swipeCount < MAX_SWIPE_COUNT, `caption=${CAPTION} is not in For You after swipeCount=${swipeCount}`);
    await activeRow.hover();
    await page.mouse.wheel(0, (await activeRow.boundingBox())?.height ?? 0);
    await page.waitForTimeout(SWIPE_DURATION_MS);
  }
  const video = await activeRow.locator('video').elementHandle();
  await page.waitForFunction((element) => (element as { currentTime: number }).currentTime > 1, video);

  const likeResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressControl('Like');
  await likeResponse;
  await captureScreen('first-post-liked');
  const { items } = await users.ingrid.api.listLikedVideos({});
  assert.equal(items.find(({ caption }) => caption === CAPTION)?.counts.likes, 1);
}

/** By taps only: a new account posts a clip, and a second account sees it play in For You and likes it. */
export const tour: Tour = {
  handle: null,
  run: async (context) => {
    await signUp(context);
    await visitEmptyScreens(context);
    await postGalleryClip(context);
    await switchAccount(context);
    await likePostInForYou(context);
  },
};
