import { randomUUID } from 'node:crypto';
import { newMessageSchema } from '@short-video/contract/messaging';
import type { ServerEvent } from '@short-video/contract/realtime';
import { createApi } from '../../dev/signed-in-user';
import { createSession } from '../../src/modules/auth/sessions.service';
import { insertConversation } from '../../src/modules/messaging/conversations.repository';
import { sendMessage } from '../../src/modules/messaging/messages.service';
import { server } from '../current-server';
import { waitForJobs } from './server-state';
import { createUser } from './users';

interface Member {
  id: string;
}

/** An accepted conversation without messages. Returns its id. */
export function createConversation(requester: Member, addressee: Member) {
  return insertConversation(server.context, {
    requesterId: requester.id,
    addresseeId: addressee.id,
    state: 'accepted',
    isSilentRequest: false,
  });
}

/** Sends a message under every rule of `message:send`, without a socket. */
export function sendContent(sender: Member, recipient: Member, content: object) {
  const message = newMessageSchema.parse({ id: randomUUID(), recipientId: recipient.id, ...content });
  return sendMessage(server.context, { viewerId: sender.id, message });
}

export function sendText(sender: Member, recipient: Member, body = 'Hello') {
  return sendContent(sender, recipient, { type: 'text', body });
}

/** The same user with another session. */
export async function createSecondDevice<User extends Member>(user: User) {
  const { sessionToken } = await createSession(server.context, { userId: user.id });
  return { ...user, sessionToken, api: createApi(server.url, sessionToken) };
}

/** Returns an array that receives the payload of each later `event`. */
export function recordEvents<Payload>(socket, event: ServerEvent<Payload>) {
  const payloads: Payload[] = [];
  socket.addEventListener(event, (payload) => payloads.push(payload));
  return payloads;
}

/** Returns the token. */
export async function registerPushToken(user) {
  const token = randomUUID();
  await user.api.setPushToken({ platform: 'ios', token });
  return token;
}

/** The pushes to `token` after every due delivery has run. */
export async function listPushes(token: string) {
  await waitForJobs();
  return server.pushSender.sentPushes.filter((push) => push.token === token);
}

/** Two new users with an accepted conversation. */
export async function createChatPair() {
  const [sender, recipient] = await Promise.all([createUser({ name: 'Sender' }), createUser({ name: 'Recipient' })]);
  return { sender, recipient, conversationId: await createConversation(sender, recipient) };
}

/** The history that `user` sees, oldest first. */
export async function listHistory(user, peer: Member) {
  const { items } = await user.api.listChatMessages(peer.id, { limit: 100 });
  return items.toReversed();
}
