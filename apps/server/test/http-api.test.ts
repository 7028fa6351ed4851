/** The routes that outside clients rely on. A renamed path or field, or a new required field, fails here. */
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buyCoins,
  createPurchase,
  fetchJson,
  publishVideo,
  sendMessage,
  sendRequest,
  signIn,
  signUp,
} from './outside-client';
import { setUpTestServer } from './test-server';

const anyString = expect.any(String);
const anyUtcTime = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
const anyUrl = expect.stringMatching(/^https?:\/\//);

setUpTestServer();

let author, viewer, video;
beforeAll(async () => {
  [author, viewer] = await Promise.all([signUp(), signUp()]);
  video = await publishVideo(author, { caption: 'At the #Café', geo: { lat: 38.72, lng: -9.14 } });
});

describe('conventions', () => {
  it.each(['GET /health', 'GET /v1/openapi.json'])('%s needs no token', async (route) => {
    expect(await sendRequest(null, route)).toMatchObject({ status: 200 });
  });

  it.each([
    ['POST /v1/uploads', { mediaType: 'image', byteCount: 10 }],
    ['POST /v1/coin-purchases', { packCoins: 100 }],
  ])('%s responds with 409 to the id of another user', async (route, fields) => {
    const body = { id: randomUUID(), ...fields };
    await fetchJson(author, route, body);

    expect(await sendRequest(viewer, route, body)).toMatchObject({ status: 409 });
  });

  it('a rate limit responds with 429 and Retry-After', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => sendRequest(viewer, 'POST /v1/live-streams', {})),
    );

    expect(responses.find(({ status }) => status === 429).headers['retry-after']).toMatch(/^\d+$/);
  });

  it('an error is a problem document with a code', async () => {
    expect(await sendRequest(null, 'GET /v1/me')).toMatchObject({
      headers: { 'content-type': expect.stringContaining('application/problem+json') },
      body: { status: 401, title: anyString, detail: anyString, code: 'unauthenticated' },
    });
  });
});

describe('accounts', () => {
  it('POST /v1/auth/codes responds with 204 for any address', async () => {
    for (const email of [viewer.email, 'unknown@example.com']) {
      expect(await sendRequest(null, 'POST /v1/auth/codes', { email })).toMatchObject({ status: 204 });
    }
  });

  it('POST /v1/auth/sessions returns the user and the tokens', async () => {
    const session = await signIn(viewer.email);

    expect(session).toMatchObject({ user: { id: viewer.id }, sessionToken: anyString, realtimeToken: anyString });
  });

  it.each([
    [12, 403],
    [13, 204],
  ])('POST /v1/auth/age-checks responds to an age of %i with %i', async (ageYears, status) => {
    const ageCheck = { ...(await signIn()), birthDate: `${new Date().getUTCFullYear() - ageYears}-01-01` };

    expect(await sendRequest(null, 'POST /v1/auth/age-checks', ageCheck)).toMatchObject({ status });
  });

  it('GET /v1/me returns a User', async () => {
    const { id, email, handle } = author;

    expect(await fetchJson(author, 'GET /v1/me')).toMatchObject({
      id,
      email,
      emailVerified: true,
      handle,
      name: 'Ada',
      bio: '',
      photoUrl: null,
      links: [],
      verified: false,
      birthDate: '1990-05-17',
      ageBand: 'adult',
      role: 'user',
      status: 'active',
      createdAt: anyUtcTime,
      privacy: { postDefault: 'everyone', followingVisibility: 'everyone', messagePermission: 'everyone' },
    });
  });

  it('PATCH /v1/me changes profile fields and privacy', async () => {
    const changes = { name: 'Bo', bio: 'Hi', links: ['https://example.com/bo'], privacy: { postDefault: 'only_me' } };

    expect(await fetchJson(viewer, 'PATCH /v1/me', changes)).toMatchObject(changes);
  });

  it.each([{ birthDate: '1980-01-01' }, { role: 'admin' }, { verified: true }])(
    'PATCH /v1/me ignores %j',
    async (changes) => {
      expect(await fetchJson(viewer, 'PATCH /v1/me', changes)).not.toMatchObject(changes);
    },
  );

  it('POST /v1/me/deletion responds with 204', async () => {
    const user = await signUp();

    expect((await sendRequest(user, 'POST /v1/me/deletion', { confirmationHandle: user.handle })).status).toBe(204);
  });

  it('GET /v1/users/:id returns a public profile', async () => {
    const profile = { id: author.id, handle: author.handle, name: 'Ada', bio: '', photoUrl: null, links: [] };

    expect(await fetchJson(viewer, `GET /v1/users/${author.id}`)).toMatchObject(profile);
  });

  it.each([
    ['PUT', 404],
    ['DELETE', 200],
  ])('%s /v1/users/:id/block gives both profiles the status %i', async (lastMethod, status) => {
    const user = await signUp();

    for (const method of ['PUT', lastMethod]) await fetchJson(user, `${method} /v1/users/${author.id}/block`);

    expect(await sendRequest(user, `GET /v1/users/${author.id}`)).toMatchObject({ status });
    expect(await sendRequest(author, `GET /v1/users/${user.id}`)).toMatchObject({ status });
  });
});

