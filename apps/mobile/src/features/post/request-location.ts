import type { Geo } from '@short-video/contract/videos';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Asks for the permission if necessary. Returns null when it is refused or location services are off. */
export async function requestLocation(): Promise<Geo | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const position = await getCurrentPositionAsync({ accuracy: Accuracy.Low }).catch(() => null);
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}
