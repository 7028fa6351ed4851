import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { MAX_EVENT_BYTE_COUNT, MAX_REQUESTS_PER_MINUTE_PER_ADDRESS } from '@short-video/contract/limits';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signUpUser } from '../../../dev/signed-in-user';
import { startTemporaryServer } from '../../../dev/temporary-server';
import { createUser } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';
import { consumeAddressQuota } from '../http/request-limits';

const environment = { PROCESS_ROLES: 'api', TRUST_PROXY: '127.0.0.1' };

setUpTestServer({ environment });

function openSocket({ serverUrl = server.url, sessionToken = 'unknown' }, options = {}) {
  const socket = io(serverUrl, { auth: { sessionToken }, forceNew: true, reconnection: false, ...options });
  onTestFinished(() => void socket.close());
  return socket;
}

function waitForEvent(socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

async function connectByPolling(user) {
  const socket = openSocket(user, { transports: ['polling'] });
  await expect.poll(() => socket.connected).toBe(true);
  return socket;
}

/** Returns the headers with which the test, as the proxy, names the exhausted address. */
async function exhaustAddressQuota(scope: string, clientAddress: string) {
  for (let count = 0; count < MAX_REQUESTS_PER_MINUTE_PER_ADDRESS; count += 1) {
    await consumeAddressQuota(server.context, { scope, clientAddress });
  }
  return { 'X-Forwarded-For': clientAddress };
}

it('upgrades a client with the default transports to a WebSocket', async () => {
  const socket = openSocket(await createUser());

  await expect.poll(() => socket.connected && socket.io.engine.transport.name).toBe('websocket');
});

it('sends the security headers with a WebSocket upgrade', async () => {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': 13,
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
  };
  const request = sendGetRequest(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers });

  const [response, connection] = await once(request, 'upgrade');
  connection.destroy();

  expect(response.headers['x-content-type-options']).toBe('nosniff');
});

describe('the first request of a polling session', () => {
  const openSession = (headers = {}) => fetch(`${server.url}/socket.io/?EIO=4&transport=polling`, { headers });

  it('gets the security headers', async () => {
    expect((await openSession()).headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  it('is refused past the limit of its address', async () => {
    const headers = await exhaustAddressQuota('polling-session', '192.0.2.1');

    expect((await openSession(headers)).status).toBe(403);
  });
});

describe('a polling client', () => {
  it('is refused with an unknown token', async () => {
    const socket = openSocket({}, { transports: ['polling'] });

    expect((await waitForEvent(socket, 'connect_error')).message).toBe('unauthenticated');
  });

  it('has an unknown token counted against its address', async () => {
    const extraHeaders = await exhaustAddressQuota('invalid-token', '192.0.2.2');

    const socket = openSocket({}, { transports: ['polling'], extraHeaders });

    expect((await waitForEvent(socket, 'connect_error')).message).toBe('rate_limited');
  });

  it('gets an error for an event above the size limit', async () => {
    const socket = await connectByPolling(await createUser());

    const { error } = await socket.emitWithAck('message:send', { body: 'a'.repeat(MAX_EVENT_BYTE_COUNT) });

    expect(error.code).toBe('payload_too_large');
  });

  it('is disconnected for an event far above the size limit', async () => {
    const socket = await connectByPolling(await createUser());

    const acknowledgement = socket.emitWithAck('message:send', 'a'.repeat(20 * MAX_EVENT_BYTE_COUNT));

    await expect(acknowledgement).rejects.toThrow('socket has been disconnected');
  });

  it('is disconnected when its session is revoked', async () => {
    const user = await createUser();
    const disconnectReason = waitForEvent(await connectByPolling(user), 'disconnect');

    await user.api.requestDeletion(user.handle);

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('loses its transport, which lets it reconnect, when the server stops', async () => {
    const ownServer = await startTemporaryServer({ environment, templateName: process.env.TEMPLATE_DATABASE_NAME });
    const user = await signUpUser(ownServer.context, { handle: 'ada' });
    const disconnectReason = waitForEvent(await connectByPolling(user), 'disconnect');

    await ownServer.stopServer();

    // A client that is between two polls gets an error in place of the close packet.
    expect(await disconnectReason).toMatch(/^transport (close|error)$/);
  });
});
