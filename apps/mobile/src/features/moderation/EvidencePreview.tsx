import type { Evidence } from '@short-video/contract/staff';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { colors, radii, spacing } from '../../ui/theme';
import { QuotedText } from './QuotedText';

/** Plays a video or a voice message with the system's controls. It starts paused. */
function EvidencePlayer({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url);
  // On Android, fullscreen is another activity: it would put the app in the background and so release this player.
  return (
    <VideoView
      aria-label="Reported recording"
      player={player}
      nativeControls
      fullscreenOptions={{ enable: false }}
      style={styles.media}
    />
  );
}

export function EvidencePreview({
  evidence: { text, imageUrl, videoUrl, audioUrl },
}: {
  evidence: Evidence;
}): ReactNode {
  const isScreenVisible = useIsScreenVisible();
  const playableUrl = videoUrl ?? audioUrl;
  return (
    <View style={styles.preview}>
      {(playableUrl ?? imageUrl) !== null && (
        <View style={styles.frame}>
          {playableUrl !== null && isScreenVisible ? (
            <EvidencePlayer url={playableUrl} />
          ) : (
            <Image
              alt="Reported image"
              source={imageUrl}
              contentFit="contain"
              cachePolicy="memory"
              style={styles.media}
            />
          )}
        </View>
      )}
      <QuotedText text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.surface },
  media: { width: '100%', height: '100%' },
});
