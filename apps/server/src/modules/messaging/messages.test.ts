import { randomUUID } from 'node:crypto';
import { MAX_EVENT_BYTE_COUNT, MAX_EVENTS_PER_10_SEC_PER_SOCKET } from '@short-video/contract/limits';
import { MAX_MESSAGE_LENGTH, messagingEvents } from '@short-video/contract/messaging';
import { describe, expect, it } from 'vitest';
import {
  createChatPair,
  createSecondDevice,
  listHistory,
  listPushes,
  recordEvents,
  registerPushToken,
  sendText,
} from '../../../test/factories/messaging';
import { advanceClock } from '../../../test/factories/server-state';
import { createUser, insertBlock } from '../../../test/factories/users';
import { connectSocket, server, setUpTestServer } from '../../../test/test-server';
import { appendCallLog } from './messages.service';

setUpTestServer();

function buildPayload(recipient, fields = {}) {
  return { id: randomUUID(), recipientId: recipient.id, type: 'text', body: 'Hello', ...fields };
}

describe('message:send', () => {
  it.each(['sender', 'recipient'])('reaches another device of the %s', async (role) => {
    const pair = await createChatPair();
    const events = recordEvents(
      await connectSocket(await createSecondDevice(pair[role])),
      messagingEvents.messageReceived,
    );
    const socket = await connectSocket(pair.sender);

    const { message } = await socket.sendEvent(messagingEvents.sendMessage, buildPayload(pair.recipient));

    await expect.poll(() => events).toEqual([{ message }]);
  });

  it('gives one row and one push when it is repeated after a lost acknowledgement', async () => {
    const { sender, recipient } = await createChatPair();
    const token = await registerPushToken(recipient);
    const socket = await connectSocket(sender);
    const payload = buildPayload(recipient);
    await socket.sendEvent(messagingEvents.sendMessage, payload);

    const { message } = await socket.sendEvent(messagingEvents.sendMessage, payload);

    expect(await listHistory(sender, recipient)).toEqual([message]);
    expect(await listPushes(token)).toMatchObject([
      { title: 'Sender', body: 'Hello', targetPath: `/chats/${sender.id}` },
    ]);
  });

  it('refuses a used id with other content', async () => {
    const { sender, recipient } = await createChatPair();
    const { id } = await sendText(sender, recipient, 'First');
    const socket = await connectSocket(sender);

    const result = socket.sendEvent(messagingEvents.sendMessage, buildPayload(recipient, { id, body: 'Second' }));

    await expect(result).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('numbers concurrent messages without gaps', async () => {
    const { sender, recipient } = await createChatPair();

    await Promise.all([1, 2, 3].flatMap(() => [sendText(sender, recipient), sendText(recipient, sender)]));

    expect((await listHistory(sender, recipient)).map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('orders by sequence when a clock is a day behind', async () => {
    const { sender, recipient } = await createChatPair();
    await sendText(recipient, sender, 'First');
    advanceClock(-24 * 3600_000);

    await sendText(sender, recipient, 'Second');

    expect(await listHistory(recipient, sender)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });
});

describe('a bad socket event', () => {
  const recipient = { id: randomUUID() };

  it.each([
    ['no payload', 'validation_failed', undefined],
    ['a payload that is not an object', 'validation_failed', 'text'],
    ['a malformed id', 'validation_failed', buildPayload(recipient, { id: '1' })],
    ['a binary body', 'validation_failed', buildPayload(recipient, { body: Buffer.from('text') })],
    ['a body of whitespace', 'validation_failed', buildPayload(recipient, { body: ' \n\u200b' })],
    ['a NUL character', 'validation_failed', buildPayload(recipient, { body: 'a\0b' })],
    [
      'a body past the limit',
      'validation_failed',
      buildPayload(recipient, { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }),
    ],
    ['the type call_log', 'validation_failed', buildPayload(recipient, { type: 'call_log' })],
    ['an oversized payload', 'payload_too_large', buildPayload(recipient, { body: 'a'.repeat(MAX_EVENT_BYTE_COUNT) })],
    ['an unknown recipient', 'not_found', buildPayload(recipient)],
  ])('with %s is acknowledged with %s', async (_title, code, payload) => {
    const socket = await connectSocket(await createUser());

    await expect(socket.sendEvent(messagingEvents.sendMessage, payload)).rejects.toMatchObject({ code });
  });

  it.each(['message:unknown', 'error', '__proto__', 42])(
    'with the name %s is acknowledged with not_found',
    async (name) => {
      const socket = await connectSocket(await createUser());

      await expect(socket.sendEvent({ name }, {})).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  it('past the rate limit is acknowledged with rate_limited', async () => {
    const socket = await connectSocket(await createUser());
    const sendEvent = () => socket.sendEvent(messagingEvents.sendTyping, {});

    const results = await Promise.allSettled(Array.from({ length: MAX_EVENTS_PER_10_SEC_PER_SOCKET + 1 }, sendEvent));

    expect(results.at(-1).reason).toMatchObject({ code: 'rate_limited' });
  });
});

describe('reading', () => {
  it('lowers the unread count to the messages after the read sequence', async () => {
    const { sender, recipient, conversationId } = await createChatPair();
    for (const body of ['One', 'Two', 'Three']) await sendText(sender, recipient, body);

    await recipient.api.markConversationRead(conversationId, 2);

    expect((await recipient.api.listConversations()).items).toMatchObject([{ unreadCount: 1, preview: 'Three' }]);
  });

  it('sends the sender a receipt', async () => {
    const { sender, recipient, conversationId } = await createChatPair();
    await sendText(sender, recipient);
    const receipts = recordEvents(await connectSocket(sender), messagingEvents.messagesRead);

    await recipient.api.markConversationRead(conversationId, 1);

    await expect.poll(() => receipts).toMatchObject([{ readerId: recipient.id, sequence: 1 }]);
  });

  it('pages the history without a repeat while messages arrive', async () => {
    const { sender, recipient, conversationId } = await createChatPair();
    for (const body of ['One', 'Two', 'Three']) await sendText(sender, recipient, body);
    const { nextCursor } = await recipient.api.listMessages(conversationId, { limit: 2 });
    await sendText(sender, recipient, 'Four');

    const secondPage = await recipient.api.listMessages(conversationId, { cursor: nextCursor });

    expect(secondPage).toMatchObject({ items: [{ body: 'One' }], nextCursor: null });
  });
});

describe('typing', () => {
  it('reaches the other member', async () => {
    const { sender, recipient } = await createChatPair();
    const events = recordEvents(await connectSocket(recipient), messagingEvents.typingReceived);
    const socket = await connectSocket(sender);

    await socket.sendEvent(messagingEvents.sendTyping, { recipientId: recipient.id });

    await expect.poll(() => events).toEqual([{ senderId: sender.id }]);
  });

  it('is refused without an accepted conversation', async () => {
    const [socket, unrelatedUser] = [await connectSocket(await createUser()), await createUser()];

    await expect(socket.sendEvent(messagingEvents.sendTyping, { recipientId: unrelatedUser.id })).rejects.toMatchObject(
      { code: 'invalid_state' },
    );
  });
});

describe('a block', () => {
  it.each(['sender', 'recipient'])('by the %s stops a message', async (blockerRole) => {
    const { sender, recipient } = await createChatPair();

    await (blockerRole === 'sender' ? insertBlock(sender, recipient) : insertBlock(recipient, sender));

    await expect(sendText(sender, recipient)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('removes the conversation from the badge', async () => {
    const { sender, recipient } = await createChatPair();
    await sendText(sender, recipient);

    await insertBlock(recipient, sender);

    expect((await recipient.api.getUnreadCounts()).messages).toBe(0);
  });
});

it('gives no push and no badge for a muted conversation', async () => {
  const { sender, recipient, conversationId } = await createChatPair();
  const token = await registerPushToken(recipient);
  await recipient.api.muteConversation(conversationId);

  await sendText(sender, recipient);

  expect(await listPushes(token)).toEqual([]);
  expect((await recipient.api.getUnreadCounts()).messages).toBe(0);
});

describe('a deleted conversation', () => {
  async function deleteAsRecipient() {
    const pair = await createChatPair();
    await sendText(pair.sender, pair.recipient, 'Old');
    await pair.recipient.api.deleteConversation(pair.conversationId);
    return pair;
  }

  it('leaves the inbox', async () => {
    const { recipient } = await deleteAsRecipient();

    expect((await recipient.api.listConversations()).items).toEqual([]);
  });

  it('keeps the other member’s history', async () => {
    const { sender, recipient } = await deleteAsRecipient();

    expect(await listHistory(sender, recipient)).toMatchObject([{ body: 'Old' }]);
  });

  it('returns with only the later messages', async () => {
    const { sender, recipient } = await deleteAsRecipient();

    await sendText(sender, recipient, 'New');

    expect(await listHistory(recipient, sender)).toMatchObject([{ body: 'New' }]);
  });
});

it('sends the recipient an unsent message without its content', async () => {
  const { sender, recipient } = await createChatPair();
  const { id } = await sendText(sender, recipient);
  const events = recordEvents(await connectSocket(recipient), messagingEvents.messageUpdated);

  await sender.api.unsendMessage(id);

  await expect.poll(() => events).toMatchObject([{ message: { id, isUnsent: true, body: null } }]);
});

it.each([
  ['missed', 'Missed voice call', 1],
  ['ended', 'Voice call', 0],
])('logs a call with status=%s once', async (status, preview, unreadCount) => {
  const { sender, recipient } = await createChatPair();
  const callLog = { callId: randomUUID(), callerId: sender.id, calleeId: recipient.id, kind: 'voice', status };
  await appendCallLog(server.context, callLog);

  await appendCallLog(server.context, callLog);

  expect((await recipient.api.listConversations()).items).toMatchObject([{ preview, unreadCount }]);
});

it('withholds an unreported conversation from a moderator', async () => {
  const { conversationId } = await createChatPair();
  const moderator = await createUser({ role: 'moderator' });

  await expect(moderator.api.listMessages(conversationId)).rejects.toMatchObject({ code: 'not_found' });
});
