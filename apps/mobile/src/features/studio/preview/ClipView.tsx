import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies';
import { configurePlayer, setPlaying } from '../player-controls';
import type { Clip } from '../timeline';

const TIME_UPDATE_INTERVAL_SEC = 0.05;

interface ClipViewProps {
  clip: Clip;
  isPlaying: boolean;
  volume: number;
  /** A new value restarts the clip. */
  restartKey: unknown;
  onEnd: () => void;
}

function VideoClip({ uri, clip, isPlaying, volume, restartKey, onEnd }: ClipViewProps & { uri: string }): ReactNode {
  const { segment, sourceStartSec, sourceEndSec } = clip;
  const player = useVideoPlayer(uri, (newPlayer) =>
    configurePlayer(newPlayer, { preservesPitch: true, timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC }),
  );
  useEffect(() => configurePlayer(player, { volume }), [player, volume]);
  useEffect(() => configurePlayer(player, { currentTime: sourceStartSec }), [player, sourceStartSec, restartKey]);
  useEffect(
    () => setPlaying(player, isPlaying, segment.speedFactor),
    [player, isPlaying, segment.speedFactor, restartKey],
  );

  useEventListener(player, 'playToEnd', () => {
    if (isPlaying) onEnd();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying && currentTime >= sourceEndSec) onEnd();
  });

  // Android can blend and transform a TextureView, but not the default SurfaceView.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.media}
    />
  );
}

function PhotoClip({ uri, clip, isPlaying, restartKey, onEnd }: ClipViewProps & { uri: string }): ReactNode {
  const durationMs = 1000 * (clip.sourceEndSec - clip.sourceStartSec);
  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => reportEnd(), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, durationMs, restartKey]);
  return <Image source={{ uri }} contentFit="contain" style={styles.media} />;
}

export function ClipView(props: ClipViewProps): ReactNode {
  const { type, path } = props.clip.segment;
  const uri = useDependencies().fileSystem.getUri(path);
  return type === 'video' ? <VideoClip uri={uri} {...props} /> : <PhotoClip uri={uri} {...props} />;
}

const styles = StyleSheet.create({ media: { width: '100%', height: '100%' } });
