import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { MAX_UPLOAD_BYTE_COUNTS } from '@short-video/contract/uploads';
import { Upload as TusClientUpload } from 'tus-js-client';
import { expect, it } from 'vitest';
import { advanceClock, runJob } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, HOUR_MS } from '../../infra/clock';

setUpTestServer();

const bytes = randomBytes(3000);

/** Sends the first 1,000 bytes with tus-js-client, then aborts. */
async function createPartialUpload() {
  const { api } = await createUser();
  const { id, uploadUrl } = await api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount: bytes.length });
  await new Promise((resolve, onError) => {
    const upload = new TusClientUpload(bytes, {
      uploadUrl,
      chunkSize: 1000,
      onError,
      onChunkComplete: () => resolve(upload.abort()),
    });
    upload.start();
  });
  return { api, id, uploadUrl };
}

it('lets tus-js-client resume from the stored offset', async () => {
  const { id, uploadUrl } = await createPartialUpload();
  const chunkSizes = [];

  await new Promise((onSuccess, onError) => {
    new TusClientUpload(bytes, {
      uploadUrl,
      onSuccess,
      onError,
      onChunkComplete: (size) => chunkSizes.push(size),
    }).start();
  });

  expect(chunkSizes).toEqual([2000]);
  expect(await buffer(await server.context.storage.openReadStream(`uploads/${id}`))).toEqual(bytes);
});

it('refuses an expired upload URL', async () => {
  const { uploadUrl } = await createPartialUpload();
  advanceClock(2 * HOUR_MS);

  const response = await fetch(uploadUrl, { method: 'HEAD', headers: { 'Tus-Resumable': '1.0.0' } });

  expect(response.status).toBe(404);
});

it('continues from the stored offset after the upload URL has expired', async () => {
  const { api, id } = await createPartialUpload();
  advanceClock(2 * HOUR_MS);
  const offsets = [];

  const source = { byteCount: bytes.length, readChunk: async (offset) => bytes.subarray(offset) };
  await api.uploadFile({ id, mediaType: 'video', source, onProgress: (offset) => offsets.push(offset) });

  expect(offsets).toEqual([1000, 3000]);
});

it('does not serve the original file', async () => {
  const { uploadUrl } = await createPartialUpload();

  expect((await fetch(uploadUrl)).status).toBe(404);
});

it('refuses to post an incomplete upload', async () => {
  const { api, id } = await createPartialUpload();

  const request = api.createVideo({
    id: randomUUID(),
    caption: '',
    editSpec: { segments: [{ uploadId: id, speedFactor: 1 }] },
  });

  await expect(request).rejects.toMatchObject({ code: 'upload_incomplete' });
});

it.each([
  [0, 'file_empty'],
  [MAX_UPLOAD_BYTE_COUNTS.video + 1, 'file_too_large'],
])('refuses byteCount=%i with %s', async (byteCount, code) => {
  const { api } = await createUser();

  await expect(api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount })).rejects.toMatchObject({ code });
});

it('holds the daily quota under concurrent requests', async () => {
  const { api } = await createUser();
  const createLargestUpload = () =>
    api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount: MAX_UPLOAD_BYTE_COUNTS.video });

  const results = await Promise.allSettled(Array.from({ length: 21 }, createLargestUpload));

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['upload_quota_exceeded']);
});

it('deletes the files of abandoned uploads', async () => {
  await createPartialUpload();
  advanceClock(3 * DAY_MS);

  await runJob('deleteExpiredUploads');

  expect(await server.context.storage.listKeys('uploads')).toEqual([]);
});
