import type { Evidence } from '@short-video/contract/staff';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { NativeControlsPlayer } from '../player/NativeControlsPlayer';
import { QuotedText } from './QuotedText';

export function EvidencePreview({
  evidence: { text, imageUrl, videoUrl, audioUrl, liveComments },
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
            <NativeControlsPlayer url={playableUrl} label="Reported recording" />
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
      {liveComments.length > 0 && (
        <Text variant="caption" color="textMuted">
          Their live comments, latest first
        </Text>
      )}
      {liveComments.map((comment, index) => (
        <QuotedText key={index} text={comment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.surface },
  media: { width: '100%', height: '100%' },
});
