import { useVideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { PlaybackStatus } from '../player/PlaybackStatus';
import { TIME_UPDATE_INTERVAL_MS } from '../player/player-pool';
import { reloadPlayer } from '../player/reload-player';
import { VideoSurface } from '../player/VideoSurface';
import { StoryControls, type StoryControlsProps } from './StoryControls';

type StoryPlayerProps = Omit<StoryControlsProps, 'player'> & { isActive: boolean };

/** Owns the player of one story. An inactive one only loads. */
export function StoryPlayer({ isActive, ...controlsProps }: StoryPlayerProps): ReactNode {
  const { story } = controlsProps;
  // Not cached, so that no copy of the video outlives the story.
  const source = { uri: story.mediaUrl ?? undefined };
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
  });
  if (!isActive) return null;

  return (
    <>
      <VideoSurface video={story} player={player} />
      <StoryControls player={player} {...controlsProps} />
      <PlaybackStatus player={player} onRetry={() => reloadPlayer(player, source)} />
    </>
  );
}
