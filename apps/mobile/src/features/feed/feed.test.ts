import { feedRoutes } from '@short-video/contract/feed';
import { followRoutes } from '@short-video/contract/follows';
import { videoRoutes } from '@short-video/contract/videos';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControl, relaunchApp, setAppState, setConnected, VIEW_LAYOUT } from '../../../test/app-driver';
import { buildVideo } from '../../../test/builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import {
  fakeExpoVideo,
  listPlayers,
  listPlayingUris,
  performGesture,
  swipeToIndex,
  waitForPlayback,
} from '../../../test/player-driver';
import * as tapSurfaceModule from '../player/TapSurface';

async function openFeed(videoCount = 3) {
  const videos = Array.from({ length: videoCount }, (_item, index) => buildVideo({ caption: `Video ${index}` }));
  mockList(feedRoutes.getForYouFeed, videos);
  const phone = await openScreen('/');
  return { phone, videos, player: await waitForPlayback(videos[0]) };
}

/** Every render of a row renders its TapSurface. */
function spyOnRowRenders() {
  const spy = jest.spyOn(tapSurfaceModule, 'TapSurface');
  return {
    clear: () => spy.mockClear(),
    listVideoIds: () => [...new Set(spy.mock.calls.map(([{ video }]) => video.id))],
  };
}

describe('playback', () => {
  it('loads the next video before the swipe', async () => {
    const { videos } = await openFeed();

    expect(listPlayers().map((player) => player.uri)).toEqual([videos[0].mediaUrl, videos[1].mediaUrl]);
  });

  it('plays the new row and pauses the old one after a swipe', async () => {
    const { videos } = await openFeed();

    await swipeToIndex(1);

    expect(listPlayingUris()).toEqual([videos[1].mediaUrl]);
  });

  it('has three players after 200 swipes', async () => {
    const { videos } = await openFeed(202);

    for (let index = 1; index <= 200; index += 1) await swipeToIndex(index);

    expect(listPlayingUris()).toEqual([videos[200].mediaUrl]);
    expect(listPlayers()).toHaveLength(3);
  });

  it('pauses on a tap', async () => {
    await openFeed();

    await performGesture('single-tap');

    expect(listPlayingUris()).toEqual([]);
  });

  it('resumes on one tap after the system has paused the player', async () => {
    const { player } = await openFeed();
    player.pause();

    await performGesture('single-tap');

    expect(player.playing).toBe(true);
  });

  it('continues from its position after another screen', async () => {
    const { player, videos } = await openFeed();
    player.currentTime = 4;
    await pressControl('Inbox', 'tab');
    await waitFor(() => expect(listPlayers()).toEqual([]));

    await pressControl('Home', 'tab');

    expect((await waitForPlayback(videos[0])).currentTime).toBe(4);
  });

  it('seeks when the progress bar is dragged', async () => {
    const { player } = await openFeed();

    await performGesture('seek', [{ x: Dimensions.get('window').width / 2 }]);

    await waitFor(() => expect(player.currentTime).toBe(5));
  });

  it('keeps the screen on', async () => {
    const { player } = await openFeed();

    expect(player).toMatchObject({ keepScreenOnWhilePlaying: true, loop: true });
  });

  it('starts no player when the app goes to the background during loading', async () => {
    let finishLoading;
    fakeExpoVideo.loadingPromise = new Promise((resolve) => (finishLoading = resolve));
    mockList(feedRoutes.getForYouFeed, [buildVideo()]);
    await openScreen('/');
    await waitFor(() => expect(listPlayers()).toHaveLength(1));
    const [player] = listPlayers();

    await setAppState('background');
    await act(finishLoading);

    expect(player.playing).toBe(false);
    expect(listPlayers()).toEqual([]);
  });

  it('reports the watched time when the viewer swipes on', async () => {
    const recordView = mockRoute(feedRoutes.recordView);
    const { player, videos } = await openFeed();
    for (let tick = 1; tick <= 8; tick += 1) player.emit('timeUpdate', { currentTime: tick / 4 });

    await swipeToIndex(1);

    await waitFor(() =>
      expect(recordView).toHaveBeenCalledWith(
        expect.objectContaining({ params: { id: videos[0].id }, body: { watchedMs: 2000 } }),
      ),
    );
  });
});

