import type { Sound } from '@short-video/contract/sounds';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { showToast } from '../../ui/Toast';

interface SoundPreview {
  playingSoundId: string | undefined;
  togglePreview: (sound: Sound) => void;
}

/** Plays one Sound at a time, until it ends or the screen stops being visible. */
export function useSoundPreview(): SoundPreview {
  const { audio } = useDependencies();
  const isVisible = useIsScreenVisible();
  const [playingSound, setPlayingSound] = useState<Sound | null>(null);
  if (playingSound && !isVisible) setPlayingSound(null);

  useEffect(() => {
    if (!playingSound) return;
    const player = audio.createPlayer(playingSound.audioUrl);
    const removeListener = player.addStatusListener(({ didFinish, hasError }) => {
      if (hasError) showToast('Couldn’t play this sound.');
      if (didFinish || hasError) setPlayingSound(null);
    });
    player.play();
    return () => {
      removeListener();
      player.release();
    };
  }, [audio, playingSound]);

  return {
    playingSoundId: playingSound?.id,
    togglePreview: (sound) => setPlayingSound(sound.id === playingSound?.id ? null : sound),
  };
}
