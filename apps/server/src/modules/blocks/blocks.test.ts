import { randomUUID } from 'node:crypto';
import { hideUserEvent } from '@short-video/contract/blocks';
import { expect, it } from 'vitest';
import { advanceClock, countRows } from '../../../test/factories/server-state';
import { insertSubscription } from '../../../test/factories/subscriptions';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { connectSocket, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

const createUsers = (userCount: number) => Promise.all(Array.from({ length: userCount }, () => createUser()));

it('removes the follows of both directions', async () => {
  const [blocker, blocked] = await createUsers(2);
  await Promise.all([blocker.api.followUser(blocked.id), blocked.api.followUser(blocker.id)]);

  await blocker.api.blockUser(blocked.id);

  expect((await blocker.api.getMe()).counts).toMatchObject({ followers: 0, following: 0 });
});

it('removes a subscription', async () => {
  const [blocker, blocked] = await createUsers(2);
  await insertSubscription(blocked, blocker);

  await blocker.api.blockUser(blocked.id);

  expect(await countRows('subscriptions', { creatorId: blocker.id })).toBe(0);
});

it('lists a user once after a repeated block', async () => {
  const [blocker, blocked] = await createUsers(2);

  await Promise.all([blocker.api.blockUser(blocked.id), blocker.api.blockUser(blocked.id)]);

  expect((await blocker.api.listBlockedUsers()).items).toMatchObject([{ id: blocked.id }]);
});

it('refuses a block of oneself', async () => {
  const user = await createUser();

  await expect(user.api.blockUser(user.id)).rejects.toMatchObject({ code: 'self_not_allowed' });
});

it('shows the profile again after an unblock', async () => {
  const [blocker, blocked] = await createUsers(2);
  await blocker.api.blockUser(blocked.id);

  await blocker.api.unblockUser(blocked.id);

  expect(await blocked.api.getProfile(blocker.id)).toMatchObject({ id: blocker.id });
});

it('keeps a block that the blocked user tries to lift', async () => {
  const [blocker, blocked] = await createUsers(2);
  await blocker.api.blockUser(blocked.id);

  await blocked.api.unblockUser(blocker.id);

  await expect(blocked.api.getProfile(blocker.id)).rejects.toMatchObject({ code: 'not_found' });
});

it('accepts an unknown id, as it does a hidden user', async () => {
  const user = await createUser();

  await expect(user.api.blockUser(randomUUID())).resolves.toBeUndefined();
});

async function createMutualBlock() {
  const [first, second] = await createUsers(2);
  await first.api.blockUser(second.id);
  advanceClock(1000);
  await second.api.blockUser(first.id);
  return { first, second };
}

it('keeps the later of two mutual blocks after the earlier is lifted', async () => {
  const { first, second } = await createMutualBlock();

  await first.api.unblockUser(second.id);

  await expect(first.api.getProfile(second.id)).rejects.toMatchObject({ code: 'not_found' });
});

it('lists only the earlier of two mutual blocks', async () => {
  const { first, second } = await createMutualBlock();

  const pages = await Promise.all([first.api.listBlockedUsers(), second.api.listBlockedUsers()]);

  expect(pages).toMatchObject([{ items: [{ id: second.id }] }, { items: [] }]);
});

it('emits user:hide to the blocked user’s devices', async () => {
  const [blocker, blocked] = await createUsers(2);
  const socket = await connectSocket(blocked);
  const payload = new Promise((resolve) => socket.addEventListener(hideUserEvent, resolve));

  await blocker.api.blockUser(blocked.id);

  expect(await payload).toEqual({ userId: blocker.id });
});

it.each(['listFollowers', 'listFollowing'])('leaves a blocked user out of a third user’s %s', async (method) => {
  const [blocker, blocked, owner] = await createUsers(3);
  await Promise.all([owner.api.followUser(blocked.id), blocked.api.followUser(owner.id)]);

  await blocker.api.blockUser(blocked.id);

  expect((await blocker.api[method](owner.id)).items).toEqual([]);
});

it('leaves an author who is blocked after the first page out of the next page', async () => {
  const [viewer, author] = await createUsers(2);
  await Promise.all([createPublishedVideo({ author }), createPublishedVideo({ author })]);
  const { nextCursor } = await viewer.api.getForYouFeed({ limit: 1 });

  await viewer.api.blockUser(author.id);

  expect((await viewer.api.getForYouFeed({ cursor: nextCursor })).items).toEqual([]);
});

it('keeps counts equal to rows under concurrent follows, unfollows and blocks', async () => {
  const [creator, ...users] = await createUsers(9);

  await Promise.allSettled(
    users.flatMap((user, index) => [
      user.api.followUser(creator.id),
      creator.api.followUser(user.id),
      user.api.unfollowUser(creator.id),
      index % 2 === 0 && creator.api.blockUser(user.id),
      user.api.followUser(creator.id),
    ]),
  );

  expect((await creator.api.getMe()).counts).toMatchObject({
    followers: await countRows('follows', { followeeId: creator.id }),
    following: 4,
  });
  expect(await countRows('follows', { followerId: creator.id })).toBe(4);
});
