import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { AudioPlayerStatus } from '../../dependencies/audio';
import { createRequiredContext } from '../../hooks/create-required-context';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { showToast } from '../../ui/Toast';

interface VoiceTrack {
  messageId: string;
  uri: string;
  durationSec: number;
}

interface VoicePlayback {
  /** The message that is playing or paused. */
  currentMessageId: string | undefined;
  isPlaying: boolean;
  progress: SharedValue<number>;
  togglePlayback: (track: VoiceTrack) => void;
}

const [VoicePlaybackContext, useVoicePlayback] = createRequiredContext<VoicePlayback>('VoicePlaybackContext');
export { useVoicePlayback };

/** Plays one voice message at a time. A player exists only during playback. */
export function VoicePlaybackProvider({ children }: PropsWithChildren): ReactNode {
  const { audio } = useDependencies();
  const isVisible = useIsScreenVisible();
  const progress = useSharedValue(0);
  const positionSecRef = useRef(0);
  const [track, setTrack] = useState<VoiceTrack | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isVisible) setIsPlaying(false);

  const handleStatus = useEffectEvent(({ positionSec, didFinish, hasError }: AudioPlayerStatus) => {
    if (hasError) showToast('Couldn’t play that voice message.');
    if (!track || didFinish || hasError) return setTrack(null);
    // A new player reports 0 until it has sought.
    positionSecRef.current = Math.max(positionSecRef.current, positionSec);
    progress.set(positionSecRef.current / track.durationSec);
  });
  useEffect(() => {
    if (!track || !isPlaying) return;
    const player = audio.createPlayer(track.uri);
    const removeListener = player.addStatusListener((status) => handleStatus(status));
    void player.seekTo(positionSecRef.current);
    player.play();
    return () => {
      removeListener();
      player.release();
    };
  }, [audio, track, isPlaying]);

  function togglePlayback(newTrack: VoiceTrack): void {
    if (newTrack.messageId === track?.messageId) return setIsPlaying(!isPlaying);

    positionSecRef.current = 0;
    progress.set(0);
    setTrack(newTrack);
    setIsPlaying(true);
  }

  return (
    <VoicePlaybackContext value={{ currentMessageId: track?.messageId, isPlaying, progress, togglePlayback }}>
      {children}
    </VoicePlaybackContext>
  );
}
