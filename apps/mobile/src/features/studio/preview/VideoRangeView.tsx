import type { Trim } from '@short-video/contract/edit-spec';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { configurePlayer, setPlaying } from '../player-controls';

const TIME_UPDATE_INTERVAL_SEC = 0.05;

export interface PlaybackProps {
  isPlaying: boolean;
  volume?: number;
  /** A new value restarts the playback. */
  restartKey: unknown;
  onEnd?: () => void;
}

interface VideoRangeViewProps extends PlaybackProps, Trim {
  uri: string;
  playbackRate?: number;
}

/** Fills its parent, and plays a range of a local video file. */
export function VideoRangeView({
  uri,
  startSec,
  endSec,
  playbackRate = 1,
  isPlaying,
  volume = 1,
  restartKey,
  onEnd,
}: VideoRangeViewProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) =>
    configurePlayer(newPlayer, { preservesPitch: true, timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC }),
  );
  useEffect(() => configurePlayer(player, { volume }), [player, volume]);
  useEffect(() => configurePlayer(player, { currentTime: startSec }), [player, startSec, restartKey]);
  useEffect(() => setPlaying(player, isPlaying, playbackRate), [player, isPlaying, playbackRate, restartKey]);

  useEventListener(player, 'playToEnd', () => {
    if (isPlaying) onEnd?.();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying && currentTime >= endSec) onEnd?.();
  });

  // Android can blend and transform a TextureView, but not the default SurfaceView.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
