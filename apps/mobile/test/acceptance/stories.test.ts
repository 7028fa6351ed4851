import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../app-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

const DAY_MS = 24 * 60 * 60 * 1000;

async function submitStory(owner, clipOptions = {}) {
  const phone = await openAppAs(owner);
  phone.mediaLibrary.setNextPick(await callFactory('createClip', clipOptions));
  await pressControl('Following', 'tab');
  await pressControl('Add story');
  await pressControl('Choose from gallery');
  await pressControl('Post to story');
}

async function postStory(owner) {
  await submitStory(owner);
  await screen.findByText('Your story is posted');
  await screen.unmount();
}

async function watchStory(viewer) {
  await openAppAs(viewer);
  await pressControl('Following', 'tab');
  await pressControl('New story of Maya');
  await waitFor(async () => expect((await viewer.api.listStoryAuthors()).items[0].hasUnseenStory).toBe(false));
  await screen.unmount();
}

describe('check 6: 24 hours after a story is posted and watched', () => {
  async function expireWatchedStory() {
    const [owner, viewer] = [await createUser({ name: 'Maya' }), await createUser()];
    await viewer.api.followUser(owner.id);
    await postStory(owner);
    await watchStory(viewer);
    await callFactory('advanceClock', DAY_MS);
    return { owner, viewer };
  }

  it('is gone for the viewer', async () => {
    const { owner, viewer } = await expireWatchedStory();

    await openAppAs(viewer, `/stories/${owner.id}`);

    expect(await screen.findByText('No story to show')).toBeOnTheScreen();
  });

  it('still shows the viewer count to the owner', async () => {
    const { owner } = await expireWatchedStory();

    await openAppAs(owner, '/story-insights');

    expect(await screen.findByRole('button', { name: '1 view, Expired' })).toBeOnTheScreen();
  });
});

it('keeps the draft of a story that the server measures as too long, and names the cause', async () => {
  // The fake gallery reports durationSec=1, so the app sends no trim.
  await submitStory(await createUser(), { durationSec: 61, size: '16x16', hasAudio: false });

  await pressControl('Open drafts');

  expect(await screen.findByText(/A story can run for 1 minute/)).toBeOnTheScreen();
});
