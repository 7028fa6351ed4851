import type { Message } from '@short-video/contract/messaging';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsOnline } from '../../hooks/use-is-online';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';

/** Marks the conversation as read up to `newestMessage`, while the screen is visible. */
export function useMarkRead(newestMessage: Message | undefined, unreadCount: number): void {
  const { api } = useDependencies();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const { conversationId, sequence } = newestMessage ?? {};
  const isDue = isVisible && isOnline && unreadCount > 0;

  useEffect(() => {
    // The server's `message:read` event updates the cache. After a failure the messages stay unread.
    if (isDue && conversationId && sequence) api.markConversationRead(conversationId, sequence).catch(() => undefined);
  }, [api, isDue, conversationId, sequence]);
}
