import {
  type Chat,
  chatSchema,
  type Conversation,
  conversationPageSchema,
  type Message,
  messagePageSchema,
  type UnreadCounts,
} from '@short-video/contract/messaging';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { type PagedQuery, usePagedQuery } from '../../queries/use-paged-query';
import { createFirstPageSchema, usePersistedQuery } from './use-persisted-query';

const MESSAGE_PAGE_SIZE = 40;
const NO_UNREAD_COUNTS: UnreadCounts = { messages: 0, requests: 0, activity: 0 };

const storedConversationsSchema = createFirstPageSchema(conversationPageSchema);
const storedMessagesSchema = createFirstPageSchema(messagePageSchema);

export const messagingQueryKeys = {
  all: ['messaging'],
  conversations: ['messaging', 'conversations'],
  unreadCounts: ['messaging', 'unread-counts'],
  activity: ['messaging', 'activity'],
  chat: (peerId: string) => ['messaging', 'chat', peerId],
  messages: (peerId: string) => ['messaging', 'messages', peerId],
};

export function useConversationsQuery(state?: 'request' | 'accepted'): PagedQuery<Conversation> {
  const { api } = useDependencies();
  const queryKey = [...messagingQueryKeys.conversations, state ?? 'inbox'];
  const query = usePagedQuery({ queryKey, fetchPage: (page) => api.listConversations({ ...page, state }) });
  usePersistedQuery(queryKey, query.data, storedConversationsSchema);
  return query;
}

export function useChatQuery(peerId: string): UseQueryResult<Chat> {
  const { api } = useDependencies();
  const queryKey = messagingQueryKeys.chat(peerId);
  const query = useQuery({ queryKey, queryFn: () => api.getChat(peerId), staleTime: 0 });
  usePersistedQuery(queryKey, query.data, chatSchema);
  return query;
}

/** Newest first. */
export function useMessagesQuery(peerId: string): PagedQuery<Message> {
  const { api } = useDependencies();
  const queryKey = messagingQueryKeys.messages(peerId);
  const query = usePagedQuery({
    queryKey,
    fetchPage: (page) => api.listChatMessages(peerId, { ...page, limit: MESSAGE_PAGE_SIZE }),
    staleTime: 0,
  });
  usePersistedQuery(queryKey, query.data, storedMessagesSchema);
  return query;
}

export function useUnreadCounts(): UnreadCounts {
  const { api } = useDependencies();
  return useQuery({ queryKey: messagingQueryKeys.unreadCounts, queryFn: api.getUnreadCounts }).data ?? NO_UNREAD_COUNTS;
}

/** The number on the Inbox tab. */
export function useUnreadCount(): number {
  const { messages, requests, activity } = useUnreadCounts();
  return messages + requests + activity;
}
