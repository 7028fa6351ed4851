import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic(): void {
  // A phone without a vibration motor rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
