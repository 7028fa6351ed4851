import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

/** Android silences the microphone of a background app that has no foreground service. iOS uses a background mode. */
export function startCallService(): () => void {
  if (Platform.OS !== 'android') return () => undefined;

  // The service stops when its task resolves. BackgroundService.stop() crashes the app if the service is still starting.
  let finishTask: () => void;
  const taskPromise = new Promise<void>((resolve) => (finishTask = resolve));
  // Android refuses the start in the background. The call then works while the app is on screen.
  BackgroundService.start(() => taskPromise, {
    taskName: 'call',
    taskTitle: 'Call in progress',
    taskDesc: 'Tap to return to your call',
    taskIcon: { type: 'drawable', name: 'notification_icon' },
    foregroundServiceType: ['microphone'],
  }).catch(() => undefined);
  return () => finishTask();
}
