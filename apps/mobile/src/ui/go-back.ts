import { router } from 'expo-router';

/** A screen that a link opened from a cold start may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
