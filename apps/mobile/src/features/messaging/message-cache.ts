import type { MessagePages } from '@short-video/client/message-pages';
import type { Message } from '@short-video/contract/messaging';
import type { Page } from '@short-video/contract/pagination';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { messagingQueryKeys } from './messaging-queries';

/** Invalidation alone would keep a first request that is in flight, and its response may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refreshes everything about a conversation except its messages. */
export async function refreshConversation(queryClient: QueryClient, peerId: string): Promise<void> {
  const { conversations, unreadCounts, chat } = messagingQueryKeys;
  await Promise.all([conversations, unreadCounts, chat(peerId)].map((key) => refreshQueries(queryClient, key)));
}

/** `update` must be idempotent: it runs again after a request in flight, whose response may predate it. */
export function updateCachedMessages(
  queryClient: QueryClient,
  peerId: string,
  update: (pages: MessagePages) => MessagePages,
): void {
  const queryKey = messagingQueryKeys.messages(peerId);
  function applyUpdate(): void {
    queryClient.setQueryData<InfiniteData<Page<Message>>>(
      queryKey,
      (data) => data && { ...data, pages: update(data.pages) },
    );
  }

  applyUpdate();
  const query = queryClient.getQueryCache().find({ queryKey });
  // A second fetch() joins the request in flight.
  if (query?.state.fetchStatus === 'fetching') query.fetch().then(applyUpdate, () => undefined);
}
