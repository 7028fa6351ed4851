import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Resolves with true only when the permission was missing and the user has now granted it. Never rejects. */
export async function requestBluetoothPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return false;

  const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
  try {
    if (await PermissionsAndroid.check(permission)) return false;
    return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
  } catch {
    // The request fails while the app has no activity.
    return false;
  }
}
