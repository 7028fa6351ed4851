import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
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
  const [track, setTrack] = useState<(VoiceTrack & { startSec: number }) | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isVisible) setIsPlaying(false);

  const handleStatus = useEffectEvent(({ positionSec, didFinish, hasError }: AudioPlayerStatus) => {
    if (hasError) showToast('Couldn’t play that voice message.');
    if (didFinish || hasError) setTrack(null);
    else if (track) progress.set(Math.max(track.startSec, positionSec) / track.durationSec);
  });
  useEffect(() => {
    if (!track || !isPlaying) return;
    const player = audio.createPlayer(track.uri);
    const removeListener = player.addStatusListener((status) => handleStatus(status));
    void player.seekTo(track.startSec);
    player.play();
    return () => {
      removeListener();
      player.release();
    };
  }, [audio, track, isPlaying]);

  function togglePlayback(newTrack: VoiceTrack): void {
    const isCurrent = newTrack.messageId === track?.messageId;
    if (isCurrent && isPlaying) return setIsPlaying(false);

    const startFraction = isCurrent ? progress.get() : 0;
    progress.set(startFraction);
    setTrack({ ...newTrack, startSec: startFraction * newTrack.durationSec });
    setIsPlaying(true);
  }

  return (
    <VoicePlaybackContext value={{ currentMessageId: track?.messageId, isPlaying, progress, togglePlayback }}>
      {children}
    </VoicePlaybackContext>
  );
}
