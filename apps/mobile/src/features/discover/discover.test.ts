import { discoveryRoutes } from '@short-video/contract/discovery';
import { followRoutes } from '@short-video/contract/follows';
import { videoRoutes } from '@short-video/contract/videos';
import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { buildSound } from '../../../test/discovery-builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 38.72345, longitude: -9.13987 } }),
}));

const hashtag = { name: 'sunset', videoCount: 1200, coverUrl: null };
const creator = { ...buildUser({ handle: 'sunny', name: 'Sunny' }), followerCount: 3 };
const sound = buildSound();
const concept = { id: '1', title: 'My window', prompt: 'Film it', hashtag: 'window', sound, createdAt: '' };

beforeEach(() => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockReset();
  mockList(discoveryRoutes.listTrendingHashtags, [hashtag]);
  mockList(discoveryRoutes.listPopularCreators, [creator]);
  mockList(discoveryRoutes.listTrendingSounds, [sound]);
  mockList(discoveryRoutes.listConcepts, [concept]);
});

describe('Discover', () => {
  it('opens the page of a trending hashtag', async () => {
    mockRoute(discoveryRoutes.getHashtag, () => hashtag);
    mockList(videoRoutes.listHashtagVideos, [buildVideo({ caption: 'Evening' })]);
    await openScreen('/discover');

    await pressControl('#sunset');

    expect(await screen.findByRole('button', { name: 'Video: Evening' })).toBeOnTheScreen();
  });

  it('opens the Studio with the hashtag and Sound of a concept', async () => {
    await openScreen('/discover');
    const pushRoute = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);

    await pressControl('Try My window');

    expect(pushRoute).toHaveBeenLastCalledWith({
      pathname: '/create',
      params: { hashtag: 'window', soundId: sound.id },
    });
  });

  it('loads its sections on a retry', async () => {
    mockError(discoveryRoutes.listPopularCreators, 'validation_failed');
    await openScreen('/discover');
    await screen.findByText('Couldn’t load this');
    mockList(discoveryRoutes.listPopularCreators, [creator]);

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Profile of Sunny' })).toBeOnTheScreen();
  });
});

describe('Nearby', () => {
  async function enableLocation({ granted }) {
    const video = { ...buildVideo(), distanceRange: { minKm: 5, maxKm: 10 } };
    const listNearbyVideos = mockList(discoveryRoutes.listNearbyVideos, [video]);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
    await openScreen('/discover');
    await pressControl('Enable location');
    return listNearbyVideos;
  }

  it('asks for no permission before the user enables it', async () => {
    await openScreen('/discover');

    await screen.findByRole('button', { name: 'Enable location' });

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('shows distance ranges', async () => {
    await enableLocation({ granted: true });

    expect(await screen.findByText('5–10 km')).toBeOnTheScreen();
  });

  it('sends a rounded position', async () => {
    const listNearbyVideos = await enableLocation({ granted: true });

    await waitFor(() => expect(listNearbyVideos.mock.lastCall?.[0].query).toEqual({ lat: '38.72', lng: '-9.14' }));
  });

  it('offers the system settings after a refusal', async () => {
    await enableLocation({ granted: false });

    await pressAlertButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('search', () => {
  async function searchText(text, { users = [], videos = [] }) {
    mockList(discoveryRoutes.searchUsers, users);
    mockList(discoveryRoutes.searchHashtags, []);
    mockList(discoveryRoutes.searchSounds, []);
    mockRoute(discoveryRoutes.searchVideos, ({ query }) => ({ items: query.q ? videos : [], nextCursor: null }));
    await openScreen('/discover');
    await pressControl('Search');
    await enterText('Search', text);
  }

  it('shows results as the user types', async () => {
    await searchText('tom', { users: [{ ...creator, name: 'Tomás' }] });

    expect(await screen.findByText('Tomás')).toBeOnTheScreen();
  });

  it('adds a follow to the follower count of a result', async () => {
    mockRoute(followRoutes.followUser, () => ({ followState: 'following' }));
    await openScreen('/search?tab=users');

    await pressControl('Follow');

    expect(await screen.findByText('@sunny · 4 followers')).toBeOnTheScreen();
  });

  it('lists matching captions under Videos', async () => {
    await searchText('tide', { videos: [buildVideo({ caption: 'Low tide' })] });

    await pressControl('Videos', 'tab');

    expect(await screen.findByRole('button', { name: 'Video: Low tide' })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchText('zzz', {});

    expect(await screen.findByText('No results for “zzz”')).toBeOnTheScreen();
  });
});
