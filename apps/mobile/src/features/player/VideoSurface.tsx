import type { Video } from '@short-video/contract/videos';
import { Image } from 'expo-image';
import { type VideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A video at least this tall for its width fills its parent. A wider one is shown whole. */
const MIN_COVER_ASPECT_RATIO = 1.6;

interface VideoSurfaceProps {
  video: Pick<Video, 'coverUrl' | 'width' | 'height'>;
  player: VideoPlayer | undefined;
}

/** The frames of `player` over the cover, which shows until the first frame. */
export function VideoSurface({ video, player }: VideoSurfaceProps): ReactNode {
  const contentFit = video.height / video.width >= MIN_COVER_ASPECT_RATIO ? 'cover' : 'contain';
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
