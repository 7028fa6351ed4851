import { feedRoutes } from '@short-video/contract/feed';
import { feedControlRoutes as routes } from '@short-video/contract/feed-controls';
import { videoRoutes } from '@short-video/contract/videos';
import { screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildVideo } from '../../../test/builders';
import { mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { listPlayingUris, performGesture, waitForPlayback } from '../../../test/player-driver';
import { countMinute } from '../screen-time/use-screen-time-reminder';

describe("a video's menu", () => {
  async function openMenu() {
    const videos = [buildVideo(), buildVideo()];
    mockList(feedRoutes.getForYouFeed, videos);
    await openScreen('/');
    await waitForPlayback(videos[0]);
    await performGesture('long-press');
    return videos;
  }

  it('moves on to the next video after "Not interested"', async () => {
    mockRoute(routes.dismissVideo);
    const videos = await openMenu();

    await pressControl('Not interested');

    await waitFor(() => expect(listPlayingUris()).toEqual([videos[1].mediaUrl]));
  });

  it('explains the ranking', async () => {
    const factors = { engagementFactor: 12, ageFactor: 0.5, durationFactor: 0.4, soundFactor: 1, hashtagFactor: 3 };
    mockRoute(routes.explainRanking, () => ({ ...factors, hashtag: 'cats', isUnderexposed: false }));
    await openMenu();

    await pressControl('Why this video');

    expect(await screen.findByText('You’re into #cats')).toBeOnTheScreen();
    expect(screen.getByText('÷ 2.0')).toBeOnTheScreen();
  });
});

it('sends the chosen interests', async () => {
  mockRoute(videoRoutes.suggestHashtags, () => ({ items: [{ name: 'cats', videoCount: 1 }] }));
  const addInterests = mockRoute(routes.addInterests);
  await openScreen('/sheets/choose-interests');

  await pressControl('#cats');
  await pressControl('Done');

  await waitFor(() => expect(addInterests.mock.lastCall?.[0].body).toEqual({ hashtags: ['cats'] }));
});

it('removes a learned interest', async () => {
  let items = [{ topic: '#cats', label: '#cats', affinity: 0.5 }];
  mockRoute(routes.listInterests, () => ({ items }));
  mockRoute(routes.removeInterest, ({ params }) => (items = items.filter(({ topic }) => topic !== params.topic)));
  await openScreen('/settings/interests');

  await pressControl('Remove #cats');

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

it('lists a word after it is muted', async () => {
  const items = [];
  mockRoute(routes.listMutedTerms, () => ({ items }));
  mockRoute(routes.muteTerm, ({ params }) => items.push(params.term));
  await openScreen('/settings/muted-words');

  await enterText('Word or hashtag', ' Spoiler ');
  await pressControl('Mute');

  expect(await screen.findByText('spoiler')).toBeOnTheScreen();
});

it('empties the watch history after Clear', async () => {
  const videos = [buildVideo({ caption: 'Seen' })];
  mockList(routes.listWatchHistory, videos);
  mockRoute(routes.clearWatchHistory, () => videos.pop());
  await openScreen('/watch-history');
  await screen.findByRole('button', { name: 'Video: Seen' });

  await pressControl('Clear');
  await pressAlertButton('Clear');

  expect(await screen.findByText('No history')).toBeOnTheScreen();
});

describe('the screen-time reminder', () => {
  it('is set from its screen', async () => {
    mockRoute(routes.getScreenTime, () => ({ reminderMinutes: 0 }));
    const updateScreenTime = mockRoute(routes.updateScreenTime);
    await openScreen('/settings/screen-time');

    await pressControl('After 30 minutes', 'radio');

    await waitFor(() => expect(updateScreenTime.mock.lastCall?.[0].body).toEqual({ reminderMinutes: 30 }));
  });

  it('appears once, when the limit is reached', async () => {
    const { database } = await openScreen('/');

    for (let minute = 0; minute < 35; minute += 1) await countMinute(database, 30);

    expect(jest.mocked(Alert.alert).mock.calls).toEqual([['Time for a break?', 'You’ve spent 30 minutes here today.']]);
  });
});
