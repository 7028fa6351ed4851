import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from './apns-sender';
import { createPushSender } from './create-push-sender';
import { createFcmSender } from './fcm-sender';

const push = { token: 'abc123', title: 'Maya', body: 'Hello', targetPath: '/chats/1', collapseId: 'id1', ttlSec: 60 };

/** `respond` returns the status, JSON body and headers of a response, or nothing to close the connection. */
async function startProvider(providerServer, respond) {
  const requests = [];
  providerServer.on('request', async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await readText(request) });
    const [status, body, headers] = respond(request) ?? [];
    if (status)
      response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(JSON.stringify(body));
    else request.stream.session.destroy();
  });
  await once(providerServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void providerServer.close());
  return { url: `http://127.0.0.1:${providerServer.address().port}`, requests };
}

describe('APNs', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function startApns(respond = () => [200]) {
    const { url, requests } = await startProvider(http2.createServer(), respond);
    const sender = createApnsSender({ url, privateKey, keyId: 'KEY', teamId: 'TEAM', bundleId: 'org.example.app' });
    onTestFinished(sender.close);
    return { sender, requests };
  }

  it('posts an alert to the device’s path', async () => {
    const { sender, requests } = await startApns();

    await sender.sendPush(push);

    expect({ ...requests[0], body: JSON.parse(requests[0].body) }).toMatchObject({
      path: '/3/device/abc123',
      headers: { 'apns-topic': 'org.example.app', 'apns-push-type': 'alert', 'apns-collapse-id': 'id1' },
      body: { aps: { alert: { title: 'Maya', body: 'Hello' } }, body: { targetPath: '/chats/1' } },
    });
  });

  it('signs its provider token with the key', async () => {
    const { sender, requests } = await startApns();

    await sender.sendPush(push);

    expect(await jwtVerify(requests[0].headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', iat: expect.any(Number) },
    });
  });

  it('reuses its provider token', async () => {
    const { sender, requests } = await startApns();

    await Promise.all([sender.sendPush(push), sender.sendPush(push)]);

    expect(requests[1].headers.authorization).toBe(requests[0].headers.authorization);
  });

  it.each([
    [200, undefined, 'sent'],
    [410, 'Unregistered', 'unregistered'],
    [410, 'ExpiredToken', 'unregistered'],
    [400, 'BadDeviceToken', 'rejected'],
    [400, 'DeviceTokenNotForTopic', 'rejected'],
    [403, 'ExpiredProviderToken', 'rejected'],
    [403, 'InvalidProviderToken', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
  ])('maps %i %s to %s', async (httpStatus, reason, status) => {
    const { sender } = await startApns(() => [httpStatus, reason && { reason }]);

    expect(await sender.sendPush(push)).toMatchObject({ status });
  });

  it.each([
    [400, 'IdleTimeout'],
    [429, 'TooManyProviderTokenUpdates'],
    [429, 'TooManyRequests'],
    [500, 'InternalServerError'],
    [503, 'Shutdown'],
    [503, 'ServiceUnavailable'],
  ])('throws for %i %s', async (httpStatus, reason) => {
    const { sender } = await startApns(() => [httpStatus, { reason }]);

    await expect(sender.sendPush(push)).rejects.toThrow(reason);
  });

  it('reconnects after the connection closes during a request', async () => {
    const responses = [undefined, [200]];
    const { sender } = await startApns(() => responses.shift());
    await expect(sender.sendPush(push)).rejects.toThrow();

    expect(await sender.sendPush(push)).toEqual({ status: 'sent' });
  });
});

