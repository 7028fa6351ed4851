import { randomUUID } from 'node:crypto';
import { REMIX_TYPES } from '@short-video/contract/edit-spec';
import { beforeAll, describe, expect, it } from 'vitest';
import { postClip, uploadBytes, waitForRender } from '../../../dev/signed-in-user';
import { createClip } from '../../../test/factories/clips';
import { createTeen, createUser, insertBlock, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { updateStoredVideo } from './videos.repository';

setUpTestServer();

async function postRemix({ api }, type, sourceVideoId: string) {
  const trim = { startSec: 0, endSec: 0.1 };
  const segments = [{ uploadId: await uploadBytes(api, 'video', await createClip()), speedFactor: 1 }];
  const remix = type === 'duet' ? { type, sourceVideoId } : { type, sourceVideoId, sourceTrim: trim };
  return api.createVideo({ id: randomUUID(), caption: '', editSpec: { segments, trim, remix } });
}

function createSource(columns = {}) {
  return createPublishedVideo({ duetOn: true, stitchOn: true, ...columns });
}

async function createDuetScenario() {
  const [sourceAuthor, duetAuthor, viewer] = await Promise.all([createUser(), createUser(), createUser()]);
  const source = await createSource({ author: sourceAuthor });
  const caption = `#duet${randomUUID().slice(0, 8)}`;
  const duet = await createPublishedVideo({ author: duetAuthor, caption, remixType: 'duet', remixSourceId: source.id });
  return { sourceAuthor, duetAuthor, viewer, source, duet };
}

describe('the duet and stitch settings', () => {
  it('are on for a new video of an adult', async () => {
    const { api } = await createUser();

    expect(await postClip(api, await createClip())).toMatchObject({ duetOn: true, stitchOn: true });
  });

  it('are set separately in the post request', async () => {
    const { api } = await createUser();

    expect(await postClip(api, await createClip(), { duetOn: false })).toMatchObject({ duetOn: false, stitchOn: true });
  });

  it.each([
    { setting: 'duetOn', refusedType: 'duet', allowedType: 'stitch' },
    { setting: 'stitchOn', refusedType: 'stitch', allowedType: 'duet' },
  ])('refuse only a $refusedType after $setting=false', async ({ setting, refusedType, allowedType }) => {
    const { sourceAuthor, source, viewer } = await createDuetScenario();

    await sourceAuthor.api.updateVideo(source.id, { [setting]: false });

    await expect(postRemix(viewer, refusedType, source.id)).rejects.toMatchObject({ code: 'remix_unavailable' });
    await expect(postRemix(viewer, allowedType, source.id)).resolves.toMatchObject({ remix: { type: allowedType } });
  });

  it('leave an earlier remix visible when they are turned off', async () => {
    const { sourceAuthor, source, duet, viewer } = await createDuetScenario();

    await sourceAuthor.api.updateVideo(source.id, { duetOn: false });

    expect(await viewer.api.getVideo(duet.id)).toMatchObject({ mediaUrl: duet.mediaUrl });
  });
});

describe('a public video of a teen', () => {
  let teen;
  let video;
  beforeAll(async () => {
    teen = await createTeen();
    video = await postClip(teen.api, await createClip(), { audience: 'everyone' });
  });

  it.each(REMIX_TYPES)("refuses a %s with the error of an adult's video that has it off", async (type) => {
    const viewer = await createUser();
    const adultVideo = await createSource({ duetOn: false, stitchOn: false });
    const readRefusal = ({ id }) =>
      postRemix(viewer, type, id).catch(({ code, message }) => ({ code, message: message.replace(id, 'ID') }));

    expect(await readRefusal(video)).toEqual({ ...(await readRefusal(adultVideo)), code: 'remix_unavailable' });
  });

  it.each(['duetOn', 'stitchOn'])('cannot be posted with %s=true', async (setting) => {
    await expect(postClip(teen.api, await createClip(), { [setting]: true })).rejects.toMatchObject({
      code: 'age_restricted',
    });
  });

  it.each(['duetOn', 'stitchOn'])('cannot be updated to %s=true', async (setting) => {
    await expect(teen.api.updateVideo(video.id, { [setting]: true })).rejects.toMatchObject({ code: 'age_restricted' });
  });
});

describe('a published remix', () => {
  let author;
  let source;
  let remix;
  beforeAll(async () => {
    author = await createUser();
    source = await createSource();
    remix = await waitForRender(author.api, (await postRemix(author, 'stitch', source.id)).id);
  });

  it('credits its source', () => {
    expect(remix.remix).toEqual({
      type: 'stitch',
      source: { id: source.id, authorId: source.authorId, authorHandle: source.author.handle },
    });
  });

  it('offers no Sound', () => {
    expect(remix).toMatchObject({ status: 'published', audience: 'everyone', sound: null });
  });

  it.each(REMIX_TYPES)('cannot be the source of a %s', async (type) => {
    await expect(postRemix(author, type, remix.id)).rejects.toMatchObject({ code: 'remix_unavailable' });
  });

  it('cannot be updated to allow remixes', async () => {
    await expect(author.api.updateVideo(remix.id, { duetOn: true })).rejects.toMatchObject({
      code: 'remix_unavailable',
    });
  });
});

const sourceChanges = {
  'is deleted': ({ sourceAuthor, source }) => sourceAuthor.api.deleteVideo(source.id),
  'is purged with its author': ({ sourceAuthor }) =>
    server.context.db.deleteFrom('users').where('id', '=', sourceAuthor.id).execute(),
  'is removed by staff': ({ source }) =>
    updateStoredVideo(server.context, source.id, { removedAt: server.clock.now() }),
  'is hidden pending review': ({ source }) =>
    updateStoredVideo(server.context, source.id, { hiddenAt: server.clock.now() }),
  'is limited to followers, the viewer among them': async ({ sourceAuthor, source, viewer }) => {
    await viewer.api.followUser(sourceAuthor.id);
    await sourceAuthor.api.updateVideo(source.id, { audience: 'followers' });
  },
  'has a suspended author': ({ sourceAuthor }) => markSuspended(sourceAuthor),
  'has an author who blocks the viewer': ({ sourceAuthor, viewer }) => insertBlock(sourceAuthor, viewer),
  'has an author whom the viewer blocks': ({ sourceAuthor, viewer }) => insertBlock(viewer, sourceAuthor),
};

describe.each(Object.entries(sourceChanges))('when the source %s', (_description, changeSource) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createDuetScenario();
    await changeSource(scenario);
  });

  it('its remix is not found', async () => {
    await expect(scenario.viewer.api.getVideo(scenario.duet.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('its remix is not listed', async () => {
    expect((await scenario.viewer.api.listUserVideos(scenario.duetAuthor.id)).items).toEqual([]);
  });

  it('its remix is not counted on the page of its hashtag', async () => {
    const [hashtag] = scenario.duet.hashtags;

    await createPublishedVideo({ caption: `#${hashtag}` });

    expect((await scenario.viewer.api.getHashtag(hashtag)).videoCount).toBe(1);
  });

  it('a new remix is refused', async () => {
    await expect(postRemix(scenario.viewer, 'duet', scenario.source.id)).rejects.toMatchObject({
      code: 'remix_unavailable',
    });
  });
});

describe('a remix of a source that is no longer public', () => {
  async function createHiddenDuetScenario() {
    const scenario = await createDuetScenario();
    await scenario.sourceAuthor.api.updateVideo(scenario.source.id, { audience: 'only_me' });
    return scenario;
  }

  it('does not serve its file', async () => {
    const { duet } = await createHiddenDuetScenario();

    expect((await fetch(duet.mediaUrl)).status).toBe(404);
  });

  it('is listed for its own author, without media or credit', async () => {
    const { duetAuthor, duet } = await createHiddenDuetScenario();

    expect((await duetAuthor.api.listUserVideos(duetAuthor.id)).items).toMatchObject([
      { id: duet.id, mediaUrl: null, coverUrl: null, remix: { type: 'duet', source: null } },
    ]);
  });

  it('is visible again when the source is public again', async () => {
    const { sourceAuthor, source, duetAuthor, duet, viewer } = await createHiddenDuetScenario();

    await sourceAuthor.api.updateVideo(source.id, { audience: 'everyone' });

    expect((await viewer.api.listUserVideos(duetAuthor.id)).items).toMatchObject([{ mediaUrl: duet.mediaUrl }]);
  });
});
