import { notificationEvents } from '@short-video/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsForeground } from '../../hooks/use-is-foreground';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';
import { refreshQueries } from '../messaging/message-cache';
import { messagingQueryKeys } from '../messaging/messaging-queries';

/** The socket can stay open in the background, where the server must send a push instead. */
function usePresenceReport(): void {
  const { realtime } = useDependencies();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) return;
    // A failure means that the socket is closed, and a device without a socket gets pushes.
    const sendPresence = (presence: { isForeground: boolean }): void =>
      void realtime.sendEvent(notificationEvents.setPresence, presence).catch(() => undefined);

    sendPresence({ isForeground: false });
    const unsubscribe = realtime.addConnectionListener(() => sendPresence({ isForeground: false }));
    return () => {
      unsubscribe();
      sendPresence({ isForeground: true });
    };
  }, [realtime, isForeground]);
}

export function useNotificationEvents(): void {
  const queryClient = useQueryClient();
  usePresenceReport();
  useRealtimeEvent(notificationEvents.notificationReceived, ({ notification }) => {
    if (notification.type === 'message' || notification.type === 'call') return;
    void refreshQueries(queryClient, messagingQueryKeys.activity);
    void refreshQueries(queryClient, messagingQueryKeys.unreadCounts);
  });
}
