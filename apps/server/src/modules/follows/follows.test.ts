import { describe, expect, it } from 'vitest';
import { createTeen, createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function createFollow(createFollowee = createUser) {
  const [follower, followee] = await Promise.all([createUser(), createFollowee()]);
  await follower.api.followUser(followee.id);
  return { follower, followee };
}

describe('a follow', () => {
  it('appears in both lists', async () => {
    const { follower, followee } = await createFollow();

    expect((await follower.api.listFollowers(followee.id)).items).toMatchObject([{ id: follower.id }]);
    expect((await followee.api.listFollowing(follower.id)).items).toMatchObject([{ id: followee.id }]);
  });

  it.each([
    ['follow', createUser],
    ['follow_request', createTeen],
  ])('creates a notification of type %s', async (type, createFollowee) => {
    const { follower, followee } = await createFollow(createFollowee);

    expect((await followee.api.listNotifications()).items).toMatchObject([{ type, actor: { id: follower.id } }]);
  });

  it('stops giving access when the follower is removed', async () => {
    const { follower, followee } = await createFollow();
    const video = await createPublishedVideo({ author: followee, audience: 'followers' });

    await followee.api.removeFollower(follower.id);

    await expect(follower.api.getVideo(video.id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a follow request', () => {
  it('is listed and not counted', async () => {
    const { follower, followee } = await createFollow(createTeen);

    expect((await followee.api.listFollowRequests()).items).toMatchObject([{ id: follower.id }]);
    expect(await follower.api.getProfile(followee.id)).toMatchObject({
      followState: 'requested',
      counts: { followers: 0 },
    });
  });

  it.each([
    ['approveFollowRequest', 'following'],
    ['removeFollower', 'none'],
  ])('after %s leaves the state %s', async (method, followState) => {
    const { follower, followee } = await createFollow(createTeen);

    await followee.api[method](follower.id);

    expect(await follower.api.getProfile(followee.id)).toMatchObject({ followState });
    expect((await followee.api.listFollowRequests()).items).toEqual([]);
  });

  it('notifies its sender when it is approved', async () => {
    const { follower, followee } = await createFollow(createTeen);

    await followee.api.approveFollowRequest(follower.id);

    expect((await follower.api.listNotifications()).items).toMatchObject([
      { text: 'accepted your follow request', targetPath: `/users/${followee.id}` },
    ]);
  });

  it('cannot be approved after it was withdrawn', async () => {
    const { follower, followee } = await createFollow(createTeen);

    await follower.api.unfollowUser(followee.id);

    await expect(followee.api.approveFollowRequest(follower.id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

it.each([
  ['everyone', 'nonFollower', 200],
  ['followers', 'nonFollower', 404],
  ['followers', 'follower', 200],
  ['only_me', 'follower', 404],
  ['only_me', 'owner', 200],
] as const)(
  'a following list for %s responds to the %s with %i',
  async (followingVisibility, viewerName, expectedStatus) => {
    const { follower, followee: owner } = await createFollow();
    const viewer = { follower, owner, nonFollower: await createUser() }[viewerName];
    await owner.api.updateMe({ privacy: { followingVisibility } });

    const status = await viewer.api.listFollowing(owner.id).then(
      () => 200,
      (error) => error.status,
    );

    expect(status).toBe(expectedStatus);
  },
);
