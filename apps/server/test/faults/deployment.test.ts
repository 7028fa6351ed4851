/** The set-up of docs/operating.md: one server with disk storage and no Redis, behind nginx. */
import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { request as createHttpsRequest } from 'node:https';
import path from 'node:path';
import { execa } from 'execa';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { PROXY_SETTINGS } from '../../dev/local-nginx';
import { createApi, postClip, signUpUser } from '../../dev/signed-in-user';
import { findFreePort } from '../../dev/free-port';
import { createTemporaryEnvironment } from '../../dev/temporary-server';
import { createClip } from '../factories/clips';
import { connectSocket } from '../test-server';
import {
  addCleanup,
  createWorkDirectory,
  openContext,
  startNginx,
  startPostgres,
  startServerProcess,
} from './services';

const DEPLOY_DIRECTORY = path.join(import.meta.dirname, '../../../../deploy');
const ALL_ROLES = 'api,worker,renderer,scheduler';

let postgres, environment, serverProcess, author, video;

async function createEmptyEnvironment() {
  const { environment, deleteData } = await createTemporaryEnvironment();
  addCleanup(deleteData);
  return environment;
}

beforeAll(async () => {
  postgres = await startPostgres();
  const PUBLIC_URL = `https://127.0.0.1:${await findFreePort()}`;
  environment = { ...(await createEmptyEnvironment()), ...PROXY_SETTINGS, PUBLIC_URL };
  serverProcess = await startServerProcess(environment, ALL_ROLES);
  await startNginx(environment, [serverProcess]);
  author = await signUpUser(await openContext(environment), { handle: 'author' });
  video = await postClip(author.api, await createClip(), { audience: 'only_me' });
});

function fetchMediaFrom(serverUrl: string) {
  return fetch(video.mediaUrl.replace(environment.PUBLIC_URL, serverUrl));
}

describe('nginx', () => {
  it('sends a range of a media file', async () => {
    const response = await fetch(video.mediaUrl, { headers: { Range: 'bytes=4-7' } });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'video/mp4',
      'cache-control': expect.stringContaining('private'),
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  });

  it('gets no byte of the file from the server', async () => {
    expect(await (await fetchMediaFrom(serverProcess.url)).text()).toBe('');
  });

  it.each([
    ['without its token', (url) => url.split('?')[0]],
    ['through the internal location', (url) => url.replace('/media/', '/internal-media/')],
  ])('refuses a private file %s', async (_title, changeUrl) => {
    expect((await fetch(changeUrl(video.mediaUrl))).status).toBe(404);
  });

  it('proxies the socket', async () => {
    expect((await connectSocket(author)).isConnected()).toBe(true);
  });

  it('passes on the bytes of an upload before the request ends', async () => {
    const byteCount = 500_000_000;
    const { id, uploadUrl } = await author.api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount });
    const headers = { 'Tus-Resumable': '1.0.0', 'Upload-Offset': 0, 'Content-Type': 'application/offset+octet-stream' };
    const request = createHttpsRequest(uploadUrl, {
      method: 'PATCH',
      headers: { ...headers, 'Content-Length': byteCount },
    });
    onTestFinished(() => void request.on('error', () => undefined).destroy());

    request.write(Buffer.alloc(2_000_000));

    await expect.poll(() => stat(`${environment.MEDIA_DIRECTORY}/uploads/${id}`)).toMatchObject({ size: 2_000_000 });
  });

  it('counts rate limits by the real address, whatever X-Forwarded-For says', async () => {
    const body = JSON.stringify({ kind: 'render', message: '', stack: '', platform: '', appVersion: '' });
    const sendReport = async (_value, index) => {
      const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': `192.0.2.${index}` };
      return (await fetch(`${environment.PUBLIC_URL}/v1/error-reports`, { method: 'POST', headers, body })).status;
    };

    expect(await Promise.all(Array.from({ length: 40 }, sendReport))).toContain(429);
  });
});

describe('a backup of the running server', () => {
  let backupDirectory: string, restoredProcess;

  beforeAll(async () => {
    backupDirectory = await createWorkDirectory();
    await execa({ env: environment })`${DEPLOY_DIRECTORY}/backup.sh ${backupDirectory}`;

    const env = { ...(await createEmptyEnvironment()), SIGNING_SECRET: environment.SIGNING_SECRET };
    await execa({ env })`${DEPLOY_DIRECTORY}/restore.sh ${backupDirectory}`;
    restoredProcess = await startServerProcess(env, ALL_ROLES);
  });

  it('restores the sessions and the posts', async () => {
    const api = createApi(restoredProcess.url, author.sessionToken);

    expect(await api.getVideo(video.id)).toMatchObject({ status: 'published', author: { handle: 'author' } });
  });

  it('restores the media files', async () => {
    const responses = [await fetch(video.mediaUrl), await fetchMediaFrom(restoredProcess.url)];

    const [original, restored] = await Promise.all(
      responses.map(async (response) => Buffer.from(await response.arrayBuffer())),
    );
    expect(restored).toEqual(original);
  });

  it('is not restored over a database in use', async () => {
    const restore = execa({ env: environment })`${DEPLOY_DIRECTORY}/restore.sh ${backupDirectory}`;

    await expect(restore).rejects.toThrow('already exists');
  });
});

describe('after a crash of PostgreSQL', () => {
  it('makes each socket reconnect, so that its client fetches what it missed', async () => {
    const connectionStates = [];
    (await connectSocket(author)).addConnectionListener((isConnected) => connectionStates.push(isConnected));

    await postgres.stop('SIGQUIT');
    await postgres.start();

    await expect.poll(() => connectionStates).toEqual([false, true]);
  });

  it('still shuts down in time', async () => {
    expect(await serverProcess.stop('SIGTERM'), serverProcess.getOutput()).toBe(0);
  });
});
