import { storyRoutes } from '@short-video/contract/stories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressAlertButton, pressControl, setAppState } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { buildStory } from '../../../test/discovery-builders';
import { mockList, mockRoute, openScreen } from '../../../test/mock-server';
import { fakeExpoVideo, performGesture } from '../../../test/player-driver';

const me = buildUser();
const [leo, noor] = [buildUser({ name: 'Leo' }), buildUser({ name: 'Noor' })];
const useVideoPlayer = jest.spyOn(fakeExpoVideo, 'useVideoPlayer');

function getPlayer(story) {
  return useVideoPlayer.mock.results[
    useVideoPlayer.mock.calls.findLastIndex(([source]) => source.uri === story.mediaUrl)
  ]?.value;
}

async function waitForStory(story) {
  await waitFor(() => expect(getPlayer(story)?.playing).toBe(true));
}

/** The mocked server marks a story as seen, as the real one does. */
function mockStories(stories) {
  const listStories = (authorId) => stories.filter((story) => story.authorId === authorId);
  const toAuthor = (user) => ({ ...user, hasUnseenStory: listStories(user.id).some((story) => !story.isSeen) });
  mockRoute(storyRoutes.listUserStories, ({ params }) => ({ items: listStories(params.id), nextCursor: null }));
  mockRoute(storyRoutes.listStoryAuthors, () => ({ items: [leo, noor].map(toAuthor), nextCursor: null }));
  mockRoute(storyRoutes.recordStoryView, ({ params }) => {
    stories.find((story) => story.id === params.id).isSeen = true;
  });
  return stories;
}

async function openTwoStories() {
  const stories = mockStories([buildStory({ author: leo }), buildStory({ author: leo })]);
  await openScreen(`/stories/${leo.id}`, me);
  await waitForStory(stories[0]);
  return stories;
}

describe('the story row', () => {
  async function openRow() {
    const stories = mockStories([buildStory({ author: leo }), buildStory({ author: noor })]);
    await openScreen('/', me);
    await pressControl('Following', 'tab');
    return stories;
  }

  it('drops the unseen ring of a watched story', async () => {
    const [story] = await openRow();

    await pressControl('New story of Leo');
    await waitForStory(story);
    await pressControl('Close story');

    expect(await screen.findByRole('button', { name: 'Story of Leo' })).toBeOnTheScreen();
  });

  it('continues with the next author', async () => {
    const [, noorStory] = await openRow();
    await pressControl('New story of Leo');

    await pressControl('Next story');

    await waitFor(() => expect(getPlayer(noorStory)?.playing).toBe(true));
  });

  it('goes to the previous author on a swipe right', async () => {
    const [leoStory, noorStory] = await openRow();
    await pressControl('New story of Noor');
    await waitForStory(noorStory);

    await performGesture('switch-author', [{ translationX: 200 }]);

    await waitFor(() => expect(getPlayer(leoStory)?.playing).toBe(true));
  });
});

describe('the story viewer', () => {
  it('starts at the first unseen story', async () => {
    mockStories([buildStory({ author: leo, isSeen: true }), buildStory({ author: leo })]);

    await openScreen(`/stories/${leo.id}`, me);

    expect(await screen.findByRole('progressbar', { name: 'Story 2 of 2' })).toBeOnTheScreen();
  });

  it('loads the next story without playing it', async () => {
    const [, nextStory] = await openTwoStories();

    expect(getPlayer(nextStory).playing).toBe(false);
  });

  it('advances when a story ends', async () => {
    const [story, nextStory] = await openTwoStories();

    await act(() => getPlayer(story).emit('playToEnd'));

    expect(getPlayer(nextStory).playing).toBe(true);
  });

  it('goes back on a tap on the left', async () => {
    await openTwoStories();
    await pressControl('Next story');

    await pressControl('Previous story');

    expect(screen.getByRole('progressbar', { name: 'Story 1 of 2' })).toBeOnTheScreen();
  });

  it('pauses for the duration of a hold', async () => {
    const [story] = await openTwoStories();

    await fireEvent(screen.getByLabelText('Next story'), 'longPress');
    const wasPlayingDuringHold = getPlayer(story).playing;
    await fireEvent(screen.getByLabelText('Next story'), 'pressOut');

    expect([wasPlayingDuringHold, getPlayer(story).playing]).toEqual([false, true]);
  });

  it('closes on a swipe down', async () => {
    await openTwoStories();

    await performGesture('close-story', [{ translationY: 200 }]);

    await waitFor(() => expect(screen.queryByLabelText('Close story')).toBeNull());
  });

  it('unmounts its player in the background', async () => {
    await openTwoStories();

    await setAppState('background');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('opens the report sheet for the story on screen', async () => {
    const [story] = await openTwoStories();
    const pushRoute = jest.spyOn(router, 'push');

    await pressControl('Story options');
    await pressControl('Report');

    expect(pushRoute.mock.lastCall[0].params).toEqual({ targetType: 'story', targetId: story.id, userId: leo.id });
  });

  it('pauses under a sheet', async () => {
    const [story] = await openTwoStories();

    await pressControl('Story options');

    await waitFor(() => expect(getPlayer(story).playing).toBe(false));
  });

  it('plays the next story after a deletion', async () => {
    const [, nextStory] = mockStories([buildStory({ author: me }), buildStory({ author: me })]);
    mockRoute(storyRoutes.deleteStory);
    await openScreen(`/stories/${me.id}`, me);

    await pressControl('Story options');
    await pressControl('Delete');
    await pressAlertButton('Delete');

    await waitFor(() => expect(getPlayer(nextStory).playing).toBe(true));
  });
});

describe('story insights', () => {
  it('lists the viewers of a story', async () => {
    mockList(storyRoutes.listMyStories, [buildStory({ author: me, viewCount: 1 })]);
    mockList(storyRoutes.listStoryViewers, [{ ...leo, viewedAt: new Date().toISOString() }]);
    await openScreen('/story-insights', me);

    await pressControl('1 view, Expires in 23h');

    expect(await screen.findByText('Leo')).toBeOnTheScreen();
  });
});
