import { MAX_NEW_REQUESTS_PER_HOUR } from '@short-video/contract/messaging';
import { describe, expect, it } from 'vitest';
import {
  createChatPair,
  listHistory,
  listPushes,
  registerPushToken,
  sendContent,
  sendText,
} from '../../../test/factories/messaging';
import { createTeen, createUser } from '../../../test/factories/users';
import { server, setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function insertFollow(follower, followee) {
  const follow = { followerId: follower.id, followeeId: followee.id, createdAt: server.clock.now() };
  await server.context.db.insertInto('follows').values(follow).execute();
}

async function createUsers({ ageBand = 'adult', messagePermission = 'everyone', follower = 'neither' } = {}) {
  const [sender, recipient] = await Promise.all([createUser(), ageBand === 'teen' ? createTeen() : createUser()]);
  await recipient.api.updateMe({ privacy: { messagePermission } });
  if (follower === 'sender' || follower === 'both') await insertFollow(sender, recipient);
  if (follower === 'recipient' || follower === 'both') await insertFollow(recipient, sender);
  return { sender, recipient };
}

async function createRequest() {
  const { sender, recipient } = await createUsers();
  const { conversationId } = await sendText(sender, recipient);
  return { sender, recipient, conversationId };
}

async function getState(user, peer) {
  return (await user.api.getChat(peer.id)).conversation?.state;
}

describe('a first message', () => {
  it.each([
    ['adult', 'everyone', 'recipient', 'accepted'],
    ['adult', 'everyone', 'sender', 'request'],
    ['adult', 'everyone', 'neither', 'request'],
    ['adult', 'followers', 'recipient', 'accepted'],
    ['adult', 'followers', 'sender', 'request'],
    ['adult', 'followers', 'neither', 'request'],
    ['teen', 'followers', 'both', 'accepted'],
    ['teen', 'followers', 'sender', 'request'],
  ])(
    'to an account (%s, %s) with follower=%s is listed under state=%s',
    async (ageBand, messagePermission, follower, state) => {
      const { sender, recipient } = await createUsers({ ageBand, messagePermission, follower });

      const { conversationId } = await sendText(sender, recipient);

      expect((await recipient.api.listConversations({ state })).items).toMatchObject([{ id: conversationId, state }]);
    },
  );

  it.each([
    ['teen', 'followers', 'recipient'],
    ['teen', 'followers', 'neither'],
    ['adult', 'nobody', 'both'],
    ['adult', 'nobody', 'sender'],
    ['adult', 'nobody', 'neither'],
  ])('to an account (%s, %s) with follower=%s is refused', async (ageBand, messagePermission, follower) => {
    const { sender, recipient } = await createUsers({ ageBand, messagePermission, follower });

    await expect(sendText(sender, recipient)).rejects.toMatchObject({ code: 'messaging_refused' });
  });

  it.each([
    ['everyone', 1],
    ['followers', 0],
  ])(
    'from an unrelated user with messagePermission=%s gives %i push and badge',
    async (messagePermission, expectedCount) => {
      const { sender, recipient } = await createUsers({ messagePermission });
      const token = await registerPushToken(recipient);

      await sendText(sender, recipient);

      expect(await listPushes(token)).toHaveLength(expectedCount);
      expect((await recipient.api.getUnreadCounts()).requests).toBe(expectedCount);
    },
  );

  it('to the sender is refused', async () => {
    const user = await createUser();

    await expect(sendText(user, user)).rejects.toMatchObject({ code: 'self_not_allowed' });
  });

  it('from both users at once creates one conversation', async () => {
    const { sender, recipient } = await createUsers();

    const [first, second] = await Promise.all([sendText(sender, recipient), sendText(recipient, sender)]);

    expect(first.conversationId).toBe(second.conversationId);
  });

  it('is refused past the hourly limit of new requests', async () => {
    const sender = await createUser();
    for (let index = 0; index < MAX_NEW_REQUESTS_PER_HOUR; index += 1) await sendText(sender, await createUser());

    await expect(sendText(sender, await createUser())).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('a pending request', () => {
  it('admits three of five concurrent messages', async () => {
    const { sender, recipient } = await createUsers();

    const results = await Promise.allSettled([1, 2, 3, 4, 5].map(() => sendText(sender, recipient)));

    const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
    expect(errorCodes).toEqual(['request_limit_reached', 'request_limit_reached']);
  });

  it('admits text only', async () => {
    const { sender, recipient } = await createRequest();

    await expect(sendContent(sender, recipient, { type: 'gif', body: 'hello' })).rejects.toMatchObject({
      code: 'request_text_only',
    });
  });

  it('shows its sender no read receipt', async () => {
    const { sender, recipient, conversationId } = await createRequest();

    await recipient.api.markConversationRead(conversationId, 1);

    expect(await listHistory(sender, recipient)).toMatchObject([{ readAt: null }]);
  });

  it('is accepted by a reply', async () => {
    const { sender, recipient } = await createRequest();

    await sendText(recipient, sender);

    expect(await getState(sender, recipient)).toBe('accepted');
  });

  it('cannot be accepted by its sender', async () => {
    const { sender, conversationId } = await createRequest();

    await expect(sender.api.acceptConversation(conversationId)).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('a declined request', () => {
  async function createDeclinedRequest() {
    const request = await createRequest();
    await request.recipient.api.declineConversation(request.conversationId);
    return request;
  }

  it('still looks pending to its sender', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    expect(await getState(sender, recipient)).toBe('request');
  });

  it('stays out of Requests after another message', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    await sendText(sender, recipient);

    expect((await recipient.api.listConversations({ state: 'request' })).items).toEqual([]);
  });

  it('pushes no later message', async () => {
    const { sender, recipient } = await createDeclinedRequest();
    const token = await registerPushToken(recipient);

    await sendText(sender, recipient, 'Later');

    expect(await listPushes(token)).not.toContainEqual(expect.objectContaining({ body: 'Later' }));
  });
});

it('keeps an accepted conversation open after messagePermission changes to nobody', async () => {
  const { sender, recipient } = await createChatPair();

  await recipient.api.updateMe({ privacy: { messagePermission: 'nobody' } });

  await expect(sendText(sender, recipient)).resolves.toMatchObject({ sequence: 1 });
});

it('admits a follower’s later message to a teen', async () => {
  const { sender, recipient } = await createUsers({
    ageBand: 'teen',
    messagePermission: 'followers',
    follower: 'both',
  });
  await sendText(sender, recipient);

  await expect(sendText(sender, recipient)).resolves.toMatchObject({ sequence: 2 });
});
