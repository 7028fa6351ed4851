import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { MAX_EVENT_BYTE_COUNT, MAX_REQUEST_BODY_BYTE_COUNT } from '@short-video/contract/limits';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../factories/users';
import { server, setUpTestServer } from '../test-server';

const DEEP_JSON = '['.repeat(50_000) + ']'.repeat(50_000);

setUpTestServer({ environment: { PROCESS_ROLES: 'api' } });

/** The request never ends, so a response proves that the server did not wait for the whole body. */
async function sendUnfinishedRequest(url: string, headers: object, firstBytes: string) {
  const request = createHttpRequest(url, { method: 'PATCH', headers });
  onTestFinished(() => void request.destroy());
  request.write(firstBytes);
  const [response] = await once(request, 'response');
  request.on('error', () => undefined);
  return response.statusCode;
}

describe('a JSON request', () => {
  async function createHeaders() {
    return { Authorization: `Bearer ${(await createUser()).sessionToken}`, 'Content-Type': 'application/json' };
  }

  it.each([
    ['declares', { 'Content-Length': 2 ** 30 }, '{'],
    ['streams', {}, ' '.repeat(MAX_REQUEST_BODY_BYTE_COUNT + 1)],
  ])('is refused as soon as it %s too many bytes', async (_title, lengthHeader, firstBytes) => {
    const headers = { ...(await createHeaders()), ...lengthHeader };

    expect(await sendUnfinishedRequest(`${server.url}/v1/me`, headers, firstBytes)).toBe(413);
  });

  it.each([
    ['50,000 levels of nesting', `{"links":${DEEP_JSON}}`],
    ['truncated JSON', '{"bio":'],
    ['a __proto__ key', '{"__proto__":{"role":"admin"}}'],
    ['no body', ''],
  ])('is refused with %s', async (_title, body) => {
    const response = await fetch(`${server.url}/v1/me`, { method: 'PATCH', headers: await createHeaders(), body });

    expect(response.status).toBe(400);
  });
});

describe('an upload of 1,000 bytes', () => {
  it.each([
    ['declares', { 'Content-Length': 2 ** 30 }, 'a'],
    ['streams', {}, 'a'.repeat(1001)],
  ])('is refused as soon as it %s more', async (_title, lengthHeader, firstBytes) => {
    const { api } = await createUser();
    const { uploadUrl } = await api.createUpload({ id: randomUUID(), mediaType: 'video', byteCount: 1000 });
    const headers = { 'Tus-Resumable': '1.0.0', 'Upload-Offset': 0, 'Content-Type': 'application/offset+octet-stream' };

    expect(await sendUnfinishedRequest(uploadUrl, { ...headers, ...lengthHeader }, firstBytes)).toBe(413);
  });
});

describe('a socket event', () => {
  async function openSocket() {
    const auth = { sessionToken: (await createUser()).sessionToken };
    const socket = io(server.url, { transports: ['websocket'], auth, reconnection: false });
    onTestFinished(() => void socket.close());
    await new Promise((resolve) => socket.once('connect', resolve));
    return socket;
  }

  it('is refused above its size limit', async () => {
    const socket = await openSocket();

    const { error } = await socket.emitWithAck('message:send', { body: 'a'.repeat(MAX_EVENT_BYTE_COUNT) });

    expect(error.code).toBe('payload_too_large');
  });

  it('closes the socket far above its size limit', async () => {
    const socket = await openSocket();

    const acknowledgement = socket.emitWithAck('message:send', 'a'.repeat(20 * MAX_EVENT_BYTE_COUNT));

    await expect(acknowledgement).rejects.toThrow('socket has been disconnected');
  });

  it('is refused with 50,000 levels of nesting', async () => {
    const { engine } = (await openSocket()).io;

    // A raw event packet with the acknowledgement id 1, because the client's encoder would overflow its stack.
    engine.write(`21["message:send",${DEEP_JSON}]`);

    expect(await new Promise((resolve) => engine.once('data', resolve))).toContain('validation_failed');
  });
});