describe('FCM', () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientEmail = 'push@example.com';
  const tokenResponse = [200, { access_token: 'access1', expires_in: 3599, token_type: 'Bearer' }];

  async function startFcm({
    sendResponse = [200, { name: 'projects/demo/messages/1' }],
    tokenResponses = [tokenResponse],
  } = {}) {
    const { url, requests } = await startProvider(http.createServer(), (request) =>
      request.url === '/token' ? tokenResponses.shift() : sendResponse,
    );
    const tokenUrl = `${url}/token`;
    return {
      requests,
      tokenUrl,
      sender: createFcmSender(url, { projectId: 'demo', clientEmail, privateKey, tokenUrl }),
    };
  }

  function buildErrorResponse(code, status, errorCode) {
    const details = errorCode && [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return [code, { error: { code, status, message: 'Error', details } }];
  }

  it('requests an access token with a signed assertion', async () => {
    const { sender, requests, tokenUrl } = await startFcm();

    await sender.sendPush(push);

    const { payload } = await jwtVerify(new URLSearchParams(requests[0].body).get('assertion'), publicKey);
    expect(payload).toMatchObject({
      iss: clientEmail,
      aud: tokenUrl,
      scope: expect.stringMatching(/firebase\.messaging$/),
    });
  });

  it('posts the message with the access token', async () => {
    const { sender, requests } = await startFcm();

    await sender.sendPush(push);

    expect({ ...requests[1], body: JSON.parse(requests[1].body) }).toMatchObject({
      path: '/v1/projects/demo/messages:send',
      headers: { authorization: 'Bearer access1' },
      body: {
        message: {
          token: 'abc123',
          notification: { title: 'Maya', body: 'Hello' },
          data: { targetPath: '/chats/1' },
          android: { ttl: '60s' },
        },
      },
    });
  });

  it.each([
    [404, 'NOT_FOUND', 'UNREGISTERED', 'unregistered'],
    [404, 'NOT_FOUND', undefined, 'rejected'],
    [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
    [401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
    [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
  ])('maps %i %s with errorCode=%s to %s', async (httpStatus, errorStatus, errorCode, status) => {
    const { sender } = await startFcm({ sendResponse: buildErrorResponse(httpStatus, errorStatus, errorCode) });

    expect(await sender.sendPush(push)).toMatchObject({ status });
  });

  it.each([
    [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
    [500, 'INTERNAL', 'INTERNAL'],
    [503, 'UNAVAILABLE', 'UNAVAILABLE'],
  ])('throws for %i %s', async (httpStatus, errorStatus, errorCode) => {
    const { sender } = await startFcm({ sendResponse: buildErrorResponse(httpStatus, errorStatus, errorCode) });

    await expect(sender.sendPush(push)).rejects.toThrow(errorCode);
  });

  it('maps an error whose details name a field instead of an errorCode to rejected', async () => {
    const details = [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field: 'message' }] }];
    const { sender } = await startFcm({ sendResponse: [400, { error: { code: 400, details } }] });

    expect(await sender.sendPush(push)).toMatchObject({ status: 'rejected' });
  });

  it('does not follow a redirect with its assertion', async () => {
    const { sender, requests } = await startFcm({ tokenResponses: [[307, {}, { Location: '/other' }]] });

    await expect(sender.sendPush(push)).rejects.toThrow();

    expect(requests.map(({ path }) => path)).toEqual(['/token']);
  });

  it('requests an access token again after a refusal', async () => {
    const { sender } = await startFcm({ tokenResponses: [[400, { error: 'invalid_grant' }], tokenResponse] });
    await expect(sender.sendPush(push)).rejects.toThrow('invalid_grant');

    expect(await sender.sendPush(push)).toEqual({ status: 'sent' });
  });
});

describe('the configuration', () => {
  it('gives no sender without credentials', () => {
    expect(createPushSender({})).toBeNull();
  });

  it.each([
    [{ APNS_KEY_ID: 'KEY' }, 'APNS_KEY_FILE'],
    [{ FCM_SERVICE_ACCOUNT_FILE: 'absent.json' }, 'FCM_SERVICE_ACCOUNT_FILE=absent.json'],
  ])('%o is refused with the name of the setting', (config, expectedText) => {
    expect(() => createPushSender(config)).toThrow(expectedText);
  });
});