describe('the list', () => {
  it('makes a row as tall as the list', async () => {
    await openFeed();

    expect(screen.getByTestId('video-row')).toHaveStyle({ height: VIEW_LAYOUT.height });
  });

  it('requests the next page before its end', async () => {
    const [firstVideo, secondVideo] = [buildVideo(), buildVideo()];
    mockRoute(feedRoutes.getForYouFeed, ({ query }) =>
      query.cursor ? { items: [secondVideo], nextCursor: null } : { items: [firstVideo], nextCursor: 'next' },
    );

    await openScreen('/');

    await waitFor(() => expect(listPlayers().map((player) => player.uri)).toContain(secondVideo.mediaUrl));
  });

  it('re-renders one row for a like', async () => {
    mockRoute(videoRoutes.likeVideo);
    const rowRenders = spyOnRowRenders();
    const { videos } = await openFeed(2);
    await waitFor(() => expect(rowRenders.listVideoIds()).toContain(videos[1].id));
    rowRenders.clear();

    await pressControl('Like');
    await screen.findByRole('button', { name: 'Like', selected: true });

    expect(rowRenders.listVideoIds()).toEqual([videos[0].id]);
  });

  it('re-renders no row for playback progress', async () => {
    const rowRenders = spyOnRowRenders();
    const { player } = await openFeed(1);
    rowRenders.clear();

    await act(() => player.emit('timeUpdate', { currentTime: 3 }));

    expect(rowRenders.listVideoIds()).toEqual([]);
  });
});

describe('buttons', () => {
  it('rolls a failed save back with a notice', async () => {
    mockError(videoRoutes.saveVideo, 'internal_error');
    await openFeed();

    await pressControl('Save');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Save', selected: false })).toHaveAccessibilityValue({
      text: '0',
    });
  });

  it('follows the author', async () => {
    const followUser = mockRoute(followRoutes.followUser, () => ({ followState: 'following' }));
    await openFeed();

    await pressControl('Follow Maya');

    await waitFor(() => expect(followUser).toHaveBeenCalledTimes(1));
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Follow Maya' })).toBeNull());
  });
});

describe('the cached feed', () => {
  it('shows the next unseen video on a cold start before any response', async () => {
    const { phone } = await openFeed();
    let sendRequests;
    const requestsAllowed = new Promise((resolve) => (sendRequests = resolve));
    phone.network.beforeRequest = () => requestsAllowed;

    await relaunchApp(phone);

    expect(await screen.findByText('Video 1')).toBeOnTheScreen();
    sendRequests();
  });

  it('drops a watched video that became unavailable while the phone was offline', async () => {
    const { phone, player, videos } = await openFeed();
    const readStoredFeed = async () =>
      (await phone.database.getAllAsync("select json from cache_entries where key = 'cached-feed'", []))[0].json;
    await act(() => player.emit('playToEnd'));
    await waitFor(async () => expect(await readStoredFeed()).toContain(videos[0].id));
    await setConnected(phone, false);
    mockError(videoRoutes.getVideo, 'not_found');

    await setConnected(phone, true);

    await waitFor(async () => expect(await readStoredFeed()).not.toContain(videos[0].id));
  });

  it('plays a fully watched video offline, under a banner', async () => {
    const { phone, player, videos } = await openFeed();
    await act(() => player.emit('playToEnd'));
    await setConnected(phone, false);
    await screen.findByText(/You’re offline/);

    await relaunchApp(phone);

    await waitFor(() => expect(listPlayingUris()).toEqual([videos[0].mediaUrl]));
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});
