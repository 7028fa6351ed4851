import { blockRoutes, hideUserEvent } from '@short-video/contract/blocks';
import { feedRoutes } from '@short-video/contract/feed';
import { sharingRoutes } from '@short-video/contract/sharing';
import { userRoutes } from '@short-video/contract/users';
import { videoRoutes } from '@short-video/contract/videos';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { pressAlertButton, pressControl, relaunchApp, setConnected } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { mockList, mockRoute, openScreen, SERVER_URL } from '../../../test/mock-server';
import { listPlayers, swipeToIndex, waitForPlayback } from '../../../test/player-driver';

const me = buildUser();
const listLoadedUris = () => listPlayers().map((player) => player.uri);

async function openFeed(videos) {
  mockList(feedRoutes.getForYouFeed, videos);
  mockRoute(videoRoutes.getVideo, ({ params }) => videos.find(({ id }) => id === params.id));
  const phone = await openScreen('/', me);
  return { phone, player: await waitForPlayback(videos[0]) };
}

async function blockAuthor() {
  mockRoute(blockRoutes.blockUser);
  await pressControl('More');
  await pressControl('Block');
  await pressAlertButton('Block');
  await screen.findByText(/^Blocked/);
}

describe('a caption', () => {
  it('links a mention to the profile', async () => {
    const user = buildUser({ handle: 'noor', bio: 'Balloon pilot' });
    for (const route of [userRoutes.getProfileByHandle, userRoutes.getProfile]) mockRoute(route, () => user);
    await openFeed([buildVideo({ caption: 'With @Noor.' })]);

    await pressControl('@Noor', 'link');

    expect(await screen.findByText('Balloon pilot')).toBeOnTheScreen();
  });

  it('links a hashtag to its videos', async () => {
    const listVideos = mockList(videoRoutes.listHashtagVideos, []);
    await openFeed([buildVideo({ caption: 'At the #Café' })]);

    await pressControl('#Café', 'link');

    await waitFor(() => expect(listVideos.mock.lastCall?.[0].params).toEqual({ name: 'café' }));
  });
});

describe('sharing', () => {
  it('hands the link to the system share sheet, and counts the share', async () => {
    const video = buildVideo();
    mockRoute(sharingRoutes.recordShare, () => (video.counts.shares = 1));
    const { phone } = await openFeed([video]);

    await pressControl('Share');
    await pressControl('Share link');

    expect(await screen.findByRole('button', { name: 'Share', value: { text: '1' } })).toBeOnTheScreen();
    expect(phone.sharing.sharedUris).toEqual([`${SERVER_URL}/videos/${video.id}`]);
  });

  it('copies the link', async () => {
    const video = buildVideo();
    const { phone } = await openFeed([video]);

    await pressControl('Share');
    await pressControl('Copy link');

    await waitFor(() => expect(phone.sharing.clipboardText).toBe(`${SERVER_URL}/videos/${video.id}`));
  });

  it('does not offer to save another user’s video', async () => {
    await openFeed([buildVideo()]);

    await pressControl('Share');
    await screen.findByRole('button', { name: 'Copy link' });

    expect(screen.queryByRole('button', { name: 'Save video' })).toBeNull();
  });

  async function saveOwnVideo(isPermissionGranted: boolean) {
    const video = buildVideo({ author: me });
    mockRoute({ method: 'GET', path: new URL(video.mediaUrl).pathname });
    const { phone } = await openFeed([video]);
    phone.mediaLibrary.isPermissionGranted = isPermissionGranted;
    await pressControl('Share');
    await pressControl('Save video');
    return phone;
  }

  it('saves one’s own video to the gallery', async () => {
    const phone = await saveOwnVideo(true);

    await waitFor(() => expect(phone.mediaLibrary.savedUris).toHaveLength(1));
  });

  it('explains a refused gallery permission', async () => {
    await saveOwnVideo(false);

    await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe('Allow access to your gallery'));
  });
});

describe('a blocked author', () => {
  it('leaves the loaded pages', async () => {
    const author = buildUser();
    const otherVideo = buildVideo();
    await openFeed([buildVideo({ author }), buildVideo({ author }), otherVideo]);

    await blockAuthor();

    expect(await waitForPlayback(otherVideo)).toMatchObject({ playing: true });
  });

  it('leaves the loaded pages after a block on another device', async () => {
    const [video, otherVideo] = [buildVideo(), buildVideo()];
    const { phone } = await openFeed([video, otherVideo]);

    await phone.realtime.emitServerEvent(hideUserEvent, { userId: video.authorId });

    expect(await waitForPlayback(otherVideo)).toMatchObject({ playing: true });
  });

  it('leaves the offline cache', async () => {
    const [otherVideo, video] = [buildVideo(), buildVideo()];
    const { phone, player } = await openFeed([otherVideo, video]);
    await act(() => player.emit('playToEnd'));
    await swipeToIndex(1);
    const secondPlayer = await waitForPlayback(video);
    await act(() => secondPlayer.emit('playToEnd'));

    await blockAuthor();
    await setConnected(phone, false);
    await relaunchApp(phone);

    await waitFor(() => expect(listLoadedUris()).toEqual([otherVideo.mediaUrl]));
  });
});
