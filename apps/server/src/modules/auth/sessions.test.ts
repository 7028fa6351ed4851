import { describe, expect, it } from 'vitest';
import { createApi } from '../../../dev/signed-in-user';
import { createSecondDevice } from '../../../test/factories/messaging';
import { attemptSignIn } from '../../../test/factories/moderation';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, HOUR_MS } from '../../infra/clock';

const UNAUTHENTICATED = { code: 'unauthenticated' };

setUpTestServer();

it('returns room credentials with a session', async () => {
  const user = await createUser();

  expect(await attemptSignIn(user)).toMatchObject({ realtimeToken: expect.any(String), iceServers: expect.any(Array) });
});

describe('devices', () => {
  it('lists the newest first, and marks the current one', async () => {
    const user = await createUser();
    advanceClock(1000);

    await attemptSignIn(user, { deviceName: 'Pixel 9' });

    expect((await user.api.listDevices()).items).toMatchObject([
      { deviceName: 'Pixel 9', isCurrent: false },
      { isCurrent: true },
    ]);
  });

  it('refuses the token of a revoked device', async () => {
    const user = await createUser();
    const { items } = await user.api.listDevices();
    const otherDevice = await createSecondDevice(user);

    await otherDevice.api.deleteSession(items[0].id);

    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('keeps a session that another user tries to revoke', async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    const { items } = await user.api.listDevices();

    await otherUser.api.deleteSession(items[0].id);

    expect(await user.api.getMe()).toMatchObject({ id: user.id });
  });
});

describe('sign-out', () => {
  it('revokes the session token', async () => {
    const user = await createUser();

    await user.api.deleteCurrentSession();

    await expect(user.api.getMe()).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('closes the sockets of the session', async () => {
    const user = await createUser();
    const socket = await connectSocket(user);

    await user.api.deleteCurrentSession();

    await expect.poll(socket.isConnected).toBe(false);
  });
});

describe('expiry', () => {
  async function createUserActiveFor300Days() {
    const user = await createUser();
    for (let index = 0; index < 3; index += 1) {
      advanceClock(100 * DAY_MS);
      await user.api.getMe();
    }
    return user;
  }

  it('refuses a token after 120 days without use', async () => {
    const user = await createUser();

    advanceClock(120 * DAY_MS + HOUR_MS);

    await expect(user.api.getMe()).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('accepts a token in use on day 364', async () => {
    const user = await createUserActiveFor300Days();

    advanceClock(64 * DAY_MS);

    expect(await user.api.getMe()).toMatchObject({ id: user.id });
  });

  it('refuses a token in use after 365 days', async () => {
    const user = await createUserActiveFor300Days();

    advanceClock(65 * DAY_MS);

    await expect(user.api.getMe()).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('refuses a short-lived token after 12 hours', async () => {
    const { sessionToken } = await attemptSignIn(await createUser(), { isShortLived: true });

    advanceClock(12 * HOUR_MS);

    await expect(createApi(server.url, sessionToken).getMe()).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('records no use within a day of the previous record', async () => {
    const user = await createUser();
    advanceClock(23 * HOUR_MS);

    const { items } = await user.api.listDevices();

    expect(await countRows('sessions', { userId: user.id, lastUsedAt: items[0].createdAt })).toBe(1);
  });

  it('closes the sockets of an expired session', async () => {
    const socket = await connectSocket(await createUser());
    advanceClock(365 * DAY_MS);

    await runJob('revokeExpiredSessions');

    await expect.poll(socket.isConnected).toBe(false);
  });

  it('deletes only the expired sessions of a user', async () => {
    const user = await createUser();
    advanceClock(365 * DAY_MS);
    const { api } = await createSecondDevice(user);

    await runJob('revokeExpiredSessions');

    expect((await api.listDevices()).items).toMatchObject([{ isCurrent: true }]);
  });
});
