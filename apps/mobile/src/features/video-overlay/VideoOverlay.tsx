import type { Video } from '@short-video/contract/videos';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../ui/theme';
import { HiddenRemixNotice } from './HiddenRemixNotice';
import { VideoActions } from './VideoActions';
import { VideoDetails } from './VideoDetails';

/** In a shorter row, the full-size buttons would reach the feed's header. */
const COMPACT_ROW_HEIGHT = 640;

/** Darkens the bottom of a video, so that the text of the overlay stays legible. */
export function OverlayGradient(): ReactNode {
  return <LinearGradient colors={[colors.transparent, colors.scrimStrong]} style={styles.gradient} />;
}

/** The caption and the buttons over a video. */
export const VideoOverlay = memo(function VideoOverlay({
  video,
  rowHeight,
}: {
  video: Video;
  rowHeight: number;
}): ReactNode {
  if (video.remix?.source === null) return <HiddenRemixNotice videoId={video.id} />;
  return (
    <View style={styles.overlay}>
      <VideoDetails video={video} maxCaptionHeight={0.4 * rowHeight} />
      <VideoActions video={video} isCompact={rowHeight < COMPACT_ROW_HEIGHT} />
    </View>
  );
});

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '45%', pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.xs,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
