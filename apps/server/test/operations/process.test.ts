/** Runs the production entry point as a child process, and reads its log and its metrics. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { fileURLToPath } from 'node:url';
import { messagingEvents } from '@short-video/contract/messaging';
import { execa } from 'execa';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApi, postClip } from '../../dev/signed-in-user';
import { findFreePort } from '../../dev/free-port';
import { createClip } from '../factories/clips';
import { createUser } from '../factories/users';
import { connectSocket, server, setUpTestServer } from '../test-server';
import { startSmtpServer } from './smtp-server';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

let subprocess, smtp, serverUrl: string, metricsUrl: string;
let log = '';

// The test server shares the database, and only runs the factories.
setUpTestServer({ environment: { PROCESS_ROLES: 'api' } });

beforeAll(async () => {
  const { DATABASE_URL, MEDIA_DIRECTORY, SIGNING_SECRET, MAIL_FROM } = server.context.config;
  const [PORT, METRICS_PORT] = [String(await findFreePort()), String(await findFreePort())];
  smtp = await startSmtpServer();
  serverUrl = `http://127.0.0.1:${PORT}`;
  metricsUrl = `http://127.0.0.1:${METRICS_PORT}/metrics`;
  const env = { DATABASE_URL, MEDIA_DIRECTORY, SIGNING_SECRET, MAIL_FROM, PORT, METRICS_PORT };
  subprocess = execa('node', ['--import', 'tsx', MAIN_PATH], {
    env: { ...env, PUBLIC_URL: serverUrl, SMTP_URL: smtp.url, LOG_LEVEL: 'debug' },
    all: true,
    reject: false,
  });
  subprocess.all.on('data', (chunk) => (log += chunk));
  await vi.waitFor(() => expect(log).toContain('server started'), { timeout: 100_000 });
});

afterAll(async () => {
  subprocess.kill('SIGKILL');
  await smtp.stop();
});

function findLogEntries(message: string) {
  const lines = log.split('\n').filter((line) => line.endsWith(`"msg":"${message}"}`));
  return lines.map((line) => JSON.parse(line));
}

async function createProcessUser() {
  const user = await createUser();
  return { ...user, serverUrl, api: createApi(serverUrl, user.sessionToken) };
}

/** Returns the log once it has every entry that was written before this call. */
async function readLog() {
  const requestId = (await fetch(`${serverUrl}/absent`)).headers.get('X-Request-Id');
  await expect.poll(() => log).toContain(`"reqId":"${requestId}"`);
  return log;
}

describe('the log', () => {
  it('names each optional service that is not configured', () => {
    const settings = findLogEntries('optional service is not configured').map((entry) => entry.settings);

    expect(settings).toEqual(['APNS_*, FCM_*', 'JANUS_*', 'PAYMENT_*']);
  });

  it('has no login code, link token or session token', async () => {
    const { api, email } = await createProcessUser();
    await api.requestLoginCode(email);
    const { code, linkUrl } = smtp.readLoginMail(email);
    await fetch(linkUrl);
    const { sessionToken } = await api.createSession({ email, code });
    await connectSocket({ serverUrl, sessionToken });

    expect(await readLog()).not.toMatch(new RegExp(`\\b${code}\\b|${linkUrl.split('/').at(-1)}|${sessionToken}`));
  });

  it('names the user, the address and the error code of a refused request', async () => {
    const { api, id: userId } = await createProcessUser();

    await expect(api.listAuditEntries()).rejects.toThrow();

    const expectedEntry = { userId, clientAddress: '127.0.0.1', errorCode: 'role_required' };
    await expect.poll(() => findLogEntries('request')).toContainEqual(expect.objectContaining(expectedEntry));
  });

  it('names the user and the request of a sign-in', async () => {
    const { api, id: userId, email } = await createProcessUser();
    await api.requestLoginCode(email);

    await api.createSession({ email, code: smtp.readLoginMail(email).code });

    const expectedEntry = { userId, reqId: expect.any(String) };
    await expect.poll(() => findLogEntries('session created')).toContainEqual(expect.objectContaining(expectedEntry));
  });

  it('has no token of a signed URL', async () => {
    const { api } = await createProcessUser();
    const { mediaUrl } = await postClip(api, await createClip(), { audience: 'only_me' });
    await fetch(mediaUrl, { method: 'HEAD' });

    expect(await readLog()).not.toContain('token=');
  });

  it.each([
    ['lists the row', `body <> 'private words'`, '23514'],
    ['quotes the value', `body <> 'private words' or body::integer > 0`, '22P02'],
  ])('has no message text from a database error that %s', async (_title, condition, sqlState) => {
    const socket = await connectSocket(await createProcessUser());
    const message = { id: randomUUID(), recipientId: (await createUser()).id, type: 'text', body: 'private words' };
    await sql.raw(`alter table messages add constraint injected_fault check (${condition})`).execute(server.context.db);

    await expect(socket.sendEvent(messagingEvents.sendMessage, message)).rejects.toThrow();

    await sql`alter table messages drop constraint injected_fault`.execute(server.context.db);
    expect(await readLog()).toContain(`"code":"${sqlState}"`);
    expect(log).not.toContain('private words');
  });

  it('has an error report of the app as one entry', async () => {
    const report = { kind: 'fatal', message: 'Error: a\n{"level":60}', stack: '', platform: 'ios', appVersion: '1' };

    await createApi(serverUrl, null).reportError(report);

    await expect.poll(() => findLogEntries('app error')).toMatchObject([{ report }]);
  });
});

describe('the metrics', () => {
  const readMetrics = async () => (await fetch(metricsUrl)).text();

  it('have the latency of a route', async () => {
    await fetch(`${serverUrl}/health`);

    await expect
      .poll(readMetrics)
      .toContain('request_duration_seconds_count{method="GET",route="/health",status="200"} 1');
  });

  it('have the render time', async () => {
    await postClip((await createProcessUser()).api, await createClip());

    await expect.poll(readMetrics).toContain('short_video_job_duration_seconds_count{name="publishVideo"}');
  });

  it('have the queue depth', async () => {
    await sql`select graphile_worker.add_job('jobWithoutRunner')`.execute(server.context.db);

    expect(await readMetrics()).toContain('short_video_due_jobs{name="jobWithoutRunner"} 1');
  });

  it('have the numbers of sockets and rooms', async () => {
    await connectSocket(await createProcessUser());

    await expect.poll(readMetrics).toMatch(/short_video_rooms\{name="stream"\} 0\n.*short_video_sockets 1\n/s);
  });

  it('are absent from the public port', async () => {
    expect((await fetch(`${serverUrl}/metrics`)).status).toBe(404);
  });
});

// Last, because it ends the process.
it('finishes a request in progress after SIGTERM, and exits with 0', async () => {
  const user = await createProcessUser();
  const socket = await connectSocket(user);
  const headers = {
    Authorization: `Bearer ${user.sessionToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = createHttpRequest(`${serverUrl}/v1/me`, { method: 'PATCH', headers });
  await once(request, 'continue');

  subprocess.kill('SIGTERM');
  await expect.poll(socket.isConnected).toBe(false);
  const [response] = await once(request.end('{"bio":"Goodbye"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect((await subprocess).exitCode).toBe(0);
});
