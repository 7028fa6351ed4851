import { ApiError } from '@short-video/contract/errors';
import { messagingEvents, messagingRoutes } from '@short-video/contract/messaging';
import { handleRoute } from '../../infra/http/route-handler';
import { handleEvent } from '../../infra/realtime/event-handler';
import { createMediaRoute } from '../media/media.routes';
import {
  answerRequest,
  deleteConversation,
  markConversationRead,
  setConversationMuted,
} from './conversation-actions.service';
import { getChat, getUnreadCounts, listConversations, sendTyping } from './conversations.service';
import { listChatMessages, listMessages } from './message-history.service';
import { requireVisibleMessage } from './messages.repository';
import { sendMessage, unsendMessage } from './messages.service';

export const messagingHandlers = [
  handleRoute(messagingRoutes.listConversations, listConversations),
  handleRoute(messagingRoutes.listMessages, (context, { viewerId, params, query }) =>
    listMessages(context, { viewerId, conversationId: params.id, query }),
  ),
  handleRoute(messagingRoutes.acceptConversation, (context, { viewerId, params }) =>
    answerRequest(context, { viewerId, conversationId: params.id, state: 'accepted' }),
  ),
  handleRoute(messagingRoutes.declineConversation, (context, { viewerId, params }) =>
    answerRequest(context, { viewerId, conversationId: params.id, state: 'declined' }),
  ),
  handleRoute(messagingRoutes.muteConversation, (context, { viewerId, params }) =>
    setConversationMuted(context, { viewerId, conversationId: params.id, isMuted: true }),
  ),
  handleRoute(messagingRoutes.unmuteConversation, (context, { viewerId, params }) =>
    setConversationMuted(context, { viewerId, conversationId: params.id, isMuted: false }),
  ),
  handleRoute(messagingRoutes.markConversationRead, (context, { viewerId, params, body }) =>
    markConversationRead(context, { viewerId, conversationId: params.id, sequence: body.sequence }),
  ),
  handleRoute(messagingRoutes.deleteConversation, (context, { viewerId, params }) =>
    deleteConversation(context, { viewerId, conversationId: params.id }),
  ),
  handleRoute(messagingRoutes.unsendMessage, (context, { viewerId, params }) =>
    unsendMessage(context, { viewerId, messageId: params.id }),
  ),
  handleRoute(messagingRoutes.getChat, (context, { viewerId, params }) =>
    getChat(context, { viewerId, peerId: params.id }),
  ),
  handleRoute(messagingRoutes.listChatMessages, (context, { viewerId, params, query }) =>
    listChatMessages(context, { viewerId, peerId: params.id, query }),
  ),
  handleRoute(messagingRoutes.getUnreadCounts, (context, { viewerId }) => getUnreadCounts(context, viewerId)),
];

export const messagingEventHandlers = [
  handleEvent(messagingEvents.sendMessage, async (context, { viewerId, payload }) => ({
    message: await sendMessage(context, { viewerId, message: payload }),
  })),
  handleEvent(messagingEvents.sendTyping, (context, { viewerId, payload }) =>
    sendTyping(context, { viewerId, peerId: payload.recipientId }),
  ),
];

export const registerAttachmentRoute = createMediaRoute('messages', async (context, { viewerId, resourceId }) => {
  const message = await requireVisibleMessage(context, { viewerId, messageId: resourceId });
  if (message.unsentAt) throw new ApiError('not_found', `messageId=${resourceId} was unsent`);
});
