import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createStoredTrack } from '../../../test/factories/sounds';
import { createTeen, createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, SECOND_MS } from '../../infra/clock';

setUpTestServer();

let api;
beforeEach(async () => {
  await server.context.db.deleteFrom('users').execute();
  await server.context.db.deleteFrom('concepts').execute();
  ({ api } = await createUser({ role: 'moderator' }));
});

/** Without `author` in `columns`, each video has its own author. */
async function createVideos(videoCount: number, columns) {
  for (let index = 0; index < videoCount; index += 1) await createPublishedVideo(columns);
}

describe('trends', () => {
  it('ranks a hashtag of two accounts above one that a single account repeats', async () => {
    await createVideos(3, { caption: '#repeated', author: await createUser() });
    await createVideos(2, { caption: '#shared' });

    await runJob('refreshTrends');

    expect((await api.listTrendingHashtags()).items).toMatchObject([{ name: 'shared' }, { name: 'repeated' }]);
  });

  it('ranks a hashtag of this week above a larger one of an earlier week', async () => {
    await createVideos(2, { caption: '#earlier' });
    advanceClock(8 * DAY_MS);
    await createVideos(1, { caption: '#recent' });

    await runJob('refreshTrends');

    expect((await api.listTrendingHashtags()).items).toMatchObject([{ name: 'recent' }, { name: 'earlier' }]);
  });

  it('ranks a Sound of two accounts above one that a single account repeats', async () => {
    const [repeatedTrack, sharedTrack] = await Promise.all([createStoredTrack(), createStoredTrack()]);
    await createVideos(3, { soundId: repeatedTrack.id, author: await createUser() });
    await createVideos(2, { soundId: sharedTrack.id });

    await runJob('refreshTrends');

    expect((await api.listTrendingSounds()).items).toMatchObject([{ id: sharedTrack.id }, { id: repeatedTrack.id }]);
  });

  it('leaves out the hashtag of a video that is not public', async () => {
    await createPublishedVideo({ caption: '#private', audience: 'followers' });

    await runJob('refreshTrends');

    expect((await api.listTrendingHashtags()).items).toEqual([]);
  });
});

describe('popular creators', () => {
  it('orders the accounts that have a public video by follower count', async () => {
    const [video, followedVideo] = await Promise.all([createPublishedVideo(), createPublishedVideo(), createUser()]);

    await api.followUser(followedVideo.authorId);

    expect((await api.listPopularCreators()).items).toMatchObject([
      { id: followedVideo.authorId, followerCount: 1 },
      { id: video.authorId, followerCount: 0 },
    ]);
  });

  it('leaves out an account that approves its followers', async () => {
    await createPublishedVideo({ author: await createTeen() });

    expect((await api.listPopularCreators()).items).toEqual([]);
  });
});

describe('a hashtag', () => {
  it('has its video count and a cover', async () => {
    const { coverUrl } = await createPublishedVideo({ caption: '#Café' });

    expect(await api.getHashtag('CAFÉ')).toEqual({ name: 'café', videoCount: 1, coverUrl });
  });

  it('has its full count above 100 videos', async () => {
    await createVideos(101, { author: await createUser(), caption: '#popular' });

    expect((await api.getHashtag('popular')).videoCount).toBe(101);
  });

  it('exists before its first video', async () => {
    expect(await api.getHashtag('unused')).toEqual({ name: 'unused', videoCount: 0, coverUrl: null });
  });
});

describe('Nearby', () => {
  it.each([
    ['at the same point', [38.72, -9.14], [38.72, -9.14], [{ minKm: 0, maxKm: 5 }]],
    ['49 km north', [38.72, -9.14], [39.16, -9.14], [{ minKm: 25, maxKm: 50 }]],
    ['51 km north', [38.72, -9.14], [39.18, -9.14], []],
    ['east across the 180th meridian', [-16.8, 179.95], [-16.8, -179.95], [{ minKm: 10, maxKm: 25 }]],
    ['west across the 180th meridian', [-16.8, -179.95], [-16.8, 179.95], [{ minKm: 10, maxKm: 25 }]],
    ['on the 180th meridian', [0, -180], [0, 180], [{ minKm: 0, maxKm: 5 }]],
    ['2 degrees east in the Arctic', [78.2, 15.6], [78.2, 17.6], [{ minKm: 25, maxKm: 50 }]],
    ['across the South Pole', [-89.9, 10], [-89.9, -170], [{ minKm: 10, maxKm: 25 }]],
  ])('gives the distance ranges for a video %s', async (_title, [lat, lng], [latitude, longitude], expectedRanges) => {
    await createPublishedVideo({ latitude, longitude });

    const { items } = await api.listNearbyVideos({ lat, lng });

    expect(items.map((video) => video.distanceRange)).toEqual(expectedRanges);
  });

  it('returns no coordinates', async () => {
    await createPublishedVideo({ latitude: 1, longitude: 1 });

    expect((await api.listNearbyVideos({ lat: 1, lng: 1 })).items).toMatchObject([{ geo: null }]);
  });

  it('pages through several grid cells, newest first', async () => {
    for (const [index, longitude] of [0.1, -0.1, 0.1].entries()) {
      await createPublishedVideo({ latitude: 0, longitude, caption: String(index) });
      advanceClock(SECOND_MS);
    }

    const firstPage = await api.listNearbyVideos({ lat: 0, lng: 0 }, { limit: 2 });
    const secondPage = await api.listNearbyVideos({ lat: 0, lng: 0 }, { limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map((video) => video.caption)).toEqual(['2', '1', '0']);
  });

  it('refuses a latitude that is out of range', async () => {
    await expect(api.listNearbyVideos({ lat: 91, lng: 0 })).rejects.toMatchObject({ code: 'validation_failed' });
  });
});

describe('a concept', () => {
  const FIELDS = { title: 'Window view', prompt: 'Film what you see', hashtag: '#MyWindow' };

  it('is listed with its normalized hashtag and its Sound', async () => {
    const { id, title } = await createStoredTrack();

    await api.createConcept({ id: randomUUID(), ...FIELDS, soundId: id });

    expect((await api.listConcepts()).items).toMatchObject([{ hashtag: 'mywindow', sound: { id, title } }]);
  });

  it('has one audit entry after a repeated request', async () => {
    const request = { id: randomUUID(), ...FIELDS };

    await Promise.all([api.createConcept(request), api.createConcept(request)]);

    expect(await countRows('auditEntries', { targetId: request.id })).toBe(1);
  });

  it('loses its Sound in a replacement without soundId', async () => {
    const { id } = await api.createConcept({ id: randomUUID(), ...FIELDS, soundId: (await createStoredTrack()).id });

    const concept = await api.replaceConcept(id, { ...FIELDS, title: 'New title' });

    expect(concept).toMatchObject({ title: 'New title', sound: null });
  });

  it('is not listed after its deletion', async () => {
    const { id } = await api.createConcept({ id: randomUUID(), ...FIELDS });

    await api.deleteConcept(id);

    expect((await api.listConcepts()).items).toEqual([]);
  });

  it.each([
    ['validation_failed', { hashtag: 'two words' }],
    ['sound_unavailable', { soundId: randomUUID() }],
  ])('is refused with %s', async (code, fields) => {
    await expect(api.createConcept({ id: randomUUID(), ...FIELDS, ...fields })).rejects.toMatchObject({ code });
  });
});
