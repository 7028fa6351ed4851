import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createImage } from '../../../test/factories/clips';
import { postComment } from '../../../test/factories/comments';
import { countRows, waitForJobs } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

describe('links', () => {
  it('adds a missing scheme', async () => {
    const user = await createUser();

    const { links } = await user.api.updateMe({ links: ['example.com/me'] });

    expect(links).toEqual(['https://example.com/me']);
  });

  it.each([[['javascript:alert(1)']], [['a.example', 'b.example', 'c.example', 'd.example']]])(
    'refuses %j',
    async (links) => {
      const user = await createUser();

      await expect(user.api.updateMe({ links })).rejects.toMatchObject({ code: 'validation_failed' });
    },
  );
});

describe('the photo', () => {
  /** Stored with its white half at the bottom, and tagged as rotated by 180 degrees. */
  async function uploadTaggedPhoto() {
    const user = await createUser();
    const bytes = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'black' } })
      .extend({ bottom: 20, background: 'white' })
      .withMetadata({ orientation: 3 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { photoUrl } = await user.api.updateMe({ photoUploadId: await uploadBytes(user.api, 'image', bytes) });
    return sharp(await (await fetch(photoUrl)).arrayBuffer());
  }

  it('is turned upright', async () => {
    const photo = await uploadTaggedPhoto();

    const [topLeftRed] = await photo.raw().toBuffer();

    expect(topLeftRed).toBeGreaterThan(240);
  });

  it('is deleted when the handle of the same update is taken', async () => {
    const [user, { handle }] = await Promise.all([createUser(), createUser()]);
    const photoUploadId = await uploadBytes(user.api, 'image', await createImage());

    await expect(user.api.updateMe({ handle, photoUploadId })).rejects.toMatchObject({ code: 'handle_taken' });

    await waitForJobs();
    expect(await server.context.storage.listKeys(`avatars/${user.id}`)).toEqual([]);
  });

  async function setPhoto(bytes: Uint8Array) {
    const { api } = await createUser();
    return api.updateMe({ photoUploadId: await uploadBytes(api, 'image', bytes) });
  }

  it.each(['png', 'webp', 'gif', 'avif'] as const)('can be a %s file', async (format) => {
    const bytes = await sharp({ create: { width: 16, height: 16, channels: 3, background: 'red' } })
      .toFormat(format)
      .toBuffer();

    expect(await setPhoto(bytes)).toMatchObject({ photoUrl: expect.any(String) });
  });

  it('cannot be an SVG file', async () => {
    const bytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="16" height="16"/>');

    await expect(setPhoto(bytes)).rejects.toMatchObject({ code: 'format_unsupported' });
  });

  it('loses its GPS tags', async () => {
    const photo = await uploadTaggedPhoto();

    expect((await photo.metadata()).exif).toBeUndefined();
  });
});

describe('the business switch', () => {
  it.each([
    ['user', true, 'business'],
    ['business', false, 'user'],
    ['moderator', false, 'moderator'],
  ] as const)('changes the role %s with isBusiness=%s to %s', async (role, isBusiness, expectedRole) => {
    const user = await createUser({ role });

    expect(await user.api.updateMe({ isBusiness })).toMatchObject({ role: expectedRole });
  });

  it.each([
    [{ ageYears: 15 }, 'age_restricted'],
    [{ role: 'admin' }, 'invalid_state'],
  ] as const)('refuses the account %j with %s', async (account, code) => {
    const user = await createUser(account);

    await expect(user.api.updateMe({ isBusiness: true })).rejects.toMatchObject({ code });
  });
});

describe('mention suggestions', () => {
  it('put followed accounts first', async () => {
    const [viewer, , followee] = await Promise.all(['kim', 'kim.a', 'kim.z'].map((handle) => createUser({ handle })));
    await viewer.api.followUser(followee.id);

    const { items } = await viewer.api.suggestMentions('KIM');

    expect(items.map(({ handle }) => handle)).toEqual(['kim.z', 'kim.a']);
  });

  it('treat an underscore as text', async () => {
    const [viewer] = await Promise.all(['joe', 'jo_a', 'joxa'].map((handle) => createUser({ handle })));

    expect((await viewer.api.suggestMentions('jo_')).items).toMatchObject([{ handle: 'jo_a' }]);
  });
});

describe('a handle with a final dot', () => {
  it('gets a notification of its mention', async () => {
    const [user, author] = await Promise.all([createUser({ handle: 'sam.jr.' }), createUser()]);

    await postComment(author, await createPublishedVideo({ author }), { text: 'Ask @sam.jr. about it' });

    expect((await user.api.listNotifications()).items).toMatchObject([{ type: 'mention' }]);
  });

  it('is found without the dot', async () => {
    const user = await createUser({ handle: 'acme.inc.' });

    expect(await user.api.getProfileByHandle('acme.inc')).toMatchObject({ id: user.id });
  });

  it('is taken when it exists without the dot', async () => {
    const { handle } = await createUser();

    await expect((await createUser()).api.updateMe({ handle: `${handle}.` })).rejects.toMatchObject({
      code: 'handle_taken',
    });
  });
});

describe('a badge request', () => {
  const requestBadge = (user) => user.api.createBadgeRequest({ id: randomUUID(), reason: 'It is me' });

  async function createPendingRequest() {
    const [user, moderator] = await Promise.all([createUser(), createUser({ role: 'moderator' })]);
    return { user, moderator, request: await requestBadge(user) };
  }

  it('is listed for staff', async () => {
    const { moderator, request } = await createPendingRequest();

    expect((await moderator.api.listBadgeRequests()).items).toContainEqual(request);
  });

  it.each([
    ['approved', true],
    ['rejected', false],
  ] as const)('that is %s leaves verified=%s', async (status, verified) => {
    const { user, moderator, request } = await createPendingRequest();

    await moderator.api.decideBadgeRequest(request.id, status);

    expect(await user.api.getLatestBadgeRequest()).toMatchObject({ request: { status, user: { verified } } });
  });

  it.each(['approved', 'rejected'] as const)('that is %s notifies its sender', async (status) => {
    const { user, moderator, request } = await createPendingRequest();

    await moderator.api.decideBadgeRequest(request.id, status);

    expect((await user.api.listNotifications()).items).toMatchObject([
      { text: `Your request for the verified badge was ${status}`, actor: null },
    ]);
  });

  it('is refused while another is pending', async () => {
    const { user } = await createPendingRequest();

    await expect(requestBadge(user)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('is decided and audited once under concurrent decisions', async () => {
    const { moderator, request } = await createPendingRequest();

    await Promise.allSettled([
      moderator.api.decideBadgeRequest(request.id, 'approved'),
      moderator.api.decideBadgeRequest(request.id, 'rejected'),
    ]);

    expect(await countRows('auditEntries', { targetId: request.id })).toBe(1);
  });

  it('cannot be decided by its sender', async () => {
    const moderator = await createUser({ role: 'moderator' });
    const { id } = await requestBadge(moderator);

    await expect(moderator.api.decideBadgeRequest(id, 'approved')).rejects.toMatchObject({ code: 'self_not_allowed' });
  });

  it('gives a badge that staff can revoke', async () => {
    const { user, moderator, request } = await createPendingRequest();
    await moderator.api.decideBadgeRequest(request.id, 'approved');

    await moderator.api.revokeBadge(user.id);

    expect(await user.api.getMe()).toMatchObject({ verified: false });
  });
});
