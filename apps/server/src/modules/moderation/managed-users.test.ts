import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLiveStream, getStoredStream } from '../../../test/factories/live';
import { attemptSignIn } from '../../../test/factories/moderation';
import { advanceClock, countRows, waitForJobs } from '../../../test/factories/server-state';
import { createAnonymousApi, createTeen, createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS } from '../../infra/clock';
import { getSuspensionNotice } from '../notices/notices.repository';

const INDEFINITE = { reason: 'spam', durationDays: null } as const;
let moderator;
let admin;

setUpTestServer();
beforeAll(async () => {
  [moderator, admin] = await Promise.all([createUser({ role: 'moderator' }), createUser({ role: 'admin' })]);
});

async function createSuspendedUser(suspension = {}) {
  const user = await createUser();
  await moderator.api.suspendUser(user.id, { ...INDEFINITE, ...suspension });
  return user;
}

/** Appeals without a session, and returns the id of the appeal. */
async function appealSuspension(user) {
  const { appealToken } = await getSuspensionNotice(server.context, user.id);
  const id = randomUUID();
  await createAnonymousApi().createAppeal({ id, appealToken, text: 'I was hacked' });
  return id;
}

async function getStatus(user) {
  return (await moderator.api.getManagedUser(user.id)).status;
}

function getBirthDate(ageYears: number) {
  return `${server.clock.now().getUTCFullYear() - ageYears}-01-01`;
}

