import { MAX_REQUESTS_PER_MINUTE_PER_ADDRESS, MAX_REQUESTS_PER_MINUTE_PER_USER } from '@short-video/contract/limits';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { consumeAddressQuota } from './request-limits';

// Each test acts as the proxy, and names its own client address in X-Forwarded-For.
setUpTestServer({ environment: { PROCESS_ROLES: 'api', TRUST_PROXY: '127.0.0.1' } });

/** Fills a counter without its thousands of requests. */
async function exhaustAddressQuota(scope: string, clientAddress: string) {
  for (let count = 0; count < MAX_REQUESTS_PER_MINUTE_PER_ADDRESS; count += 1) {
    await consumeAddressQuota(server.context, { scope, clientAddress });
  }
}

async function createUserWithoutQuota(scope: string) {
  const user = await createUser();
  for (let count = 0; count < MAX_REQUESTS_PER_MINUTE_PER_USER; count += 1) {
    await server.context.rateLimiter.consumeQuota(`${scope}:${user.id}`, { maxCount: Infinity, windowSec: 60 });
  }
  return user;
}

async function getStatus(path: string, { clientAddress = '192.0.2.1', sessionToken = 'unknown' }) {
  const headers = { 'X-Forwarded-For': clientAddress, Authorization: `Bearer ${sessionToken}` };
  return (await fetch(server.url + path, { method: 'HEAD', headers })).status;
}

async function getHandshakeErrorCode({ clientAddress = '192.0.2.1', sessionToken = 'unknown' }) {
  const extraHeaders = { 'X-Forwarded-For': clientAddress };
  const socket = io(server.url, { transports: ['websocket'], auth: { sessionToken }, extraHeaders, forceNew: true });
  onTestFinished(() => void socket.close());
  return (await new Promise((resolve) => socket.once('connect_error', resolve))).message;
}

describe('past the limit of invalid tokens, an address', () => {
  it('gets 429 for another', async () => {
    await exhaustAddressQuota('invalid-token', '192.0.2.2');

    expect(await getStatus('/v1/me', { clientAddress: '192.0.2.2' })).toBe(429);
  });

  it('gets rate_limited for a handshake with another', async () => {
    await exhaustAddressQuota('invalid-token', '192.0.2.3');

    expect(await getHandshakeErrorCode({ clientAddress: '192.0.2.3' })).toBe('rate_limited');
  });

  it('can use a valid token', async () => {
    const { sessionToken } = await createUser();
    await exhaustAddressQuota('invalid-token', '192.0.2.4');

    expect(await getStatus('/v1/me', { clientAddress: '192.0.2.4', sessionToken })).toBe(200);
  });
});

describe('past the default limit, an address', () => {
  it.each([
    [429, '/v1/openapi.json', '192.0.2.5'],
    [429, '/videos/1234', '192.0.2.6'],
    [429, '/absent', '192.0.2.7'],
    [200, '/health', '192.0.2.8'],
  ])('gets %i for %s', async (expectedStatus, path, clientAddress) => {
    await exhaustAddressQuota('default', clientAddress);

    expect(await getStatus(path, { clientAddress })).toBe(expectedStatus);
  });

  it('gets a media file', async () => {
    const { mediaUrl } = await createPublishedVideo();
    await exhaustAddressQuota('default', '192.0.2.9');

    expect(await getStatus(new URL(mediaUrl).pathname, { clientAddress: '192.0.2.9' })).toBe(200);
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 200],
    ['::ffff:192.0.2.10', '::ffff:192.0.2.11', 200],
  ])('of %s leaves %s with %i', async (exhaustedAddress, clientAddress, expectedStatus) => {
    await exhaustAddressQuota('default', exhaustedAddress);

    expect(await getStatus('/terms', { clientAddress })).toBe(expectedStatus);
  });
});

it('limits the handshakes of a user', async () => {
  expect(await getHandshakeErrorCode(await createUserWithoutQuota('handshake'))).toBe('rate_limited');
});

it('limits the requests of a user who lacks the role', async () => {
  expect(await getStatus('/v1/staff/audit-entries', await createUserWithoutQuota('http'))).toBe(429);
});

it.each(["default-src 'self'", "base-uri 'none'", "object-src 'none'", "frame-ancestors 'none'"])(
  'sends the policy directive %s',
  async (directive) => {
    const { headers } = await fetch(`${server.url}/terms`);

    expect(headers.get('Content-Security-Policy').split(';')).toContain(directive);
  },
);
