import { randomUUID } from 'node:crypto';
import { MAX_ACTIVE_STORY_COUNT, MAX_STORY_VIEWER_ID_COUNT } from '@short-video/contract/stories';
import { describe, expect, it } from 'vitest';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip, createImage } from '../../../test/factories/clips';
import { advanceClock, runJob, waitForJobs } from '../../../test/factories/server-state';
import { createPublishedStory } from '../../../test/factories/stories';
import { createTeen, createUser, insertBlock } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';
import { HOUR_MS, MINUTE_MS } from '../../infra/clock';

const LONG_CLIP = { durationSec: 61, size: '16x16', hasAudio: false };

setUpTestServer();

async function createStoryRequest({ api }, editFields = {}, clipOptions = {}) {
  const uploadId = await uploadBytes(api, 'video', await createClip(clipOptions));
  return { id: randomUUID(), editSpec: { segments: [{ uploadId, speedFactor: 1 }], ...editFields } };
}

async function setUpStory(columns = {}) {
  const [author, viewer] = await Promise.all([createUser(), createUser()]);
  await viewer.api.followUser(author.id);
  return { author, viewer, story: await createPublishedStory({ author, ...columns }) };
}

async function listStoredFiles(author) {
  await waitForJobs();
  return server.context.storage.listKeys(`stories/${author.id}`);
}

