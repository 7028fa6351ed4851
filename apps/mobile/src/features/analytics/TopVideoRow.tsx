import type { Analytics } from '@short-video/contract/analytics';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function TopVideoRow({ video, averageCompletion }: Analytics['topVideos'][number]): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/videos/${video.id}`)} style={styles.row}>
      <Image source={video.coverUrl} style={styles.cover} />
      <View style={styles.texts}>
        <Text numberOfLines={1}>{video.caption || 'No caption'}</Text>
        <Text variant="caption" color="textMuted">
          {`${formatQuantity(video.counts.views, 'view')} · ${formatQuantity(video.counts.likes, 'like')}`}
        </Text>
        <Text variant="caption" color="textMuted">{`${Math.round(100 * averageCompletion)}% watched on average`}</Text>
        <ProgressBar label="Average completion" progress={averageCompletion} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 57, height: 76, borderRadius: radii.sm, backgroundColor: colors.surface },
  texts: { flex: 1, gap: spacing.xs },
});
