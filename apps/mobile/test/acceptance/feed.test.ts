import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../app-driver';
import { listPlayingUris, performGesture, waitForPlayback } from '../player-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

describe('check 2: a fresh account with no follows', () => {
  it('plays a published video in For You', async () => {
    const video = await callFactory('createPublishedVideo');

    await openAppAs(await createUser());

    await waitFor(() => expect(listPlayingUris()).toEqual([video.mediaUrl]));
  });

  it('shows the empty state in Following', async () => {
    await openAppAs(await createUser());

    await pressControl('Following', 'tab');

    expect(await screen.findByText('Follow creators or explore trending.')).toBeOnTheScreen();
  });
});

describe('check 3: a double tap', () => {
  async function doubleTapVideo() {
    const [viewer, video] = [await createUser(), await callFactory('createPublishedVideo')];
    await openAppAs(viewer, `/videos/${video.id}`);
    await waitForPlayback(video);
    await performGesture('double-tap');
    return { getStoredLikeCount: async () => (await viewer.api.getVideo(video.id)).counts.likes };
  }

  it('shows a heart', async () => {
    await doubleTapVideo();

    expect(screen.getByTestId('heart-burst')).toBeOnTheScreen();
  });

  it('raises the like count by 1', async () => {
    const { getStoredLikeCount } = await doubleTapVideo();

    expect(await screen.findByRole('button', { name: 'Like', selected: true })).toHaveAccessibilityValue({ text: '1' });
    await waitFor(async () => expect(await getStoredLikeCount()).toBe(1));
  });

  it('does not unlike when it is repeated', async () => {
    const { getStoredLikeCount } = await doubleTapVideo();
    await waitFor(async () => expect(await getStoredLikeCount()).toBe(1));

    await performGesture('double-tap');

    expect(await getStoredLikeCount()).toBe(1);
    expect(screen.getByRole('button', { name: 'Like' })).toBeSelected();
  });
});
