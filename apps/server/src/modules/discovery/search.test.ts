import { beforeAll, describe, expect, it } from 'vitest';
import { advanceClock } from '../../../test/factories/server-state';
import { createStoredTrack } from '../../../test/factories/sounds';
import { createUser, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { setUpTestServer } from '../../../test/test-server';
import { SECOND_MS } from '../../infra/clock';

setUpTestServer();

let api;
beforeAll(async () => {
  ({ api } = await createUser());
});

describe('user search', () => {
  const searchHandles = async (text) => (await api.searchUsers(text)).items.map((user) => user.handle);

  beforeAll(async () => {
    await createUser({ handle: 'tr.films', name: 'Tomás Rivera' });
    await createUser({ handle: 'ingrid', name: 'Ingrid Sølberg' });
    await createUser({ handle: 'yuki', name: '佐藤ゆき' });
    await createUser({ handle: 'alena', name: 'Алёна Οδυσσέας' });
  });

  it.each([
    ['a first letter', 't', 'tr.films'],
    ['a name without its accent', 'TOMAS', 'tr.films'],
    ['a decomposed accent', 'Toma\u0301s', 'tr.films'],
    ['words in another order', ' riv  tom ', 'tr.films'],
    ['a handle with its sign', '@TR.Films', 'tr.films'],
    ['a handle without its dot', 'trfilms', 'tr.films'],
    ['a letter without its stroke', 'solb', 'ingrid'],
    ['full-width letters', 'ｉｎｇ', 'ingrid'],
    ['an omitted letter', 'ingid', 'ingrid'],
    ['an added letter', 'inggrid', 'ingrid'],
    ['a replaced letter', 'engrid', 'ingrid'],
    ['transposed letters', 'ingird', 'ingrid'],
    ['the middle of a Japanese name', '藤ゆ', 'yuki'],
    ['Cyrillic in another case', 'АЛЕ', 'alena'],
    ['Greek in another case', 'ΟΔΥΣ', 'alena'],
  ])('finds a user by %s', async (_title, text, expectedHandle) => {
    expect(await searchHandles(text)).toEqual([expectedHandle]);
  });

  it('ranks the exact handle, then prefixes by follower count, then typos', async () => {
    const handles = ['marco', 'marconi', 'marcopolo', 'marko'];
    const [, marconi, , marko] = await Promise.all(handles.map((handle) => createUser({ handle })));

    await Promise.all([api.followUser(marconi.id), api.followUser(marko.id)]);

    expect(await searchHandles('marco')).toEqual(handles);
  });

  it('continues on the next page', async () => {
    await Promise.all(['paged', 'paged2'].map((handle) => createUser({ handle })));
    const { nextCursor } = await api.searchUsers('paged', { limit: 1 });

    const page = await api.searchUsers('paged', { limit: 1, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ handle: 'paged2' }], nextCursor: null });
  });

  it('leaves out a suspended user', async () => {
    await markSuspended(await createUser({ handle: 'suspended' }));

    expect(await searchHandles('suspended')).toEqual([]);
  });
});

describe('hashtag search', () => {
  beforeAll(async () => {
    await createPublishedVideo({ caption: '#Café #goldenhour #Москва' });
    await createPublishedVideo({ caption: '#private', audience: 'followers' });
    await createPublishedVideo({ caption: '#removed', removedAt: new Date(0) });
  });

  it.each([
    ['#CAFE', ['café']],
    ['golden hour', ['goldenhour']],
    ['goldenhuor', ['goldenhour']],
    ['МОС', ['москва']],
    ['private', []],
    ['removed', []],
  ])('finds for %s the hashtags %j', async (text, expectedNames) => {
    const { items } = await api.searchHashtags(text);

    expect(items.map((hashtag) => hashtag.name)).toEqual(expectedNames);
  });
});

describe('Sound search', () => {
  beforeAll(async () => {
    await createStoredTrack({ title: 'Été à Paris' });
    await createPublishedVideo({ author: await createUser({ name: 'Noor Haddad' }), hasOriginalAudio: true });
  });

  it.each([
    ['ete par', 'Été à Paris'],
    ['pairs', 'Été à Paris'],
    ['haddad', 'Original sound - Noor Haddad'],
    ['Original sound - Noor Haddad', 'Original sound - Noor Haddad'],
  ])('finds for %s the Sound %s', async (text, title) => {
    expect((await api.searchSounds(text)).items).toMatchObject([{ title }]);
  });
});

describe('caption search', () => {
  const CAPTIONS = ['Crème brûlée, 100% homemade', '100 steps home', 'It’s snake_case 🎈', '終電の窓から'];
  const searchCaptions = async (text) => (await api.searchVideos(text)).items.map((video) => video.caption);

  beforeAll(async () => {
    for (const caption of CAPTIONS) {
      await createPublishedVideo({ caption });
      advanceClock(SECOND_MS);
    }
  });

  it.each([
    ['CREME BRU', [0]],
    ['home', [1, 0]],
    ['100%', [0]],
    ['%', [0]],
    ['_', [2]],
    ["it's", [2]],
    ['🎈', [2]],
    ['の窓', [3]],
    ['窓の', []],
    ['creme steps', []],
  ])('finds for %s the captions at %j', async (text, expectedIndexes) => {
    expect(await searchCaptions(text)).toEqual(expectedIndexes.map((index) => CAPTIONS[index]));
  });

  it('lists a video once when several of its words match', async () => {
    await createPublishedVideo({ caption: 'surf surfer surfing' });

    expect(await searchCaptions('surf')).toHaveLength(1);
  });

  it('follows an edit of the caption', async () => {
    const author = await createUser();
    const video = await createPublishedVideo({ author, caption: 'before' });

    await author.api.updateVideo(video.id, { caption: 'after' });

    expect([await searchCaptions('before'), await searchCaptions('after')]).toEqual([[], ['after']]);
  });
});

describe.each(['searchUsers', 'searchHashtags', 'searchSounds', 'searchVideos'])('%s', (method) => {
  it.each(['', '#', '\u200B', `\\ " ' & | ! :* ( <->`])('finds nothing for %j', async (text) => {
    expect((await api[method](text)).items).toEqual([]);
  });

  it('refuses a text past the limit', async () => {
    await expect(api[method]('a'.repeat(101))).rejects.toMatchObject({ code: 'validation_failed' });
  });
});
