import { type Notification, notificationEvents } from '@short-video/contract/notifications';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';
import { IconButton } from '../../ui/IconButton';
import { TopBanner } from '../../ui/TopBanner';
import { NotificationRow } from './NotificationRow';

const BANNER_DURATION_MS = 4000;
/** The Inbox shows the notification itself. Elsewhere a stray tap would interrupt a recording, a stream or a call. */
const BANNERLESS_PATH_PREFIXES = ['/inbox', '/create', '/live/', '/calls/'];

function isBannerShown({ type, targetPath }: Notification, pathname: string): boolean {
  // A call opens its own ringing screen.
  if (type === 'call' || targetPath === pathname) return false;
  return !BANNERLESS_PATH_PREFIXES.some((prefix) => pathname.startsWith(prefix));
}

/** Shows a notification that arrives while the app is in the foreground. */
export function NotificationBanner(): ReactNode {
  const pathname = usePathname();
  const [notification, setNotification] = useState<Notification | null>(null);

  useRealtimeEvent(notificationEvents.notificationReceived, (event) => {
    if (!event.isSilent && isBannerShown(event.notification, pathname)) setNotification(event.notification);
  });
  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;

  const openTarget = (): void => {
    setNotification(null);
    router.push(notification.targetPath);
  };
  return (
    <TopBanner aria-live="polite">
      <View style={styles.content}>
        <NotificationRow notification={notification} onPress={openTarget} />
      </View>
      <IconButton
        icon="close"
        label="Dismiss notification"
        size={20}
        color="textMuted"
        onPress={() => setNotification(null)}
      />
    </TopBanner>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
