import { ANDROID_CHANNEL_ID, type PushToken } from '@short-video/contract/notifications';
import * as Notifications from 'expo-notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface Push {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** The raw APNs or FCM token. Rejects when the phone cannot register with the provider. */
  getToken: () => Promise<PushToken>;
  /** Stops pushes to this phone until the next `getToken`. */
  unregisterToken: () => Promise<void>;
  /** Reports each token that the provider issues. Returns the function that removes the listener, as does the next. */
  addTokenListener: (listener: (pushToken: PushToken) => void) => () => void;
  /** Reports the data of each push that the user taps, starting with the one that launched the app. */
  addTapListener: (listener: (data: Record<string, unknown>) => void) => () => void;
}

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
function toPushPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

export const devicePush: Push = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),
  getToken: async () => {
    // It does nothing on iOS.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and activity',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },
  unregisterToken: Notifications.unregisterForNotificationsAsync,
  addTokenListener: (listener) => {
    const subscription = Notifications.addPushTokenListener((deviceToken) => listener(toPushToken(deviceToken)));
    return () => subscription.remove();
  },
  addTapListener: (listener) => {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
