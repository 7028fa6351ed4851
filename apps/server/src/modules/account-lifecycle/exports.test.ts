import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createUserWithHistory } from '../../../test/factories/account-history';
import { advanceClock, runJob, waitForJobs } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, HOUR_MS } from '../../infra/clock';

setUpTestServer();

async function createExport({ api }) {
  await api.requestExport(randomUUID());
  await waitForJobs();
  return (await api.getExport()).dataExport;
}

async function downloadArchive({ downloadUrl }) {
  const files = unzipSync(new Uint8Array(await (await fetch(downloadUrl)).arrayBuffer()));
  const jsonNames = Object.keys(files).filter((name) => name.endsWith('.json'));
  return { files, json: Object.fromEntries(jsonNames.map((name) => [name, JSON.parse(strFromU8(files[name]))])) };
}

const listExportKeys = ({ id }) => server.context.storage.listKeys(`exports/${id}`);

describe('the archive of a user who has used every feature', () => {
  let user, content, peer, files, json;

  beforeAll(async () => {
    ({ user, content, peer } = await createUserWithHistory({ name: 'Zoë 山田 🎬' }));
    ({ files, json } = await downloadArchive((await user.api.getExport()).dataExport));
  });

  it('has their rows', () => {
    expect(json).toMatchObject({
      'profile.json': [{ name: 'Zoë 山田 🎬' }],
      'account.json': [{ email: user.email }],
      'daily-video-stats.json': [{ videoId: content.video.id, views: 1 }],
      'following.json': [{ handle: peer.handle }],
      'sent-messages.json': expect.arrayContaining([expect.objectContaining({ body: 'See you at noon' })]),
    });
  });

  it('has rows in every file but that of sanctions', () => {
    expect(Object.keys(json).filter((name) => json[name].length === 0)).toEqual(['notices.json']);
  });

  it('has the video file under the key in its row', async () => {
    const expectedBytes = new Uint8Array(await (await fetch(content.video.mediaUrl)).arrayBuffer());

    expect(files[`media/${json['videos.json'][0].mediaKey}`]).toEqual(expectedBytes);
  });

  it('has their own media only, and no copy from a report', () => {
    const directories = Object.keys(files).flatMap((name) => name.match(/(?<=^media\/)\w+\/[\w-]+/) ?? []);

    const expectedCollections = ['avatars', 'videos', 'stories', 'sounds', 'messages', 'listings'];
    expect(new Set(directories)).toEqual(new Set(expectedCollections.map((name) => `${name}/${user.id}`)));
  });

  it("has no token, hash or other user's email address", () => {
    expect(JSON.stringify(json)).not.toMatch(new RegExp(`token|hash|${peer.email}`, 'i'));
  });
});

it('exports more rows than one fetch of the cursor returns', async () => {
  const user = await createUser();
  await sql`insert into user_interests select ${user.id}, generate_series(1, 2000)::text, 1`.execute(server.context.db);

  const { json } = await downloadArchive(await createExport(user));

  expect(json['interests.json']).toHaveLength(2000);
});

it('leaves out the files of a video that staff have removed', async () => {
  const author = await createUser();
  const { id } = await createPublishedVideo({ author });
  await server.context.db.updateTable('videos').set({ removedAt: new Date() }).where('id', '=', id).execute();

  const { files } = await downloadArchive(await createExport(author));

  expect(Object.keys(files).join()).not.toContain(id);
});

it('leaves out the files of a duet whose source is deleted', async () => {
  const author = await createUser();
  const { id } = await createPublishedVideo({ author, remixType: 'duet' });

  const { files } = await downloadArchive(await createExport(author));

  expect(Object.keys(files).join()).not.toContain(id);
});

it('builds the archive on a later attempt after a read error', async () => {
  const author = await createUser();
  await createPublishedVideo({ author });
  const failingStream = new Readable({ read: () => failingStream.destroy(new Error('injected read error')) });
  vi.spyOn(server.context.storage, 'openReadStream').mockResolvedValueOnce(failingStream);
  const { id, status } = await createExport(author);
  expect(status).toBe('processing');

  await runJob('buildExport', { exportId: id });

  expect((await author.api.getExport()).dataExport.status).toBe('ready');
});

describe('a second request', () => {
  it('returns the first export for the same id', async () => {
    const user = await createUser();
    const { id, createdAt } = await createExport(user);

    expect(await user.api.requestExport(id)).toMatchObject({ id, createdAt });
  });

  it("is refused with the id of another user's export", async () => {
    const { id } = await createExport(await createUser());

    await expect((await createUser()).api.requestExport(id)).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('is refused within a day', async () => {
    const user = await createUser();
    await createExport(user);

    await expect(createExport(user)).rejects.toMatchObject({ code: 'export_too_soon' });
  });

  it('replaces the first archive after a day', async () => {
    const user = await createUser();
    await createExport(user);
    advanceClock(DAY_MS);

    const { id } = await createExport(user);

    expect(await listExportKeys(user)).toEqual([expect.stringContaining(id)]);
  });
});

describe('the download URL', () => {
  it('responds with an attachment that is not cached', async () => {
    const { downloadUrl } = await createExport(await createUser());

    const { headers } = await fetch(downloadUrl, { method: 'HEAD' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': 'attachment; filename="my-data.zip"',
    });
  });

  it('responds with 404 without its token', async () => {
    const { downloadUrl } = await createExport(await createUser());

    expect((await fetch(downloadUrl.split('?')[0])).status).toBe(404);
  });

  it('responds with 404 after an hour', async () => {
    const { downloadUrl } = await createExport(await createUser());
    advanceClock(HOUR_MS);

    expect((await fetch(downloadUrl)).status).toBe(404);
  });
});

it('deletes the archive after 7 days', async () => {
  const user = await createUser();
  await createExport(user);
  advanceClock(7 * DAY_MS);

  await runJob('deleteExpiredExports');
  await waitForJobs();

  expect(await listExportKeys(user)).toEqual([]);
});
