import type { PropsWithChildren, ReactNode } from 'react';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { useNotificationEvents } from '../notifications/use-notification-events';
import { usePushNotifications } from '../notifications/use-push-notifications';
import { OutboxProvider } from './OutboxProvider';
import { useMessagingEvents } from './use-messaging-events';

export function MessagingProvider({ children }: PropsWithChildren): ReactNode {
  useMessagingEvents();
  useNotificationEvents();
  usePushNotifications();
  return (
    <OutboxProvider>
      {children}
      <NotificationBanner />
    </OutboxProvider>
  );
}
