import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startServerWithFakes } from '../../dev/fake-server';
import { createApi, postClip, uploadBytes } from '../../dev/signed-in-user';
import { findFreePort } from '../../dev/free-port';
import { DAY_MS } from '../../src/infra/clock';
import { runInTemporaryDirectory } from '../../src/infra/temporary-directory';
import { getUploadKey } from '../../src/modules/uploads/uploads.service';
import { server } from '../current-server';
import { createClip } from '../factories/clips';
import { advanceClock, countRows, runJob } from '../factories/server-state';
import { createUser } from '../factories/users';

const MEBIBYTE = 1024 * 1024;
const PATCH_HEADERS = {
  'Tus-Resumable': '1.0.0',
  'Upload-Offset': '0',
  'Content-Type': 'application/offset+octet-stream',
};

function putText(key: string, content = 'content') {
  return runInTemporaryDirectory(async (directory) => {
    await writeFile(`${directory}/file`, content);
    await server.context.storage.putFile(key, `${directory}/file`);
  });
}

function readStoredFile(key: string) {
  return runInTemporaryDirectory(async (directory) =>
    readFile(await server.context.storage.getLocalPath(key, directory)),
  );
}

async function startSecondServer() {
  const PORT = await findFreePort();
  const overrides = { PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}`, PROCESS_ROLES: ['api'] };
  const secondServer = await startServerWithFakes({ ...server.context.config, ...overrides });
  onTestFinished(secondServer.stopServer);
  return secondServer;
}

async function createEmptyUpload(byteCount: number) {
  const user = await createUser();
  return { user, ...(await user.api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount })) };
}

/** Returns the offset at which the upload continued. */
async function resumeOnSecondServer({ user, id }, bytes: Buffer) {
  const api = createApi((await startSecondServer()).url, user.sessionToken);
  const source = {
    byteCount: bytes.length,
    readChunk: async (offset, count) => bytes.subarray(offset, offset + count),
  };
  const offsets = [];
  await api.uploadFile({ id, mediaType: 'video', source, onProgress: (offset) => offsets.push(offset) });
  return offsets[0];
}

/** The tests that every Storage passes. They use the storage of the current test server. */
export function defineStorageTests() {
  describe('files', () => {
    it('reads a stored file as a stream', async () => {
      await putText('stream/a.txt', 'Hello');

      expect(await text(await server.context.storage.openReadStream('stream/a.txt'))).toBe('Hello');
    });

    it('keeps a copy after the deletion of its source', async () => {
      await putText('source/a.txt', 'Hello');

      await server.context.storage.copyFile('source/a.txt', 'target/b.txt');
      await server.context.storage.deleteFiles('source');

      expect(String(await readStoredFile('target/b.txt'))).toBe('Hello');
    });

    it.each([
      ['a/1.txt', ['a/b/2.txt', 'ab/3.txt']],
      ['a', ['ab/3.txt']],
      ['absent', ['a/1.txt', 'a/b/2.txt', 'ab/3.txt']],
    ])('deletes keyPrefix=%s and nothing else', async (keyPrefix, expectedKeys) => {
      const root = randomUUID();
      for (const key of ['a/1.txt', 'a/b/2.txt', 'ab/3.txt']) await putText(`${root}/${key}`);

      await server.context.storage.deleteFiles(`${root}/${keyPrefix}`);

      const keys = await server.context.storage.listKeys(root);
      expect(keys.sort()).toEqual(expectedKeys.map((key) => `${root}/${key}`));
    });
  });

  describe('a posted video', () => {
    let videoPromise;
    async function fetchVideo(init: RequestInit) {
      videoPromise ??= postClip((await createUser()).api, await createClip());
      return fetch((await videoPromise).mediaUrl, init);
    }

    it('is served by byte range', async () => {
      const response = await fetchVideo({ headers: { Range: 'bytes=4-7' } });

      expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
      expect(response.headers.get('Content-Range')).toMatch(/^bytes 4-7\/\d+$/);
    });

    it('has its type and length in the response to HEAD', async () => {
      const { byteLength } = await (await fetchVideo({})).arrayBuffer();

      const { headers } = await fetchVideo({ method: 'HEAD' });

      expect([headers.get('Content-Type'), headers.get('Content-Length')]).toEqual(['video/mp4', String(byteLength)]);
    });

    it('responds with 416 to a range past its end', async () => {
      expect((await fetchVideo({ headers: { Range: 'bytes=999999999-' } })).status).toBe(416);
    });

    it('responds with 404 to the name of an absent file', async () => {
      const { url } = await fetchVideo({ method: 'HEAD' });

      expect((await fetch(new URL('absent.mp4', url))).status).toBe(404);
    });
  });

  describe('an upload', () => {
    it('resumes on another server', async () => {
      // More than two of the parts of an S3 multipart upload.
      const bytes = randomBytes(13 * MEBIBYTE);
      const upload = await createEmptyUpload(bytes.length);
      await fetch(upload.uploadUrl, { method: 'PATCH', headers: PATCH_HEADERS, body: bytes.subarray(0, MEBIBYTE) });

      const offset = await resumeOnSecondServer(upload, bytes);

      expect(offset).toBe(MEBIBYTE);
      expect((await readStoredFile(getUploadKey(upload.id))).equals(bytes)).toBe(true);
    });

    it('is taken over from a stalled request to another server', async () => {
      const bytes = randomBytes(3000);
      const upload = await createEmptyUpload(bytes.length);
      const stalledRequest = createHttpRequest(upload.uploadUrl, { method: 'PATCH', headers: PATCH_HEADERS });
      stalledRequest.write(bytes.subarray(0, 1000));
      await expect.poll(() => countRows('uploadLocks')).toBe(1);

      const [offset] = await Promise.all([resumeOnSecondServer(upload, bytes), once(stalledRequest, 'response')]);

      expect(offset).toBe(1000);
      expect(await readStoredFile(getUploadKey(upload.id))).toEqual(bytes);
    });

    it('starts again after the storage has lost it', async () => {
      const bytes = randomBytes(1000);
      const { user, id } = await createEmptyUpload(bytes.length);
      await server.context.storage.uploadStore.remove(getUploadKey(id));

      await user.api.uploadFile({ id, mediaType: 'video', source: { byteCount: 1000, readChunk: async () => bytes } });

      expect(await readStoredFile(getUploadKey(id))).toEqual(bytes);
    });

    it('leaves no file after it has expired', async () => {
      const { user, uploadUrl } = await createEmptyUpload(2000);
      await fetch(uploadUrl, { method: 'PATCH', headers: PATCH_HEADERS, body: randomBytes(1000) });
      await uploadBytes(user.api, 'video', randomBytes(1000));
      advanceClock(3 * DAY_MS);

      await runJob('deleteExpiredUploads');

      expect(await server.context.storage.listKeys('uploads')).toEqual([]);
    });
  });
}
