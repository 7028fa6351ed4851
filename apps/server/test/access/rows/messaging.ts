import { randomUUID } from 'node:crypto';
import { messagingRoutes } from '@short-video/contract/messaging';
import { notificationRoutes } from '@short-video/contract/notifications';
import { createNotification } from '../../../src/modules/notifications/notifications.service';
import { server } from '../../current-server';
import { createConversation, sendText } from '../../factories/messaging';
import { createUser } from '../../factories/users';
import type { AccessRow } from '../access-row';

const requestOwnerConversation =
  (body?: object) =>
  async ({ owner }) => {
    const message = await sendText(await createUser(), owner);
    return { params: { id: message.conversationId }, body };
  };

async function requestOwnerMessage({ owner, caller }) {
  return { params: { id: (await sendText(owner, caller)).id } };
}

async function requestChatWithOwner({ owner, caller }) {
  await createConversation(owner, caller);
  await sendText(owner, caller);
  return { params: { id: owner.id } };
}

async function notifyCallerOfOwner({ owner, caller }) {
  await createNotification(server.context, { type: 'follow', actorId: owner.id, recipientId: caller.id });
  return {};
}

const requestLikeSetting = () => ({ params: { type: 'like' } });

const notFound = { unrelated: 404, blocked: 404 };
const ok = { unrelated: 200, blocked: 200 };
const noContent = { unrelated: 204, blocked: 204 };

export const rows: AccessRow[] = [
  { route: messagingRoutes.listConversations, createRequest: requestChatWithOwner, ...ok },
  { route: messagingRoutes.listMessages, createRequest: requestOwnerConversation(), ...notFound },
  { route: messagingRoutes.acceptConversation, createRequest: requestOwnerConversation(), ...notFound },
  { route: messagingRoutes.declineConversation, createRequest: requestOwnerConversation(), ...notFound },
  { route: messagingRoutes.muteConversation, createRequest: requestOwnerConversation(), ...notFound },
  { route: messagingRoutes.unmuteConversation, createRequest: requestOwnerConversation(), ...notFound },
  {
    route: messagingRoutes.markConversationRead,
    createRequest: requestOwnerConversation({ sequence: 1 }),
    ...notFound,
  },
  { route: messagingRoutes.deleteConversation, createRequest: requestOwnerConversation(), ...notFound },
  { route: messagingRoutes.unsendMessage, createRequest: requestOwnerMessage, ...notFound },
  { route: messagingRoutes.getChat, createRequest: requestChatWithOwner, unrelated: 200, blocked: 404 },
  { route: messagingRoutes.listChatMessages, createRequest: requestChatWithOwner, ...ok },
  { route: messagingRoutes.getUnreadCounts, ...ok },
  { route: notificationRoutes.listNotifications, createRequest: notifyCallerOfOwner, ...ok },
  {
    route: notificationRoutes.markNotificationsRead,
    createRequest: () => ({ body: { until: new Date() } }),
    ...noContent,
  },
  { route: notificationRoutes.getNotificationSettings, ...ok },
  { route: notificationRoutes.enableNotificationType, createRequest: requestLikeSetting, ...noContent },
  { route: notificationRoutes.disableNotificationType, createRequest: requestLikeSetting, ...noContent },
  {
    route: notificationRoutes.setPushToken,
    createRequest: () => ({ body: { platform: 'ios', token: randomUUID() } }),
    ...noContent,
  },
];
