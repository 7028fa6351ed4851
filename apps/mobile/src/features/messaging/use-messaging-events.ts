import { addMessage, applyReadReceipt, type MessagePages, replaceMessage } from '@short-video/client/message-pages';
import { messagingEvents } from '@short-video/contract/messaging';
import { useQueryClient } from '@tanstack/react-query';
import { useRealtimeConnect, useRealtimeEvent } from '../../realtime/use-realtime-event';
import { useMe } from '../../session/MeProvider';
import { refreshConversation, refreshQueries, updateCachedMessages } from './message-cache';
import { messagingQueryKeys } from './messaging-queries';

/** Keeps conversations and messages current. After each connection it fetches what the phone has missed. */
export function useMessagingEvents(): void {
  const queryClient = useQueryClient();
  const myId = useMe().id;

  function applyChange([firstId, secondId]: [string, string], update: (pages: MessagePages) => MessagePages): void {
    const peerId = firstId === myId ? secondId : firstId;
    updateCachedMessages(queryClient, peerId, update);
    void refreshConversation(queryClient, peerId);
  }

  useRealtimeEvent(messagingEvents.messageReceived, ({ message }) =>
    applyChange([message.senderId, message.recipientId], (pages) => addMessage(pages, message)),
  );
  useRealtimeEvent(messagingEvents.messageUpdated, ({ message }) =>
    applyChange([message.senderId, message.recipientId], (pages) => replaceMessage(pages, message)),
  );
  useRealtimeEvent(messagingEvents.messagesRead, (receipt) =>
    applyChange([receipt.senderId, receipt.readerId], (pages) => applyReadReceipt(pages, receipt)),
  );
  useRealtimeEvent(messagingEvents.conversationUpdated, ({ peerId }) => void refreshConversation(queryClient, peerId));
  useRealtimeConnect(() => void refreshQueries(queryClient, messagingQueryKeys.all));
}