describe('a suspension', () => {
  it('revokes the session for good', async () => {
    const user = await createSuspendedUser();

    await moderator.api.restoreUser(user.id);

    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('closes the user’s socket', async () => {
    const user = await createUser();
    const socket = await connectSocket(user);

    await moderator.api.suspendUser(user.id, INDEFINITE);

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('ends the user’s live stream', async () => {
    const stream = await createLiveStream();

    await moderator.api.suspendUser(stream.hostId, INDEFINITE);

    expect((await getStoredStream(stream.id)).endedAt).not.toBeNull();
  });

  it('shows its reason and an appeal token at sign-in', async () => {
    const user = await createSuspendedUser({ reason: 'hate', note: 'Third time' });

    await expect(attemptSignIn(user)).rejects.toMatchObject({
      code: 'account_suspended',
      data: { reason: 'hate', note: 'Third time', suspendedUntil: null, appealToken: expect.any(String) },
    });
  });

  it('ends after its period', async () => {
    const user = await createSuspendedUser({ durationDays: 7 });
    advanceClock(6 * DAY_MS);
    expect(await getStatus(user)).toBe('suspended');

    advanceClock(DAY_MS);

    await expect(attemptSignIn(user)).resolves.toHaveProperty('sessionToken');
  });

  it('is not shortened by a second suspension', async () => {
    const user = await createSuspendedUser();

    await moderator.api.suspendUser(user.id, { reason: 'spam', durationDays: 1 });

    expect(await moderator.api.getManagedUser(user.id)).toMatchObject({ status: 'suspended', suspendedUntil: null });
  });

  it('gives one notice when its request is repeated', async () => {
    const user = await createSuspendedUser({ durationDays: 7 });

    await moderator.api.suspendUser(user.id, { reason: 'spam', durationDays: 7 });

    expect(await countRows('notices', { userId: user.id })).toBe(1);
  });

  it('appears in the audit log with its restoration', async () => {
    const user = await createSuspendedUser();

    await admin.api.restoreUser(user.id);

    expect((await moderator.api.listAuditEntries({ userId: user.id })).items).toMatchObject([
      { action: 'user_restored', actor: { id: admin.id } },
      { action: 'user_suspended', actor: { id: moderator.id }, detail: 'Indefinitely: Spam or scam' },
    ]);
  });

  it('needs an admin when the account is staff', async () => {
    await expect(moderator.api.suspendUser(admin.id, INDEFINITE)).rejects.toMatchObject({ code: 'staff_protected' });
  });
});

describe('an appeal against a suspension', () => {
  it('restores the account when it is approved', async () => {
    const user = await createSuspendedUser();

    await moderator.api.decideAppeal(await appealSuspension(user), { status: 'approved' });

    expect(await getStatus(user)).toBe('active');
  });

  it('does not lift a later suspension', async () => {
    const user = await createSuspendedUser({ durationDays: 1 });
    const appealId = await appealSuspension(user);
    advanceClock(2 * DAY_MS);
    await moderator.api.suspendUser(user.id, INDEFINITE);

    await moderator.api.decideAppeal(appealId, { status: 'approved' });

    expect(await getStatus(user)).toBe('suspended');
  });

  it('mails the decision', async () => {
    const user = await createSuspendedUser();

    await moderator.api.decideAppeal(await appealSuspension(user), { status: 'rejected', response: 'It stands' });

    await waitForJobs();
    expect(server.mailer.sentMails.filter(({ to }) => to === user.email)).toMatchObject([
      { subject: expect.stringContaining('rejected'), text: expect.stringContaining('It stands') },
    ]);
  });
});

describe('user search', () => {
  let user;
  beforeAll(async () => {
    user = await createUser({ handle: 'zoe_films', name: 'Zoë Quinn' });
    await user.api.blockUser(moderator.id);
  });

  it.each(['@Zoe_Films', 'zoe qui', ' ZOE_FILMS@example.com '])(
    'finds a user who blocks the caller by %j',
    async (search) => {
      expect((await moderator.api.listManagedUsers({ search })).items).toMatchObject([{ id: user.id }]);
    },
  );

  it.each(['%', "'", '@', '\\'])('treats %j as text', async (search) => {
    expect((await moderator.api.listManagedUsers({ search })).items).toEqual([]);
  });

  it('returns neither the email address nor the birth date', async () => {
    const response = JSON.stringify(await admin.api.getManagedUser(user.id));

    expect(response).not.toContain(user.email);
    expect(response).not.toContain(user.birthDate);
  });
});

describe('correcting a birth date', () => {
  it('makes a teen an adult', async () => {
    const teen = await createTeen();

    await moderator.api.correctBirthDate(teen.id, getBirthDate(30));

    expect(await teen.api.getMe()).toMatchObject({ ageBand: 'adult' });
  });

  it('applies the teen restrictions to a former adult', async () => {
    const user = await createUser({ role: 'business' });

    await moderator.api.correctBirthDate(user.id, getBirthDate(15));

    expect(await attemptSignIn(user)).toMatchObject({
      user: { ageBand: 'teen', role: 'user', privacy: { messagePermission: 'followers', followerApproval: true } },
    });
  });

  it('removes the location, duets and stitches from the posts of a former adult', async () => {
    const author = await createUser();
    const { id } = await createPublishedVideo({ author, latitude: 1, longitude: 2, duetOn: true, stitchOn: true });

    await moderator.api.correctBirthDate(author.id, getBirthDate(15));

    expect(await countRows('videos', { id, latitude: null, duetOn: false, stitchOn: false })).toBe(1);
  });

  it.each([
    [12, 'under_minimum_age'],
    [-2, 'birth_date_in_future'],
  ])('refuses an age of %i years with %s', async (ageYears, code) => {
    const user = await createUser();

    await expect(moderator.api.correctBirthDate(user.id, getBirthDate(ageYears))).rejects.toMatchObject({ code });
  });
});

describe('roles', () => {
  it('refuses the next request of a user who has lost the role', async () => {
    const user = await createUser({ role: 'moderator' });
    await user.api.listReportCases();

    await admin.api.setUserRole(user.id, 'user');

    await expect(user.api.listReportCases()).rejects.toMatchObject({ code: 'role_required' });
  });

  it('refuses a change by a moderator', async () => {
    const user = await createUser();

    await expect(moderator.api.setUserRole(user.id, 'admin')).rejects.toMatchObject({ code: 'role_required' });
  });

  it('keeps an admin from giving up their own role', async () => {
    await expect(admin.api.setUserRole(admin.id, 'user')).rejects.toMatchObject({ code: 'self_not_allowed' });
  });
});
