import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';

export function useAudioSession(media: 'audio' | 'video', isActive: boolean): void {
  const { rooms } = useDependencies();
  useEffect(() => (isActive ? rooms.startAudioSession(media) : undefined), [rooms, media, isActive]);
}

export function useTone(tone: 'ringtone' | 'ringback', isPlaying: boolean): void {
  const { rooms } = useDependencies();
  useEffect(() => (isPlaying ? rooms.playTone(tone) : undefined), [rooms, tone, isPlaying]);
}

/** On iOS a ringtone ends the sound of a recording, so a call only vibrates while `isActive`. */
export function useMutedRingtone(isActive: boolean): void {
  const { rooms } = useDependencies();
  useEffect(() => (isActive ? rooms.muteRingtone() : undefined), [rooms, isActive]);
}
