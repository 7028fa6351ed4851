import { commentRoutes } from '@short-video/contract/comments';
import { feedRoutes } from '@short-video/contract/feed';
import { storyRoutes } from '@short-video/contract/stories';
import { userRoutes } from '@short-video/contract/users';
import { videoRoutes } from '@short-video/contract/videos';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl, setAppState } from '../../test/app-driver';
import { buildUser, buildVideo } from '../../test/builders';
import { buildStory } from '../../test/discovery-builders';
import { mockList, mockRoute, openScreen } from '../../test/mock-server';
import { listPlayers, waitForPlayback } from '../../test/player-driver';
import { startSession } from '../session/session-store';

const video = buildVideo();
const story = buildStory();

beforeEach(() => {
  mockRoute(videoRoutes.getVideo, () => video);
  mockList(commentRoutes.listComments, []);
});

describe('a shared link', () => {
  it('opens after the sign-in', async () => {
    const user = buildUser();
    await openScreen(`/videos/${video.id}`, null);
    await screen.findByLabelText('Email');
    mockRoute(userRoutes.getMe, () => user);

    await act(() => startSession({ sessionToken: 'token', user }));

    expect(await waitForPlayback(video)).toBeDefined();
  });

  it('opens once, above the tabs, for a user who is signed in', async () => {
    await openScreen(`/videos/${video.id}`);
    await waitForPlayback(video);

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

it('opens the comments for a notification about a comment', async () => {
  await openScreen(`/videos/${video.id}/comments`);

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('presents a screen that opens above a sheet as a full-size modal', async () => {
  const listPresentations = () =>
    screen.container.queryAll(({ props }) => props.stackPresentation).map(({ props }) => props.stackPresentation);
  await openScreen(`/videos/${video.id}/comments`);
  await screen.findByText('No comments yet');

  await act(() => router.push('/settings'));

  expect(listPresentations().slice(-3)).toEqual(['push', 'containedTransparentModal', 'containedModal']);
});

async function openFeed() {
  mockList(feedRoutes.getForYouFeed, [video]);
  return openScreen('/');
}

async function openStory() {
  mockList(storyRoutes.listUserStories, [story]);
  return openScreen(`/stories/${story.authorId}`);
}

async function openEditor() {
  const phone = await openScreen('/create');
  phone.mediaLibrary.setNextPick(new Uint8Array(1));
  await pressControl('Choose from gallery');
  await screen.findByRole('button', { name: 'Next' });
  return phone;
}

function countHeldResources({ camera, rooms }) {
  return listPlayers().length + rooms.captures.size + (camera.previewProps ? 1 : 0);
}

describe.each([
  ['the feed', openFeed],
  ['a story', openStory],
  ['the camera', () => openScreen('/create')],
  ['the editor', openEditor],
  ['Go Live', () => openScreen('/go-live')],
])('the players, camera and microphone of %s', (_name, openMediaScreen) => {
  it.each([
    ['under another screen', () => act(() => router.push('/settings'))],
    ['in the background', () => setAppState('background')],
  ])('are released %s', async (_situation, hideScreen) => {
    const phone = await openMediaScreen();
    await waitFor(() => expect(countHeldResources(phone)).toBeGreaterThan(0));

    await hideScreen();

    await waitFor(() => expect(countHeldResources(phone)).toBe(0));
  });
});
