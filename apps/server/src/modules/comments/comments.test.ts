import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postComment } from '../../../test/factories/comments';
import { countRows } from '../../../test/factories/server-state';
import { insertSubscription } from '../../../test/factories/subscriptions';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function createFixture(videoColumns = {}) {
  const [creator, viewer] = await Promise.all([createUser(), createUser()]);
  return { creator, viewer, video: await createPublishedVideo({ author: creator, ...videoColumns }) };
}

const getTexts = (page) => page.items.map((comment) => comment.text);

function readCounters(video) {
  return server.context.db
    .selectFrom('videoStats')
    .select(['commentCount', 'commenterCount'])
    .where('videoId', '=', video.id)
    .executeTakeFirst();
}

async function listNotificationTypes(user) {
  return (await user.api.listNotifications()).items.map((notification) => notification.type);
}

describe('posting', () => {
  it('accepts 300 family emoji', async () => {
    const { viewer, video } = await createFixture();
    const text = '👨‍👩‍👧‍👦'.repeat(300);

    expect(await viewer.api.createComment(video.id, { id: randomUUID(), text })).toMatchObject({ text });
  });

  it.each([
    ['only whitespace', ' \n\u200B'],
    ['301 characters', 'a'.repeat(301)],
  ])('refuses %s', async (_title, text) => {
    const { viewer, video } = await createFixture();

    await expect(viewer.api.createComment(video.id, { id: randomUUID(), text })).rejects.toMatchObject({ status: 400 });
  });

  it('refuses a comment while commentsOn is false', async () => {
    const { viewer, video } = await createFixture({ commentsOn: false });

    await expect(postComment(viewer, video)).rejects.toMatchObject({ code: 'comments_off' });
  });

  it('refuses a blocked term', async () => {
    const { viewer, video } = await createFixture();
    const moderator = await createUser({ role: 'moderator' });
    await moderator.api.createBlockedTerm({ id: randomUUID(), term: 'badword' });

    await expect(postComment(viewer, video, { text: 'A BADWORD' })).rejects.toMatchObject({ code: 'blocked_term' });
  });

  it('stores one comment for concurrent repeats of a request', async () => {
    const { viewer, video } = await createFixture();
    const body = { id: randomUUID(), text: 'Once' };

    await Promise.all([viewer.api.createComment(video.id, body), viewer.api.createComment(video.id, body)]);

    expect(getTexts(await viewer.api.listComments(video.id))).toEqual(['Once']);
  });

  it('refuses the id of another user’s comment', async () => {
    const { creator, viewer, video } = await createFixture();
    const { id, text } = await postComment(creator, video);

    await expect(viewer.api.createComment(video.id, { id, text })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('records an interest in the video’s hashtags', async () => {
    const { viewer, video } = await createFixture({ caption: '#surf' });

    await postComment(viewer, video);

    expect(await countRows('userInterests', { userId: viewer.id, topic: '#surf' })).toBe(1);
  });

  it('marks a subscriber of the video’s author', async () => {
    const { creator, viewer, video } = await createFixture();
    await insertSubscription(viewer, creator);

    expect(await postComment(viewer, video)).toMatchObject({ isSubscriber: true });
  });
});

describe('replies', () => {
  it('adds a reply to a reply to the end of the same thread', async () => {
    const { creator, viewer, video } = await createFixture();
    const parent = await postComment(viewer, video);
    const reply = await postComment(creator, video, { text: 'First', parentId: parent.id });

    await postComment(viewer, video, { text: 'Second', parentId: reply.id });

    expect(getTexts(await viewer.api.listReplies(parent.id))).toEqual(['First', 'Second']);
  });

  it('refuses a parent on another video', async () => {
    const { viewer, video } = await createFixture();
    const parent = await postComment(viewer, await createPublishedVideo());

    await expect(postComment(viewer, video, { parentId: parent.id })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('hides the replies once the video is private', async () => {
    const { creator, viewer, video } = await createFixture();
    const parent = await postComment(viewer, video);

    await creator.api.updateVideo(video.id, { audience: 'only_me' });

    await expect(viewer.api.listReplies(parent.id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the list', () => {
  it('has the pinned comment first, and every other once, newest first', async () => {
    const { creator, viewer, video } = await createFixture();
    const pinnedComment = await postComment(viewer, video, { text: 'Pinned' });
    for (const text of ['A', 'B', 'C']) await postComment(viewer, video, { text });
    await creator.api.pinComment(pinnedComment.id);

    const firstPage = await viewer.api.listComments(video.id, { limit: 2 });
    const secondPage = await viewer.api.listComments(video.id, { limit: 2, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(getTexts)).toEqual([['Pinned', 'C', 'B'], ['A']]);
  });

  it('has one pinned comment after concurrent pins', async () => {
    const { creator, viewer, video } = await createFixture();
    const comments = [await postComment(viewer, video), await postComment(viewer, video)];

    await Promise.all(comments.map(({ id }) => creator.api.pinComment(id)));

    expect((await viewer.api.listComments(video.id)).items.map(({ isPinned }) => isPinned)).toEqual([true, false]);
  });

  it('leaves out a blocked user', async () => {
    const { viewer, video } = await createFixture();
    const { authorId } = await postComment(await createUser(), video);

    await viewer.api.blockUser(authorId);

    expect((await viewer.api.listComments(video.id)).items).toEqual([]);
  });
});

describe('counters', () => {
  it('counts a repeated like once', async () => {
    const { creator, viewer, video } = await createFixture();
    const { id } = await postComment(creator, video);

    await Promise.all([viewer.api.likeComment(id), viewer.api.likeComment(id)]);

    expect((await viewer.api.listComments(video.id)).items).toMatchObject([{ isLiked: true, counts: { likes: 1 } }]);
  });

  it('counts one commenter for concurrent comments of one user', async () => {
    const { viewer, video } = await createFixture();

    await Promise.all(Array.from({ length: 5 }, () => postComment(viewer, video)));

    expect(await readCounters(video)).toEqual({ commentCount: 5, commenterCount: 1 });
  });

  it.each(['viewer', 'creator'])('subtracts the replies when the %s deletes the viewer’s comment', async (deleter) => {
    const { video, ...users } = await createFixture();
    const { id } = await postComment(users.viewer, video);
    for (const author of [users.viewer, users.creator, users.creator])
      await postComment(author, video, { parentId: id });

    await users[deleter].api.deleteComment(id);

    expect(await readCounters(video)).toEqual({ commentCount: 0, commenterCount: 0 });
  });

  it('subtracts a comment once when staff remove it and its author deletes it', async () => {
    const { creator, viewer, video } = await createFixture();
    await postComment(creator, video);
    const { id } = await postComment(viewer, video);
    await server.context.db.updateTable('comments').set({ removedAt: new Date() }).where('id', '=', id).execute();

    await viewer.api.deleteComment(id);

    expect(await readCounters(video)).toEqual({ commentCount: 1, commenterCount: 1 });
  });

  it('subtracts the likes and replies of a deleted user', async () => {
    const { creator, viewer, video } = await createFixture();
    const { id } = await postComment(creator, video);
    await postComment(viewer, video, { parentId: id });
    await viewer.api.likeComment(id);

    await server.context.db.deleteFrom('users').where('id', '=', viewer.id).execute();

    expect((await creator.api.listComments(video.id)).items).toMatchObject([{ counts: { likes: 0, replies: 0 } }]);
  });

  it('keeps no commenter row after the video’s author is deleted', async () => {
    const { creator, viewer, video } = await createFixture();
    const { id } = await postComment(viewer, video);
    await postComment(creator, video, { parentId: id });
    await creator.api.likeComment(id);

    await server.context.db.deleteFrom('users').where('id', '=', creator.id).execute();

    expect(await countRows('videoCommenters', { videoId: video.id })).toBe(0);
  });
});

describe('notifications', () => {
  it('notifies the video’s author once, even when mentioned', async () => {
    const { creator, viewer, video } = await createFixture();

    await postComment(viewer, video, { text: `Hi @${creator.handle}` });

    expect(await listNotificationTypes(creator)).toEqual(['comment']);
  });

  it('notifies the author of the replied comment', async () => {
    const { creator, viewer, video } = await createFixture();
    const parent = await postComment(viewer, video);

    await postComment(creator, video, { parentId: parent.id });

    expect(await listNotificationTypes(viewer)).toEqual(['reply']);
  });

  it.each([
    ['everyone', ['mention']],
    ['followers', []],
  ])(
    'gives a non-follower who is mentioned under a video for %s the notifications %j',
    async (audience, expectedTypes) => {
      const { creator, viewer, video } = await createFixture({ audience });

      await postComment(creator, video, { text: `Look, @${viewer.handle.toUpperCase()}.` });

      expect(await listNotificationTypes(viewer)).toEqual(expectedTypes);
    },
  );
});
