/** A client that uses neither the contract nor the client package. */
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { Webhook } from 'standardwebhooks';
import { vi } from 'vitest';
import { server } from './current-server';
import { createClip } from './factories/clips';
import { createHandle, readLoginMail } from './factories/users';

/** `route` is a method and a path. */
export async function sendRequest(caller, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const headers = {
    ...(caller && { Authorization: `Bearer ${caller.sessionToken}` }),
    // Many HTTP clients send this header without a body too.
    'Content-Type': 'application/json',
  };
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  return { status: response.status, headers: Object.fromEntries(response.headers), body: text && JSON.parse(text) };
}

export async function fetchJson(caller, route: string, body?: object) {
  const response = await sendRequest(caller, route, body);
  if (response.status >= 300) throw new Error(`${route} responded with ${JSON.stringify(response.body)}`);
  return response.body;
}

export async function signIn(email = `${createHandle()}@example.com`) {
  await fetchJson(null, 'POST /v1/auth/codes', { email });
  return fetchJson(null, 'POST /v1/auth/sessions', { email, code: readLoginMail(email).code });
}

export async function signUp() {
  const { signupToken } = await signIn();
  await fetchJson(null, 'POST /v1/auth/age-checks', { signupToken, birthDate: '1990-05-17' });
  const profile = { handle: createHandle(), name: 'Ada', countryCode: 'US', termsAccepted: true };
  const { user, sessionToken } = await fetchJson(null, 'POST /v1/users', { signupToken, ...profile });
  return { ...user, sessionToken };
}

async function uploadClip(author) {
  const clip = await createClip();
  const newUpload = { id: randomUUID(), mediaType: 'video', byteCount: clip.length };
  const { uploadUrl } = await fetchJson(author, 'POST /v1/uploads', newUpload);
  const headers = { 'Tus-Resumable': '1.0.0', 'Upload-Offset': '0', 'Content-Type': 'application/offset+octet-stream' };
  await fetch(uploadUrl, { method: 'PATCH', headers, body: clip });
  return newUpload;
}

export async function publishVideo(author, fields = {}) {
  const id = randomUUID();
  const segments = [{ uploadId: (await uploadClip(author)).id, speedFactor: 0.5 }];
  const editSpec = { segments, trim: { startSec: 0.5, endSec: 2 } };
  await fetchJson(author, 'POST /v1/videos', { id, caption: '', editSpec, ...fields });
  const getVideo = () => fetchJson(author, `GET /v1/videos/${id}`);
  await vi.waitUntil(async () => (await getVideo()).status === 'published', { interval: 200, timeout: 50_000 });
  return getVideo();
}

export async function sendMessage({ sessionToken }, recipient, body: string) {
  const socket = io(server.url, { auth: { sessionToken }, forceNew: true });
  const message = { id: randomUUID(), recipientId: recipient.id, type: 'text', body };
  return socket.emitWithAck('message:send', message).finally(() => socket.disconnect());
}

export function createPurchase(buyer) {
  return fetchJson(buyer, 'POST /v1/coin-purchases', { id: randomUUID(), packCoins: 100 });
}

export async function buyCoins(buyer) {
  const body = JSON.stringify({ purchaseId: (await createPurchase(buyer)).id, status: 'paid', providerRef: 'ref_1' });
  const [messageId, signedAt] = [randomUUID(), new Date()];
  const headers = {
    'Content-Type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(server.context.config.PAYMENT_WEBHOOK_SECRET).sign(messageId, signedAt, body),
  };
  return fetch(`${server.url}/v1/payments/callback`, { method: 'POST', headers, body });
}
