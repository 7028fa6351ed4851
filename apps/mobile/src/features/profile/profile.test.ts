import { badgeRoutes } from '@short-video/contract/badges';
import { blockRoutes, hideUserEvent } from '@short-video/contract/blocks';
import { feedRoutes } from '@short-video/contract/feed';
import { followRoutes } from '@short-video/contract/follows';
import { messagingRoutes } from '@short-video/contract/messaging';
import { userRoutes } from '@short-video/contract/users';
import { videoRoutes } from '@short-video/contract/videos';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { enterText, pressAlertButton, pressControl } from '../../../test/app-driver';
import { buildUser, buildVideo } from '../../../test/builders';
import { buildConversation } from '../../../test/messaging-builders';
import { mockError, mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { listPlayingUris } from '../../../test/player-driver';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const me = buildUser();
const leo = buildUser({ handle: 'leo', name: 'Leo' });

async function openProfile(fields) {
  mockRoute(userRoutes.getProfile, () => ({ ...leo, ...fields }));
  mockList(videoRoutes.listUserVideos, []);
  await openScreen(`/users/${leo.id}`, me);
}

describe('a profile', () => {
  it('opens a link', async () => {
    await openProfile({ links: ['https://example.com/me'] });

    await pressControl('example.com/me', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/me');
  });

  it('has no saved or liked grid for a visitor', async () => {
    await openProfile({});

    await screen.findByText('No videos yet');

    expect(screen.queryByRole('tab', { name: /Saved|Liked/ })).toBeNull();
  });

  it.each([
    ['Saved', videoRoutes.listSavedVideos],
    ['Liked', videoRoutes.listLikedVideos],
  ])('opens the owner’s %s grid as a feed at the pressed video', async (tabName, route) => {
    const videos = [buildVideo({ caption: 'One' }), buildVideo({ caption: 'Two' })];
    mockList(route, videos);
    await openScreen('/profile', me);

    await pressControl(tabName, 'tab');
    await pressControl('Video: Two');

    await waitFor(() => expect(listPlayingUris()).toEqual([videos[1].mediaUrl]));
  });

  it('refetches the owner’s videos when its tab is selected again', async () => {
    const videos = [];
    mockList(videoRoutes.listUserVideos, videos);
    await openScreen('/profile', me);
    await screen.findByText('Share your first video');
    await pressControl('Home', 'tab');
    videos.push(buildVideo({ caption: 'From my tablet' }));

    await pressControl('Profile', 'tab');

    expect(await screen.findByRole('button', { name: 'Video: From my tablet' })).toBeOnTheScreen();
  });
});

describe('a blocked account', () => {
  beforeEach(() => void mockList(blockRoutes.listBlockedUsers, [leo]));

  it('has no link to its unavailable profile', async () => {
    await openScreen('/settings/blocked', me);

    await screen.findByText('@leo');

    expect(screen.queryByRole('button', { name: 'Leo, @leo' })).toBeNull();
  });

  it('takes the duets of its videos out of a loaded feed', async () => {
    const remix = { type: 'duet', source: { id: buildVideo().id, authorId: leo.id, authorHandle: leo.handle } };
    mockList(feedRoutes.getForYouFeed, [buildVideo({ caption: 'A duet', remix }), buildVideo()]);
    const phone = await openScreen('/', me);
    await screen.findByText('A duet');

    await phone.realtime.emitServerEvent(hideUserEvent, { userId: leo.id });

    await waitFor(() => expect(screen.queryByText('A duet')).toBeNull());
  });

  it('returns to the Inbox when it is unblocked', async () => {
    const conversations = [];
    mockList(messagingRoutes.listConversations, conversations);
    mockRoute(blockRoutes.unblockUser, () => conversations.push(buildConversation({ peer: leo })));
    await openScreen('/inbox', me);
    await screen.findByText('No messages yet');
    await act(() => router.push('/settings/blocked'));

    await pressControl('Unblock Leo');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Leo, Hello' })).toBeOnTheScreen();
  });
});

describe('follow lists', () => {
  it('lists whom a user follows', async () => {
    mockList(followRoutes.listFollowing, [buildUser({ handle: 'noor' })]);
    await openProfile({});

    await pressControl('0 Following');

    expect(await screen.findByText('@noor')).toBeOnTheScreen();
  });

  it('says when a following list is private', async () => {
    await openProfile({ isFollowingListVisible: false });

    await pressControl('0 Following');

    expect(await screen.findByText('This list is private')).toBeOnTheScreen();
  });

  it('removes a follower', async () => {
    const followers = [leo];
    mockRoute(userRoutes.getProfile, () => me);
    mockList(followRoutes.listFollowers, followers);
    mockRoute(followRoutes.removeFollower, () => followers.pop());
    await openScreen('/profile', me);

    await pressControl('0 Followers');
    await pressControl('Remove Leo');
    await pressAlertButton('Remove');

    expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
  });

  it.each([
    ['Accept', followRoutes.approveFollowRequest],
    ['Decline', followRoutes.removeFollower],
  ])('answers a follow request with %s', async (label, route) => {
    const requesters = [leo];
    mockList(followRoutes.listFollowRequests, requesters);
    mockRoute(route, () => requesters.pop());
    await openScreen('/profile', me);

    await pressControl('Follow requests');
    await pressControl(`${label} Leo`);

    expect(await screen.findByText('No requests')).toBeOnTheScreen();
  });
});

describe('Edit Profile', () => {
  async function openEditProfile() {
    const updateMe = mockRoute(userRoutes.updateMe, ({ body }) => ({ ...me, ...body }));
    await openScreen('/profile', me);
    await pressControl('Edit profile');
    return updateMe;
  }

  it('saves the changes and returns to the profile', async () => {
    const updateMe = await openEditProfile();
    await enterText('Bio', 'Hello');
    await enterText('Link 1', 'example.com/me');
    await fireEvent(screen.getByLabelText('Business account'), 'valueChange', true);

    await pressControl('Save');

    await screen.findByRole('button', { name: 'Edit profile' });
    expect(updateMe.mock.lastCall[0].body).toEqual({
      name: 'Ada',
      handle: 'ada',
      bio: 'Hello',
      links: ['https://example.com/me'],
      isBusiness: true,
    });
  });

  it('refuses a javascript: link', async () => {
    await openEditProfile();
    await enterText('Link 1', 'javascript:alert(1)');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a web address/);
  });

  it('shows an error beside a taken username', async () => {
    await openEditProfile();
    mockError(userRoutes.updateMe, 'handle_taken');
    await enterText('Username', 'leo');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That username is taken/);
  });

  it('sends a badge request', async () => {
    mockRoute(badgeRoutes.getLatestBadgeRequest, () => ({ request: null }));
    mockRoute(badgeRoutes.createBadgeRequest, ({ body }) => ({
      ...body,
      userId: me.id,
      user: me,
      status: 'pending',
      createdAt: me.createdAt,
    }));
    await openEditProfile();
    await pressControl('Verified badge');
    await enterText('Why should we verify you?', 'It is me');

    await pressControl('Send request');

    expect(await screen.findByText('Your request is in review')).toBeOnTheScreen();
  });
});
