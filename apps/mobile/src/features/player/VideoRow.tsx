import type { Video } from '@short-video/contract/videos';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { OverlayGradient, VideoOverlay } from '../video-overlay/VideoOverlay';
import { PlaybackStatus } from './PlaybackStatus';
import type { PlayerPool } from './player-pool';
import { SeekBar } from './SeekBar';
import { TapSurface } from './TapSurface';

/** A video at least this tall for its width fills the row. A wider one is shown whole. */
const MIN_COVER_ASPECT_RATIO = 1.6;

interface VideoRowProps {
  rowKey: string;
  video: Video;
  pool: PlayerPool;
  height: number;
}

export const VideoRow = memo(function VideoRow({ rowKey, video, pool, height }: VideoRowProps): ReactNode {
  const { activeKey, isPaused, players } = useSnapshot(pool.state);
  const player = players[rowKey];
  const isActive = activeKey === rowKey;
  const contentFit = video.height / video.width >= MIN_COVER_ASPECT_RATIO ? 'cover' : 'contain';

  return (
    <View aria-hidden={!isActive} testID="video-row" style={[styles.row, { height }]}>
      <Image source={video.coverUrl} contentFit={contentFit} style={StyleSheet.absoluteFill} />
      {/* A SurfaceView draws outside its bounds with contentFit="cover". */}
      {player && (
        <VideoView
          player={player}
          contentFit={contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          surfaceType="textureView"
          style={styles.video}
        />
      )}
      <TapSurface
        video={video}
        isActive={isActive}
        isPaused={isActive && isPaused}
        onTogglePause={() => pool.togglePause()}
      />
      {player && isActive && <PlaybackStatus player={player} onRetry={() => pool.reloadItem({ key: rowKey, video })} />}
      <OverlayGradient />
      {player && isActive && <SeekBar player={player} durationSec={video.durationSec} />}
      <VideoOverlay video={video} rowHeight={height} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