describe('videos', () => {
  it('GET /v1/videos/:id returns a Video', () => {
    expect(video).toMatchObject({
      authorId: author.id,
      mediaUrl: anyUrl,
      coverUrl: anyUrl,
      durationSec: expect.closeTo(1.5, 1),
      caption: 'At the #Café',
      hashtags: ['café'],
      soundId: anyString,
      audience: 'everyone',
      commentsOn: true,
      geo: { lat: 38.72, lng: -9.14 },
      counts: { views: 0, likes: 0, comments: 0, saves: 0, shares: 0 },
      createdAt: anyUtcTime,
    });
  });

  it('PATCH /v1/videos/:id changes a video', async () => {
    const { id } = await publishVideo(author, { audience: 'only_me', commentsOn: false });
    const changes = { caption: 'Edited', commentsOn: true };

    expect(await fetchJson(author, `PATCH /v1/videos/${id}`, changes)).toMatchObject(changes);
  });

  it('DELETE /v1/videos/:id deletes a video', async () => {
    const { id } = await publishVideo(author, { audience: 'only_me' });

    await fetchJson(author, `DELETE /v1/videos/${id}`);

    expect(await sendRequest(author, `GET /v1/videos/${id}`)).toMatchObject({ status: 404 });
  });

  it.each([
    ['PUT', 'like', { likes: 1 }],
    ['DELETE', 'like', { likes: 0 }],
    ['PUT', 'save', { saves: 1 }],
    ['DELETE', 'save', { saves: 0 }],
  ])('%s /v1/videos/:id/%s leaves the counts %j', async (lastMethod, toggle, counts) => {
    for (const method of ['PUT', lastMethod]) await fetchJson(viewer, `${method} /v1/videos/${video.id}/${toggle}`);

    expect(await fetchJson(viewer, `GET /v1/videos/${video.id}`)).toMatchObject({ counts });
  });

  it('GET /v1/videos/:id/comments lists a posted Comment', async () => {
    const comment = { id: randomUUID(), text: 'Nice' };

    await fetchJson(viewer, `POST /v1/videos/${video.id}/comments`, comment);

    expect((await fetchJson(author, `GET /v1/videos/${video.id}/comments`)).items).toMatchObject([
      { ...comment, videoId: video.id, authorId: viewer.id, status: 'visible', createdAt: anyUtcTime },
    ]);
  });

  it.each(['/v1/feeds/for-you?limit=1', '/v1/hashtags/CAF%C3%89/videos'])('GET %s lists the video', async (path) => {
    expect(await fetchJson(viewer, `GET ${path}`)).toMatchObject({ items: [{ id: video.id }] });
  });

  it.each([
    ['PUT', 1],
    ['DELETE', 0],
  ])('%s /v1/users/:id/follow leaves %i videos in /v1/feeds/following', async (lastMethod, expectedCount) => {
    for (const method of ['PUT', lastMethod]) await fetchJson(viewer, `${method} /v1/users/${author.id}/follow`);

    expect((await fetchJson(viewer, 'GET /v1/feeds/following')).items).toHaveLength(expectedCount);
  });

  it('POST /v1/reports returns a Report', async () => {
    const reporter = await signUp();
    const newReport = { id: randomUUID(), targetType: 'video', targetId: video.id, reason: 'spam' };

    const report = await fetchJson(reporter, 'POST /v1/reports', newReport);

    expect(report).toMatchObject({ ...newReport, reporterId: reporter.id, note: '', status: 'open' });
  });
});

describe('messages', () => {
  it('message:send acknowledges with a Message', async () => {
    expect(await sendMessage(viewer, author, 'Hi')).toMatchObject({
      message: { senderId: viewer.id, type: 'text', body: 'Hi', mediaUrl: null, readAt: null, createdAt: anyUtcTime },
    });
  });

  it('message:send acknowledges an empty body with an error', async () => {
    expect(await sendMessage(viewer, author, ' ')).toMatchObject({ error: { code: 'validation_failed' } });
  });

  it('GET /v1/conversations lists a Conversation by its state', async () => {
    const recipient = await signUp();
    const { message } = await sendMessage(viewer, recipient, 'Hi');

    expect((await fetchJson(recipient, 'GET /v1/conversations?state=request')).items).toMatchObject([
      { id: message.conversationId, memberIds: [recipient.id, viewer.id], state: 'request', lastMessageAt: anyUtcTime },
    ]);
  });

  it('GET /v1/conversations/:id/messages continues from a cursor', async () => {
    const recipient = await signUp();
    const { message } = await sendMessage(viewer, recipient, 'First');
    await sendMessage(viewer, recipient, 'Second');
    const route = `GET /v1/conversations/${message.conversationId}/messages?limit=1`;

    const { nextCursor } = await fetchJson(recipient, route);

    expect(await fetchJson(recipient, `${route}&cursor=${nextCursor}`)).toEqual({ items: [message], nextCursor: null });
  });
});

describe('coins', () => {
  it('POST /v1/coin-purchases returns a pending CoinPurchase', async () => {
    expect(await createPurchase(viewer)).toMatchObject({
      userId: viewer.id,
      packCoins: 100,
      amount: expect.any(Number),
      currency: anyString,
      status: 'pending',
      providerRef: null,
      checkoutUrl: anyUrl,
    });
  });

  it('POST /v1/payments/callback responds with 204', async () => {
    expect((await buyCoins(viewer)).status).toBe(204);
  });

  it('GET /v1/wallet returns a Wallet', async () => {
    await buyCoins(author);

    expect(await fetchJson(author, 'GET /v1/wallet')).toMatchObject({
      userId: author.id,
      coinBalance: 100,
      earnedCoins: 0,
    });
  });

  it('POST /v1/gift-sends sends a Gift of GET /v1/gifts', async () => {
    await buyCoins(viewer);
    const [gift] = (await fetchJson(viewer, 'GET /v1/gifts')).items;
    const newGiftSend = { id: randomUUID(), giftId: gift.id, toId: (await signUp()).id };

    const giftSend = await fetchJson(viewer, 'POST /v1/gift-sends', newGiftSend);

    expect(giftSend).toMatchObject({ ...newGiftSend, fromId: viewer.id, coins: gift.coinCost, createdAt: anyUtcTime });
  });
});
