import type { Video } from '@short-video/contract/videos';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { OverlayGradient, VideoOverlay } from '../video-overlay/VideoOverlay';
import { PlaybackStatus } from './PlaybackStatus';
import type { PlayerPool } from './player-pool';
import { SeekBar } from './SeekBar';
import { TapSurface } from './TapSurface';
import { VideoSurface } from './VideoSurface';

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

  return (
    <View aria-hidden={!isActive} testID="video-row" style={[styles.row, { height }]}>
      <VideoSurface video={video} player={player} />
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
});
