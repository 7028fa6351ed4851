import { type ConversationQueryInput, messagingRoutes } from '@short-video/contract/messaging';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createMessagingApi(sendRequest: SendRequest) {
  return {
    listConversations: (query: ConversationQueryInput = {}) =>
      sendRequest(messagingRoutes.listConversations, { query }),
    listMessages: (id: string, query: PageQueryInput = {}) =>
      sendRequest(messagingRoutes.listMessages, { params: { id }, query }),
    acceptConversation: (id: string) => sendRequest(messagingRoutes.acceptConversation, { params: { id } }),
    declineConversation: (id: string) => sendRequest(messagingRoutes.declineConversation, { params: { id } }),
    muteConversation: (id: string) => sendRequest(messagingRoutes.muteConversation, { params: { id } }),
    unmuteConversation: (id: string) => sendRequest(messagingRoutes.unmuteConversation, { params: { id } }),
    markConversationRead: (id: string, sequence: number) =>
      sendRequest(messagingRoutes.markConversationRead, { params: { id }, body: { sequence } }),
    deleteConversation: (id: string) => sendRequest(messagingRoutes.deleteConversation, { params: { id } }),
    unsendMessage: (id: string) => sendRequest(messagingRoutes.unsendMessage, { params: { id } }),
    getChat: (userId: string) => sendRequest(messagingRoutes.getChat, { params: { id: userId } }),
    listChatMessages: (userId: string, query: PageQueryInput = {}) =>
      sendRequest(messagingRoutes.listChatMessages, { params: { id: userId }, query }),
    getUnreadCounts: () => sendRequest(messagingRoutes.getUnreadCounts, {}),
  };
}
