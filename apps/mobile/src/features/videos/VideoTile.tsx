import type { Video } from '@short-video/contract/videos';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface VideoTileProps {
  video: Video;
  /** Replaces the view count. */
  caption?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function VideoTile({ video, caption, onPress, style }: VideoTileProps): ReactNode {
  return (
    <Touchable
      aria-label={`Video: ${video.caption || video.author.name}`}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Image source={video.coverUrl} recyclingKey={video.id} transition={120} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.footer}>
        {caption === undefined && <Icon name="play-outline" size={14} />}
        <Text variant="caption" isOverVideo numberOfLines={1} style={styles.caption}>
          {caption ?? formatCount(video.counts.views)}
        </Text>
        {video.audience !== 'everyone' && <Icon name="lock-closed" size={14} />}
        {video.remix?.source === null && <Icon name="eye-off" size={14} />}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    margin: 0.5,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs, paddingTop: spacing.lg },
  caption: { flex: 1 },
});
