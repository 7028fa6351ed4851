import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import type { DraftSound } from './edit-state';
import { configurePlayer, setPlaying } from './player-controls';

interface SoundPlayback extends Pick<VideoPlayer, 'volume' | 'playbackRate'> {
  sound: DraftSound | undefined;
  isPlaying: boolean;
  startSec: number;
  /** A new value restarts the Sound from `startSec`. */
  restartKey: unknown;
}

/** Plays through expo-video, because recording at 0.3x needs a rate of 3.33 and expo-audio stops at 2. */
export function useSoundPlayback({
  sound,
  isPlaying,
  startSec,
  restartKey,
  volume,
  playbackRate,
}: SoundPlayback): void {
  const audioUrl = sound?.audioUrl;
  // Not cached: on iOS the cache accepts only video MIME types.
  const player = useVideoPlayer(audioUrl ?? null);
  const currentTime = sound ? startSec % sound.durationSec : 0;

  useEffect(() => configurePlayer(player, { loop: true, preservesPitch: true, volume }), [player, volume]);
  useEffect(() => configurePlayer(player, { currentTime }), [player, currentTime, audioUrl, restartKey]);
  useEffect(
    () => setPlaying(player, isPlaying && audioUrl !== undefined, playbackRate),
    [player, isPlaying, audioUrl, playbackRate],
  );
}