describe('posting a story', () => {
  it('publishes a playable video', async () => {
    const author = await createUser();

    const { id } = await author.api.createStory(await createStoryRequest(author));
    await waitForJobs();

    const { mediaUrl } = await author.api.getStory(id);
    expect((await fetch(mediaUrl)).headers.get('Content-Type')).toBe('video/mp4');
  });

  it('publishes a photo', async () => {
    const { api } = await createUser();
    const uploadId = await uploadBytes(api, 'image', await createImage({ size: '72x128' }));
    const editSpec = { segments: [{ uploadId, speedFactor: 1, photoDurationSec: 1 }] };

    const { id } = await api.createStory({ id: randomUUID(), editSpec });
    await waitForJobs();

    expect(await api.getStory(id)).toMatchObject({ status: 'published', durationSec: 1 });
  });

  it('applies the default post audience', async () => {
    const teen = await createTeen();

    const story = await teen.api.createStory(await createStoryRequest(teen));

    expect(story.audience).toBe('followers');
  });

  it('creates one story for a repeated request', async () => {
    const author = await createUser();
    const request = await createStoryRequest(author);

    await Promise.all([author.api.createStory(request), author.api.createStory(request)]);

    expect((await author.api.listMyStories()).items).toHaveLength(1);
  });

  it('keeps one video and one cover when the render job runs twice', async () => {
    const author = await createUser();
    const { id } = await author.api.createStory(await createStoryRequest(author));

    await runJob('publishStory', { storyId: id });

    expect(await listStoredFiles(author)).toHaveLength(2);
  });

  it('refuses a trim that is out of range', async () => {
    const author = await createUser();
    const request = await createStoryRequest(author, { trim: { startSec: 0, endSec: 9 } });

    await expect(author.api.createStory(request)).rejects.toMatchObject({ code: 'trim_out_of_range' });
  });

  it('refuses a story of more than 60 s, and names its duration', async () => {
    const author = await createUser();
    const request = await createStoryRequest(author, {}, LONG_CLIP);

    await expect(author.api.createStory(request)).rejects.toMatchObject({
      code: 'duration_too_long',
      message: 'durationSec=61 exceeds 60, the limit of a story',
    });
  });

  it.each([60, 60.4])('accepts a longer clip that is trimmed to %d s', async (endSec) => {
    const author = await createUser();
    const request = await createStoryRequest(author, { trim: { startSec: 0, endSec } }, LONG_CLIP);

    expect((await author.api.createStory(request)).durationSec).toBe(endSec);
  });

  it('refuses a story past the limit of unexpired stories', async () => {
    const author = await createUser();
    await Promise.all(Array.from({ length: MAX_ACTIVE_STORY_COUNT }, () => createPublishedStory({ author })));
    const request = await createStoryRequest(author);

    await expect(author.api.createStory(request)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('sets the status failed when the upload is missing at render time', async () => {
    const { author, story } = await setUpStory({ status: 'processing' });

    await runJob('publishStory', { storyId: story.id });

    expect((await author.api.getStory(story.id)).status).toBe('failed');
  });
});

describe('access to a story', () => {
  it.each([
    [{ audience: 'followers' }, 1],
    [{ audience: 'subscribers' }, 0],
    [{ audience: 'only_me' }, 0],
    [{ status: 'processing' }, 0],
    [{ hiddenAt: new Date(0) }, 0],
    [{ removedAt: new Date(0) }, 0],
  ])('lists a story with %j %i times for a follower', async (columns, expectedCount) => {
    const { author, viewer } = await setUpStory(columns);

    expect((await viewer.api.listUserStories(author.id)).items).toHaveLength(expectedCount);
  });

  it('hides a story for followers from an unrelated user', async () => {
    const [story, unrelatedUser] = await Promise.all([createPublishedStory({ audience: 'followers' }), createUser()]);

    await expect(unrelatedUser.api.getStory(story.id)).rejects.toMatchObject({ status: 404 });
  });

  it('responds with 404 to a media URL without its token', async () => {
    const { mediaUrl } = await createPublishedStory({ audience: 'everyone' });

    const response = await fetch(mediaUrl.split('?')[0]);

    expect(response.status).toBe(404);
  });

  it('responds with 404 to a media URL that was issued before a block', async () => {
    const { author, viewer, story } = await setUpStory();
    const { mediaUrl } = await viewer.api.getStory(story.id);

    await insertBlock(author, viewer);

    expect((await fetch(mediaUrl)).status).toBe(404);
  });

  it('deletes the files with the story', async () => {
    const { author, story } = await setUpStory();

    await author.api.deleteStory(story.id);

    expect(await listStoredFiles(author)).toEqual([]);
  });
});

describe('views', () => {
  it('counts a viewer once and the author never', async () => {
    const { author, viewer, story } = await setUpStory();

    await Promise.all([viewer, viewer, author].map(({ api }) => api.recordStoryView(story.id)));

    expect((await author.api.getStory(story.id)).viewCount).toBe(1);
  });

  it('withholds the count from a viewer', async () => {
    const { viewer, story } = await setUpStory();

    expect((await viewer.api.getStory(story.id)).viewCount).toBeNull();
  });

  it('gives the author the ids of the latest viewers, latest first', async () => {
    const { author, story } = await setUpStory();
    const viewers = await Promise.all(Array.from({ length: MAX_STORY_VIEWER_ID_COUNT + 1 }, () => createUser()));
    for (const { api } of viewers) {
      await api.recordStoryView(story.id);
      advanceClock(MINUTE_MS);
    }

    const { viewerIds } = await author.api.getStory(story.id);

    expect(viewerIds).toEqual(
      viewers
        .slice(1)
        .map(({ id }) => id)
        .reverse(),
    );
  });

  it('withholds viewerIds from a viewer', async () => {
    const { viewer, story } = await setUpStory();

    await viewer.api.recordStoryView(story.id);

    expect((await viewer.api.getStory(story.id)).viewerIds).toBeNull();
  });

  it('leaves a blocked user out of viewerIds', async () => {
    const { author, viewer, story } = await setUpStory();
    await viewer.api.recordStoryView(story.id);

    await insertBlock(author, viewer);

    expect((await author.api.getStory(story.id)).viewerIds).toEqual([]);
  });

  it('leaves a blocked user out of the viewer list', async () => {
    const [{ author, viewer, story }, blockedUser] = await Promise.all([setUpStory(), createUser()]);
    await Promise.all([viewer, blockedUser].map(({ api }) => api.recordStoryView(story.id)));

    await insertBlock(author, blockedUser);

    expect((await author.api.listStoryViewers(story.id)).items).toMatchObject([{ id: viewer.id }]);
  });

  it('lists an author with an unseen story before one with a newer, seen story', async () => {
    const { author, viewer } = await setUpStory();
    advanceClock(MINUTE_MS);
    const newerStory = await createPublishedStory();
    await viewer.api.followUser(newerStory.authorId);

    await viewer.api.recordStoryView(newerStory.id);

    expect((await viewer.api.listStoryAuthors()).items).toMatchObject([
      { id: author.id, hasUnseenStory: true },
      { id: newerStory.authorId, hasUnseenStory: false },
    ]);
  });
});

describe('expiry', () => {
  it.each([
    [23.9, 1],
    [24, 0],
  ])('after %d hours, lists %i authors for a follower', async (ageHours, expectedCount) => {
    const { viewer } = await setUpStory();

    advanceClock(ageHours * HOUR_MS);

    expect((await viewer.api.listStoryAuthors()).items).toHaveLength(expectedCount);
  });

  it('ends a media URL whose token is still valid', async () => {
    const { viewer, story } = await setUpStory();
    advanceClock(23 * HOUR_MS);
    const { mediaUrl } = await viewer.api.getStory(story.id);

    advanceClock(HOUR_MS);

    expect((await fetch(mediaUrl)).status).toBe(404);
  });

  it('keeps the insights for 48 more hours', async () => {
    const { author, viewer, story } = await setUpStory();
    await viewer.api.recordStoryView(story.id);

    advanceClock(71.9 * HOUR_MS);
    await runJob('deleteOutdatedStories');

    expect((await author.api.listMyStories()).items).toMatchObject([{ status: 'expired', viewCount: 1 }]);
  });

  it('ends the insights after 72 hours, before the cleanup job runs', async () => {
    const { author, story } = await setUpStory();

    advanceClock(72 * HOUR_MS);

    await expect(author.api.listStoryViewers(story.id)).rejects.toMatchObject({ status: 404 });
  });

  it('deletes the files after 72 hours', async () => {
    const { author } = await setUpStory();

    advanceClock(72 * HOUR_MS);
    await runJob('deleteOutdatedStories');

    expect(await listStoredFiles(author)).toEqual([]);
  });
});
