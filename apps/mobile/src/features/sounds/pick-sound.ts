import type { Sound } from '@short-video/contract/sounds';
import { router } from 'expo-router';

export type SoundPickResolver = (sound: Sound | null) => void;

// Route parameters are strings, so the callback reaches the picker through this variable.
let latestResolver: SoundPickResolver | undefined;

/** Opens the sound picker. Resolves with null when the user closes it without a choice. */
export function pickSound(): Promise<Sound | null> {
  return new Promise((resolve) => {
    latestResolver = resolve;
    router.push('/sounds/picker');
  });
}

export function getSoundPickResolver(): SoundPickResolver | undefined {
  return latestResolver;
}
